import { DUP_DAYS } from '@/engine/dup-days';
import { breaksByDay } from '@/engine/history/breaks';
import { schemeInUnit } from '@/engine/history/drafts';
import { schemeFromWork } from '@/engine/judging/first-plan';
import type { LiftTraits, SlotSettings, Unit } from '@/engine/lift.types';
import {
  hardestLoad,
  isHarder,
  isUnloaded,
  scaleLoad
} from '@/engine/loading/difficulty';
import { loadableWeights } from '@/engine/loads';
import { planSets } from '@/engine/planning/planned-sets';
import type {
  LiftRequest,
  SettledRequest,
  SetWorkings
} from '@/engine/planning/planning.types';
import { seedScheme } from '@/engine/planning/seed';
import type { LiftPlan } from '@/engine/prescription.types';
import { schemeKey } from '@/engine/scheme';
import { defaultSlot } from '@/engine/slot-defaults';
import type { LiftState, SchemeState } from '@/engine/training-state';
import { convertWeight } from '@/engine/units';

/** A plan with the figures behind it. No text is made here, so previews stay quick. */
export interface PlanWorkings {
  plan: LiftPlan;
  /** The state that the plan was made from, in the plan's unit. */
  scheme: SchemeState;
  /** The day's top set before ramp, easing and rounding. */
  top: number;
  sets: readonly SetWorkings[];
}

function slotForAddedLift(
  exercise: LiftTraits,
  unit: Unit,
  lift: LiftState | undefined
): SlotSettings {
  if (lift?.latestSlot) {
    // A pattern needs a known number of sets, which an added lift lacks.
    return { ...lift.latestSlot, repPattern: 'none', lastSetAmrap: false };
  }
  const work = lift?.latestWork;
  return defaultSlot(
    exercise,
    unit,
    work ? schemeFromWork(exercise.loading, work.weakestReps) : {}
  );
}

/** A default increment is never converted: 2.5 kg becomes 5 lb, not 5.51. */
function incrementIn(unit: Unit, slot: SlotSettings, exercise: LiftTraits) {
  const { increment } = slot;
  return increment === null || increment === exercise.increment[slot.unit]
    ? exercise.increment[unit]
    : convertWeight(increment, slot.unit, unit);
}

function currentScheme(context: SettledRequest, key: string): SchemeState {
  const { lift, gym, exercise } = context;
  const known = lift?.schemes[key];
  if (!lift || !known) return seedScheme(context, undefined);

  const work = lift.latestWork;
  const importIsNewest =
    work?.gymId === null &&
    work.asOf === lift.sessions &&
    known.asOf < work.asOf;
  if (importIsNewest && !isUnloaded(exercise.loading)) {
    const seeded = seedScheme(context, known);
    // An import that gives no weight, such as DUP's with no e1RM, sets none.
    const { kind } = seeded.cause;
    if (kind !== 'start' && kind !== 'suggested') return seeded;
  }
  return schemeInUnit(known, gym.unit);
}

export function planLift(request: LiftRequest): PlanWorkings {
  const { state, exercise, gym, day } = request;
  const { loading } = exercise;
  const easing = request.easing ?? null;
  const lift = state.lifts[exercise.id];
  const added = request.slot === null;
  const slot = request.slot ?? slotForAddedLift(exercise, gym.unit, lift);
  const loads = loadableWeights(exercise, gym);
  const increment = incrementIn(gym.unit, slot, exercise);
  const key = schemeKey(slot);
  const context = { exercise, gym, slot, added, lift, loads, increment, day };
  const scheme = currentScheme(context, key);

  const backFromBreak =
    scheme.anchor !== null && scheme.breaks < breaksByDay(state, day);
  const ramp = backFromBreak ? 90 : scheme.ramp;
  const unloaded = isUnloaded(loading);
  const weight = ramp ? (scheme.anchor ?? scheme.weight) : scheme.weight;
  const base = unloaded ? 0 : weight;
  const dup = slot.model === 'dup' && !unloaded && DUP_DAYS[scheme.dupDay];
  const top = dup ? scaleLoad(loading, base, dup.share) : base;
  const reps = dup ? dup.reps : scheme.reps;
  const sets = planSets({ slot, loading, loads, top, reps, ramp, easing });

  const plan: LiftPlan = {
    unit: gym.unit,
    slot,
    sets: sets.map(({ set }) => set),
    scheme: key,
    gymId: gym.id,
    loading,
    loads,
    increment,
    base,
    aim: reps
  };
  if (scheme.repGoal !== null) plan.repGoal = scheme.repGoal;
  if (dup) plan.dupDay = scheme.dupDay;
  if (ramp) plan.ramp = ramp;
  const tooSmall = isHarder(loading, top, hardestLoad(loading, loads));
  if (easing) plan.eased = easing;
  else if (tooSmall && scheme.gymId !== gym.id) plan.eased = 'gym';
  if (added) plan.added = true;
  if (added && !lift?.latestSlot && !lift?.latestWork) plan.setsScheme = true;
  if (scheme.cause.kind === 'suggested') plan.needsWeight = true;
  return { plan, scheme, top, sets };
}
