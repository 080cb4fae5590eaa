import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useStore } from '@/db/hooks/use-store';
import {
  rereadAccess,
  useNotificationAccess
} from '@/features/reminders/hooks/use-notification-access';
import { keepReminders } from '@/features/reminders/keep-reminders';
import { notifier } from '@/lib/notifications/device-notifier';

/** Call it once, at the root. */
export function useScheduledReminders(): void {
  const store = useStore();

  useEffect(() => {
    if (!notifier) return;
    const { refresh, stop } = keepReminders(store, notifier);
    const unwatch = useNotificationAccess.subscribe((_, before) => {
      if (before !== null) refresh();
    });
    const waking = AppState.addEventListener('change', state => {
      if (state !== 'active') return;
      rereadAccess().catch(console.warn);
      refresh();
    });
    rereadAccess().catch(console.warn);
    return () => {
      stop();
      unwatch();
      waking.remove();
    };
  }, [store]);
}
