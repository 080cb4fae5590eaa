import { countDoubleStrike, judgeDouble } from '@/engine/judging/double';
import { judgeDup } from '@/engine/judging/dup';
import { judgeLinear, strikeLinear } from '@/engine/judging/linear';
import type { Performance } from '@/engine/judging/performance';
import type { Turn } from '@/engine/judging/turn';
import { judgeUnloaded } from '@/engine/judging/unloaded';
import { isUnloaded } from '@/engine/loading/difficulty';
import type { Verdict } from '@/engine/outcome.types';
import type { LiftPlan } from '@/engine/prescription.types';
import type { CauseKind, SchemeState } from '@/engine/training-state';
import { isSameWeight } from '@/engine/units';

function verdictOf(plan: LiftPlan, done: Performance): Verdict {
  if (done.madeReps) {
    return done.lowered || (plan.eased && done.repsCut) ? 'hold' : 'hit';
  }
  const isDouble = plan.slot.model === 'double' && !isUnloaded(plan.loading);
  const missed = isDouble ? done.underRange : done.fellShort;
  return missed && !plan.eased ? 'strike' : 'hold';
}

function judgeByModel(turn: Turn): CauseKind {
  const { plan, verdict, scheme } = turn;
  if (isUnloaded(plan.loading)) return judgeUnloaded(turn);
  if (plan.dupDay !== undefined) return judgeDup(turn, plan.dupDay);
  const isDouble = plan.slot.model === 'double';
  if (!plan.ramp) return isDouble ? judgeDouble(turn) : judgeLinear(turn);

  // Under 100% a model earns nothing, but its strikes still count.
  if (isDouble) countDoubleStrike(turn);
  else if (verdict === 'strike') return strikeLinear(turn);
  else if (verdict === 'hit') scheme.strikes = 0;
  return verdict === 'strike' ? 'strike' : 'ramp-step';
}

/** A plan belongs to the last gym that changed it, or that loaded it in full. */
function noteGym({ plan, scheme }: Turn): void {
  if (plan.eased === 'gym') {
    if (scheme.gymId === plan.gymId) scheme.gymId = null;
    return;
  }
  const inFull = !plan.eased && !plan.ramp && !plan.dupDay;
  if (inFull || scheme.weight !== plan.base) scheme.gymId = plan.gymId;
}

/**
 * Advances a draft scheme, already in the plan's unit, by one performance. It
 * starts from the plan that was given, which edits to history never rewrite.
 */
export function judgeLift(
  scheme: SchemeState,
  plan: LiftPlan,
  done: Performance
): Turn {
  const verdict = verdictOf(plan, done);
  const turn = { plan, done, verdict, scheme };
  const sameAnchor = plan.ramp && isSameWeight(scheme.anchor ?? -1, plan.base);
  const nextTarget = sameAnchor ? scheme.weight : plan.base;
  const anchorsOnLifted =
    verdict === 'hit' && !plan.eased && !plan.ramp && plan.dupDay === undefined;

  scheme.weight = plan.base;
  scheme.anchor = anchorsOnLifted ? done.lifted : plan.base;
  scheme.reps = scheme.previousReps = plan.aim;
  scheme.repGoal = plan.repGoal ?? null;
  scheme.buildUp = null;
  scheme.ramp = null;
  const heldByRating = done.lowered && done.complete && !done.fellShort;
  if (!plan.eased) {
    scheme.loweredSessions = heldByRating ? scheme.loweredSessions + 1 : 0;
  }
  scheme.cause = {
    kind: 'hit',
    from: plan.base,
    lifted: done.lifted,
    reps: done.weakest,
    increment: plan.increment
  };
  scheme.cause.kind = judgeByModel(turn);
  noteGym(turn);
  if (!plan.ramp) return turn;

  if (verdict === 'strike') scheme.ramp = plan.ramp;
  else if (plan.ramp === 90) scheme.ramp = 95;
  if (scheme.weight !== plan.base) return turn;
  // Until the ramp ends, Skip ramp can still return to the target from before the break.
  if (scheme.ramp) scheme.weight = nextTarget;
  else scheme.cause.kind = 'ramp-done';
  return turn;
}
