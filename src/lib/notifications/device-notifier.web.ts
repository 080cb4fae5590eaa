import type { Notifier } from '@/lib/notifications/notifier';

/** A browser can't schedule a notification. */
export const notifier: Notifier | null = null;
