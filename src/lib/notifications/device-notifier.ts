import * as Notifications from 'expo-notifications';

import { createNotifier, type Notifier } from '@/lib/notifications/notifier';

// With the app in view, a rest has its haptic and a reminder has done its job.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: false,
    shouldPlaySound: false,
    shouldSetBadge: false
  })
});

export const notifier: Notifier | null = createNotifier(Notifications);
