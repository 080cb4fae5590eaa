import { AppState } from 'react-native';
import { create } from 'zustand';

import { calendarDay } from '@/lib/calendar-day';
import { MINUTE_MS } from '@/lib/durations';

const useClock = create(() => ({ now: Date.now() }));
const tick = () => useClock.setState({ now: Date.now() });
setInterval(tick, MINUTE_MS);
AppState.addEventListener('change', tick);

/** Something that follows from the time, kept right to the minute and after sleep. */
export function useNow<T>(select: (now: number) => T): T {
  return useClock(({ now }) => select(now));
}

export function useToday(): number {
  return useNow(calendarDay);
}
