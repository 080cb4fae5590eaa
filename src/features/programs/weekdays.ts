/** In the order of a training week, which starts on Monday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0] as const;

const NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday'
];

export function weekdayName(weekday: number): string {
  return NAMES[weekday] ?? '';
}

/** Day 0, the first of January 1970, was a Thursday. */
export function weekdayOf(calendarDay: number): number {
  return (calendarDay + 4) % 7;
}

/** Monday first. Days in rotation keep their order. */
export function inWeekOrder<Day extends { weekday: number | null }>(
  days: readonly Day[]
): Day[] {
  const place = ({ weekday }: Day) => ((weekday ?? 1) + 6) % 7;
  return [...days].sort((a, b) => place(a) - place(b));
}
