// The first target of a scheme that has no state, or that an import outdates.
import { DUP_DAYS } from '@/engine/dup-days';
import { newScheme, plainCause } from '@/engine/history/drafts';
import {
  bestRecentEpley,
  LONE_SET_SHARE
} from '@/engine/history/recent-epleys';
import { MOST_REPS, nextDoubleWeight } from '@/engine/judging/double';
import { addLoad, isUnloaded, scaleLoad } from '@/engine/loading/difficulty';
import {
  heaviestLoad,
  loadAtOrAbove,
  loadAtOrBelow
} from '@/engine/loading/load-runs';
import { moreReps } from '@/engine/loading/reps-instead';
import { epleyFactor } from '@/engine/one-rep-max';
import type { SettledRequest } from '@/engine/planning/planning.types';
import { suggestStartingWeight } from '@/engine/starting-weight';
import type { Cause, LatestWork, SchemeState } from '@/engine/training-state';
import { convertWeight, tidy } from '@/engine/units';

interface Seed {
  weight: number;
  reps: number;
  cause: Cause;
  /** What a ramp climbs back to, where that is not `weight`. */
  anchor?: number;
}

/** Epley says little about sets much longer than any that the app asks for. */
export function comparableFactor(reps: number): number {
  return epleyFactor(Math.min(reps, MOST_REPS));
}

function fromNothing(context: SettledRequest): Seed {
  const { slot, exercise, gym } = context;
  const reps = slot.repMin;
  if (isUnloaded(exercise.loading)) {
    return { weight: 0, reps, cause: plainCause('start', 0) };
  }
  if (slot.startWeight !== null) {
    const weight = convertWeight(slot.startWeight, slot.unit, gym.unit);
    return { weight, reps, cause: plainCause('start', weight) };
  }
  const light = suggestStartingWeight(exercise, gym);
  const share = slot.model === 'dup' ? DUP_DAYS[0].share : 1;
  const weight = scaleLoad(exercise.loading, light, 1 / share);
  return { weight, reps, cause: plainCause('suggested', light) };
}

function equivalent(context: SettledRequest, work: LatestWork): Seed {
  const { slot, loads } = context;
  const { loading } = context.exercise;
  const factor =
    comparableFactor(work.bestReps) / comparableFactor(slot.repMin);
  const exact = scaleLoad(loading, work.weight, factor);
  const roundEasier = loading === 'assisted' ? loadAtOrAbove : loadAtOrBelow;
  // A small gym rounds the day's sets, but must not shrink the plan itself.
  const outgrown =
    work.weight > heaviestLoad(loads) && exact > heaviestLoad(loads);
  return {
    weight: outgrown ? exact : roundEasier(loads, exact),
    reps: slot.repMin,
    cause: plainCause('equivalent', work.weight, work.bestReps)
  };
}

/** Imported work that fits the scheme, taken as the session before this one. */
function carriedOn(context: SettledRequest, work: LatestWork): Seed {
  const { slot, loads, increment } = context;
  const { loading } = context.exercise;
  const { weight: lifted, weakestReps } = work;
  const cause = { ...plainCause('imported', lifted, weakestReps), increment };
  const reps = Math.min(slot.repMax, moreReps(loading, weakestReps));
  if (!context.added || isUnloaded(loading) || weakestReps < slot.repMax) {
    return { weight: lifted, reps, cause };
  }
  const weight =
    slot.model === 'double'
      ? nextDoubleWeight({ loading, loads, increment }, lifted)
      : addLoad(loading, lifted, increment);
  if (weight === lifted) return { weight, reps, cause };
  cause.kind = 'imported-hit';
  return { weight, reps: slot.repMin, cause, anchor: lifted };
}

function workingE1rm(context: SettledRequest, work: LatestWork): Seed {
  const { lift, day, gym, slot, exercise } = context;
  const reps = slot.repMin;
  const repeated = bestRecentEpley(lift?.repeatedEpleys ?? [], day);
  if (repeated !== null) {
    const weight = convertWeight(repeated, 'kg', gym.unit);
    return { weight, reps, cause: plainCause('seeded-by-sets', weight) };
  }
  const lone = bestRecentEpley(lift?.loneEpleys ?? [], day);
  if (lone !== null) {
    const epley = convertWeight(lone, 'kg', gym.unit);
    const weight = tidy(epley * LONE_SET_SHARE);
    return { weight, reps, cause: plainCause('seeded-by-top-set', epley) };
  }
  if (slot.startWeight !== null) return fromNothing(context);
  // Old or high-rep work is no seed, but it makes a better suggestion than none.
  const factor = comparableFactor(work.bestReps) * LONE_SET_SHARE;
  const weight = scaleLoad(exercise.loading, work.weight, factor);
  return { weight, reps, cause: plainCause('suggested', weight) };
}

function fromWork(
  context: SettledRequest,
  work: LatestWork,
  outdated: boolean
): Seed {
  const { slot, lift } = context;
  if (context.added && !lift?.latestSlot) return carriedOn(context, work);
  if (isUnloaded(context.exercise.loading)) return fromNothing(context);
  if (slot.model === 'dup') return workingE1rm(context, work);
  const inRange =
    slot.model === 'double' &&
    work.weakestReps >= slot.repMin &&
    work.weakestReps <= slot.repMax;
  return outdated && inRange
    ? carriedOn({ ...context, added: false }, work)
    : equivalent(context, work);
}

/** `outdated` is the scheme's state from before a newer import, if it has one. */
export function seedScheme(
  context: SettledRequest,
  outdated: SchemeState | undefined
): SchemeState {
  const { unit, id } = context.gym;
  const work = context.lift?.latestWork;
  const seed = work
    ? fromWork(
        context,
        { ...work, unit, weight: convertWeight(work.weight, work.unit, unit) },
        outdated !== undefined
      )
    : fromNothing(context);

  const scheme = newScheme(unit, seed.weight, seed.reps);
  scheme.cause = seed.cause;
  scheme.dupDay = outdated?.dupDay ?? 0;
  scheme.gymId = work ? work.gymId : id;
  if (work && seed.cause.kind !== 'suggested') {
    scheme.anchor = seed.anchor ?? seed.weight;
    scheme.breaks = work.breaks;
  }
  return scheme;
}
