import type { LoadRun, Loads } from '@/engine/prescription.types';
import { isSameWeight, tidy, TOLERANCE } from '@/engine/units';

/** Packs ascending weights into runs, small enough to store with every plan. */
export function packLoads(first: number, rest: readonly number[]): Loads {
  let run: [number, number, number] = [first, 0, first];
  const runs: [LoadRun, ...LoadRun[]] = [run];
  for (const weight of rest) {
    const gap = tidy(weight - run[2]);
    if (gap < TOLERANCE) continue;
    if (run[1] === 0 || isSameWeight(gap, run[1])) {
      run[1] = gap;
      run[2] = weight;
    } else {
      run = [weight, 0, weight];
      runs.push(run);
    }
  }
  return runs;
}

export function lightestLoad(loads: Loads): number {
  return loads[0][0];
}

export function heaviestLoad(loads: Loads): number {
  return (loads[loads.length - 1] ?? loads[0])[2];
}

/** The heaviest load not above `weight`, or else the lightest there is. */
export function loadAtOrBelow(loads: Loads, weight: number): number {
  const limit = weight + TOLERANCE;
  let found = lightestLoad(loads);
  for (const run of loads) {
    const from = run[0];
    if (from > limit) break;
    if (run[2] > limit) {
      return tidy(from + Math.floor((limit - from) / run[1]) * run[1]);
    }
    found = run[2];
  }
  return found;
}

/** The lightest load not below `weight`, or else the heaviest there is. */
export function loadAtOrAbove(loads: Loads, weight: number): number {
  const limit = weight - TOLERANCE;
  for (const run of loads) {
    const from = run[0];
    if (from >= limit) return from;
    if (run[2] >= limit) {
      return tidy(from + Math.ceil((limit - from) / run[1]) * run[1]);
    }
  }
  return heaviestLoad(loads);
}
