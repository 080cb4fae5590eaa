import type { Easing } from '@/engine/prescription.types';

const TRIM_BELOW = 40;
const RESHAPE_BELOW = 25;

export const EASED_PERCENT = 95;

/** No score means no change. */
export function easingForScore(score: number | null): Easing | null {
  if (score === null || score >= TRIM_BELOW) return null;
  return score < RESHAPE_BELOW ? 'reshape' : 'trim';
}

export function easedSetCount(sets: number, easing: Easing | null): number {
  if (easing === null) return sets;
  return Math.max(1, easing === 'trim' ? sets - 1 : Math.floor(sets / 2));
}
