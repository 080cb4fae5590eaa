const DAY_MS = 86_400_000;

/** Days since 1970 on the local calendar. Differences ignore daylight saving. */
export function calendarDay(time: number | Date): number {
  const date = new Date(time);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
}

/** The local start of a calendar day. */
export function dateOfDay(day: number): Date {
  return new Date(1970, 0, 1 + day);
}

/** "18:00" or "6:00 PM", as the device's language has it. */
export function clockTime(time: number): string {
  return new Date(time).toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit'
  });
}

/** The Monday on or before a calendar day. Day 0 was a Thursday. */
export function weekStart(day: number): number {
  return day - ((day + 3) % 7);
}
