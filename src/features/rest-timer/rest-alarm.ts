import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { RestAlarm } from '@/features/rest-timer/rest-alarm.types';
import { haptic } from '@/lib/haptics';

const ID = 'rest-over';
// iOS refuses a date that is under a second away.
const LEAST_LEAD_MS = 2000;

// With the app in view, the haptic is the one alert.
Notifications.setNotificationHandler({
  handleNotification: async ({ request }) => {
    const show = request.identifier !== ID;
    return {
      shouldShowBanner: show,
      shouldShowList: show,
      shouldPlaySound: show,
      shouldSetBadge: false
    };
  }
});

let asked = false;

/** Asks at the first rest, when the reason is plain, and at most once a launch. */
async function mayNotify(): Promise<boolean> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ID, {
      name: 'Rest timer',
      importance: Notifications.AndroidImportance.HIGH,
      vibrationPattern: [0, 200, 100, 200]
    });
  }
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain || asked) return granted;
  asked = true;
  return (await Notifications.requestPermissionsAsync()).granted;
}

// In order, or a slow schedule could outlive the cancel that followed it.
let queue = Promise.resolve();
function inTurn(work: () => Promise<void>): void {
  queue = queue.then(work).catch(console.warn);
}

async function clear(): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(ID);
  await Notifications.dismissNotificationAsync(ID);
}

export const restAlarm: RestAlarm = {
  worksInBackground: true,
  schedule: (endsAt, message) =>
    inTurn(async () => {
      await clear();
      if (!(await mayNotify()) || endsAt - Date.now() < LEAST_LEAD_MS) return;
      await Notifications.scheduleNotificationAsync({
        identifier: ID,
        content: { title: 'Rest over', body: message, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: endsAt,
          channelId: ID
        }
      });
    }),
  cancel: () => inTurn(clear),
  ring: () => haptic('warning')
};
