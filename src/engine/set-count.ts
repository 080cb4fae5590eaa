import type { Loading } from '@/engine/lift.types';

/** Reps, or seconds for a hold. A planned set keeps its seconds in `reps`. */
export function countOf(
  set: { reps: number; seconds?: number | null },
  loading: Loading
): number {
  return loading === 'timed' ? (set.seconds ?? set.reps) : set.reps;
}

/** A count as a logged set keeps it. */
export function countFields(count: number, loading: Loading) {
  return loading === 'timed'
    ? { reps: 0, seconds: count }
    : { reps: count, seconds: null };
}
