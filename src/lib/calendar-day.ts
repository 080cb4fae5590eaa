import { DAY_MS } from '@/lib/durations';

/** Days since 1970 on the local calendar. Differences ignore daylight saving. */
export function calendarDay(time: number | Date): number {
  const date = new Date(time);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
}

/** The local start of a calendar day. */
export function dateOfDay(day: number): Date {
  return new Date(1970, 0, 1 + day);
}

/** The last millisecond of a calendar day. */
export function endOfDay(day: number): number {
  return dateOfDay(day + 1).getTime() - 1;
}

/** The Monday on or before a calendar day. Day 0 was a Thursday. */
export function weekStart(day: number): number {
  return day - ((day + 3) % 7);
}
