import { calendarDay } from '@/lib/calendar-day';

/** Runs a loader for the store's own today. */
export function readToday(store, loader) {
  return store.read(reader => loader(reader, calendarDay(reader.now())));
}
