import { format } from 'date-fns/format';

import { dateOfDay } from '@/lib/calendar-day';

/** "4 Jan 2027". */
export function formatDay(day: number): string {
  return format(dateOfDay(day), 'd MMM yyyy');
}

/** "4 Jan". */
export function formatShortDay(day: number): string {
  return format(dateOfDay(day), 'd MMM');
}

/** "Mon 4 Jan 2027". */
export function formatFullDay(day: number): string {
  return format(dateOfDay(day), 'EEE d MMM yyyy');
}

/** "18:00" or "6:00 PM", as the device's language has it. */
export function clockTime(time: number): string {
  return new Date(time).toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit'
  });
}

/** "48 min", "1 h" or "1 h 5 min". */
export function formatMinutes(minutes: number): string {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  if (hours === 0) return `${rest} min`;
  return rest === 0 ? `${hours} h` : `${hours} h ${rest} min`;
}
