import type { Loading } from '@/engine/lift.types';
import { isSameWeight, TOLERANCE } from '@/engine/units';

const FURTHEST_MISS = 0.05;
const SECONDS_STEP = 5;

/** Whether rounding carried out a percentage change closely enough to use. */
export function changeLanded(
  before: number,
  wanted: number,
  rounded: number
): boolean {
  return (
    !isSameWeight(rounded, before) &&
    Math.abs(rounded - wanted) <= wanted * FURTHEST_MISS + TOLERANCE
  );
}

export function fewerReps(loading: Loading, reps: number): number {
  if (loading === 'timed') {
    return reps > SECONDS_STEP ? reps - SECONDS_STEP : reps;
  }
  return Math.max(1, reps - (reps < 8 ? 1 : 2));
}

export function moreReps(loading: Loading, reps: number): number {
  return reps + (loading === 'timed' ? SECONDS_STEP : 1);
}
