import { ENTRY_LIMITS } from '@/engine/entry-limits';
import type { GymLoads, LiftTraits } from '@/engine/lift.types';
import { isUnloaded } from '@/engine/loading/difficulty';
import {
  loadAtOrAbove,
  loadAtOrBelow,
  packLoads
} from '@/engine/loading/load-runs';
import { pickPlates, plateSums } from '@/engine/loading/plate-sums';
import type { Loads } from '@/engine/prescription.types';
import { tidy, TOLERANCE } from '@/engine/units';

const HEAVIEST = ENTRY_LIMITS.weight.max;
const NO_LOAD: Loads = [[0, 0, 0]];

const loadsByGym = new WeakMap<GymLoads, Map<string, Loads>>();

function barWeightOf(exercise: LiftTraits, gym: GymLoads): number {
  return (
    gym.overrides[exercise.id]?.barWeight ??
    exercise.barWeight?.[gym.unit] ??
    gym.barWeight
  );
}

function evenLoads(from: number, step: number): Loads {
  const steps = Math.max(0, Math.floor((HEAVIEST - from) / step));
  return [[from, step, tidy(from + steps * step)]];
}

function ascending(weights: readonly number[]): number[] {
  return weights.filter(weight => weight > 0).sort((a, b) => a - b);
}

/** A belt takes single plates; a gym with none lends its dumbbells. */
function addedLoads({ plates, dumbbells }: GymLoads): Loads {
  return plates.length > 0
    ? packLoads(0, plateSums([...plates, ...plates], HEAVIEST))
    : packLoads(0, ascending(dumbbells));
}

function solveLoads(exercise: LiftTraits, gym: GymLoads): Loads {
  const { loading, equipment } = exercise;
  const ownStep = gym.overrides[exercise.id]?.step;
  // A lift that the gym has no equipment for still gets usable steps.
  const step = ownStep || gym.stackStep || (gym.unit === 'kg' ? 2.5 : 5);

  if (isUnloaded(loading)) return NO_LOAD;
  if (loading === 'assisted') return evenLoads(0, step);
  if (loading === 'weighted' || equipment === 'bodyweight') {
    return ownStep ? evenLoads(0, step) : addedLoads(gym);
  }
  if (equipment === 'barbell') {
    const bar = barWeightOf(exercise, gym);
    if (ownStep || (bar === 0 && gym.plates.length === 0)) {
      return evenLoads(bar || step, step);
    }
    const perSide = plateSums(gym.plates, (HEAVIEST - bar) / 2);
    return packLoads(
      bar,
      perSide.map(side => tidy(bar + 2 * side))
    );
  }
  if (equipment === 'dumbbell' && !ownStep) {
    const [lightest, ...rest] = ascending(gym.dumbbells);
    if (lightest !== undefined) return packLoads(lightest, rest);
  }
  return evenLoads(step, step);
}

/** What this gym can load for this exercise, in its unit. Solved once per gym object. */
export function loadableWeights(exercise: LiftTraits, gym: GymLoads): Loads {
  let known = loadsByGym.get(gym);
  if (!known) loadsByGym.set(gym, (known = new Map()));
  const key = `${exercise.loading} ${exercise.equipment} ${barWeightOf(exercise, gym)} ${gym.overrides[exercise.id]?.step}`;
  let loads = known.get(key);
  if (!loads) known.set(key, (loads = solveLoads(exercise, gym)));
  return loads;
}

/** Ties go down. */
export function nearestLoad(loads: Loads, weight: number): number {
  const below = loadAtOrBelow(loads, weight);
  if (below >= weight) return below;
  const above = loadAtOrAbove(loads, weight);
  return above - weight < weight - below - TOLERANCE ? above : below;
}

/** The next loadable weight up (1) or down (-1), or `weight` if there is none. */
export function stepWeight(
  loads: Loads,
  weight: number,
  direction: 1 | -1
): number {
  return direction > 0
    ? Math.max(weight, loadAtOrAbove(loads, weight + 4 * TOLERANCE))
    : Math.min(weight, loadAtOrBelow(loads, weight - 4 * TOLERANCE));
}

/**
 * The plates for one side of the bar, heaviest first: empty for the bare bar,
 * and null when the lift uses no bar or the gym cannot make that weight.
 */
export function platesPerSide(
  weight: number,
  exercise: LiftTraits,
  gym: GymLoads
): number[] | null {
  if (exercise.equipment !== 'barbell' || exercise.loading !== 'loaded') {
    return null;
  }
  return pickPlates(gym.plates, (weight - barWeightOf(exercise, gym)) / 2);
}
