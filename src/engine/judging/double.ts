import { holdCause, withinGym, type Turn } from '@/engine/judging/turn';
import {
  addLoad,
  harderOf,
  harderWay,
  isHarder
} from '@/engine/loading/difficulty';
import { nearestLoad, stepWeight } from '@/engine/loads';
import type { LiftPlan } from '@/engine/prescription.types';
import type { CauseKind, SchemeState } from '@/engine/training-state';
import { isSameWeight, TOLERANCE } from '@/engine/units';

export const MOST_REPS = 25;
const BIG_JUMP = 1.15;

/** The increment added and rounded, and at least the next real weight if there is one. */
export function nextDoubleWeight(
  {
    loading,
    loads,
    increment
  }: Pick<LiftPlan, 'loading' | 'loads' | 'increment'>,
  lifted: number
): number {
  if (increment === 0) return lifted;
  return harderOf(
    loading,
    nearestLoad(loads, addLoad(loading, lifted, increment)),
    stepWeight(loads, lifted, harderWay(loading))
  );
}

/** Before a big jump: the reps at the old weight that match repMin at the new one. */
function buildUpFor(
  { plan, done }: Turn,
  next: number
): SchemeState['buildUp'] {
  const { lifted, weakest } = done;
  if (plan.loading !== 'loaded' || next <= lifted * BIG_JUMP + TOLERANCE) {
    return null;
  }
  const matching = (next * (30 + plan.slot.repMin)) / lifted - 30;
  const goal = Math.min(MOST_REPS, Math.ceil(matching - TOLERANCE));
  return goal > weakest ? { reps: weakest + 1, goal } : null;
}

function moveUp(turn: Turn, next: number): CauseKind {
  const { plan, scheme } = turn;
  scheme.weight = next;
  scheme.reps = plan.slot.repMin;
  scheme.repGoal = null;
  scheme.buildUp = buildUpFor(turn, next);
  return 'range-topped';
}

function aimFromWeakest(turn: Turn, ceiling: number): void {
  const { plan, done, scheme } = turn;
  const floor = plan.eased ? plan.aim : plan.slot.repMin;
  scheme.reps = Math.max(floor, Math.min(ceiling, done.weakest + 1));
}

/** Double progression never deloads by itself: its strikes only lead to an offer. */
export function countDoubleStrike({ plan, done, verdict, scheme }: Turn): void {
  if (verdict === 'strike') scheme.strikes += 1;
  else if (verdict === 'hit') scheme.strikes = 0;
  else if (done.complete && done.weakest >= plan.slot.repMin) {
    scheme.strikes = 0;
  }
}

export function judgeDouble(turn: Turn): CauseKind {
  const { plan, done, scheme } = turn;
  const { loading, slot } = plan;
  countDoubleStrike(turn);
  if (!done.complete || done.repsCut) return holdCause(turn);

  const goal = plan.repGoal ?? slot.repMax;
  const topped = done.weakest >= goal && !done.lowered;
  const next = topped ? nextDoubleWeight(plan, done.lifted) : done.lifted;
  const canMove = isHarder(loading, next, done.lifted);
  if (canMove && (!plan.eased || isHarder(loading, next, plan.base))) {
    return moveUp(turn, next);
  }
  if (plan.eased && isHarder(loading, plan.base, done.lifted)) return 'eased';

  if (done.chosen !== null && done.weakest >= slot.repMin) {
    scheme.weight = withinGym(plan, done.chosen);
  }
  if (topped && plan.increment > 0) {
    aimFromWeakest(turn, Math.max(goal, MOST_REPS));
    return 'top-of-rack';
  }
  // An aim already past the range, at the top of the rack, survives a lowered day.
  aimFromWeakest(turn, done.lowered ? Math.max(goal, plan.aim) : goal);
  if (topped) return 'no-increment';
  if (turn.verdict === 'strike') return 'strike';
  return isSameWeight(scheme.weight, plan.base)
    ? 'weakest-plus-one'
    : 'chosen-weight';
}
