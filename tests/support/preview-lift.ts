import { previewDays } from '@/engine/preview';

/** The plans of one lift's next `count` sessions, if every rep is made. */
export function previewLift({ state, gym, count, day = 0, ...lift }) {
  const sessions = Array.from({ length: count }, () => [lift]);
  return previewDays({ state, gym, day, sessions }).flat();
}
