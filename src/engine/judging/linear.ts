import {
  deloadedWeight,
  holdCause,
  STRIKES_TO_DELOAD,
  withinGym,
  type Turn
} from '@/engine/judging/turn';
import { addLoad, isHarder } from '@/engine/loading/difficulty';
import { nearestLoad } from '@/engine/loads';
import type { CauseKind } from '@/engine/training-state';
import { isSameWeight } from '@/engine/units';

export function strikeLinear({ plan, scheme }: Turn): CauseKind {
  scheme.strikes += 1;
  if (scheme.strikes < STRIKES_TO_DELOAD) return 'strike';
  scheme.strikes = 0;
  scheme.weight = scheme.anchor = deloadedWeight(plan, plan.base);
  const stuck = isSameWeight(scheme.weight, nearestLoad(plan.loads, plan.base));
  return stuck ? 'lightest' : 'deload';
}

export function judgeLinear(turn: Turn): CauseKind {
  const { plan, done, verdict, scheme } = turn;
  if (verdict === 'strike') return strikeLinear(turn);
  if (verdict === 'hold') return holdCause(turn);

  scheme.strikes = 0;
  const asPrescribed =
    !plan.eased && isSameWeight(done.lifted, done.prescribed);
  const from = asPrescribed ? plan.base : done.lifted;
  const earned = addLoad(plan.loading, from, plan.increment);
  const next = withinGym(plan, earned);
  if (plan.eased && !isHarder(plan.loading, next, plan.base)) return 'eased';

  scheme.weight = next;
  if (plan.increment === 0) return 'no-increment';
  scheme.cause.from = from;
  const inFull = isSameWeight(Math.abs(next - from), plan.increment);
  return inFull ? 'hit' : 'top-of-rack';
}
