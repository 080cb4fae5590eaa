import type { Performance } from '@/engine/judging/performance';
import {
  easierOf,
  easierWay,
  harderOf,
  hardestLoad,
  isHarder,
  scaleLoad
} from '@/engine/loading/difficulty';
import { nearestLoad, stepWeight } from '@/engine/loads';
import type { Verdict } from '@/engine/outcome.types';
import type { LiftPlan } from '@/engine/prescription.types';
import type { CauseKind, SchemeState } from '@/engine/training-state';

export const STRIKES_TO_DELOAD = 3;
export const DELOAD_FACTOR = 0.9;

/** One lift of one session, with the draft state that judging it advances. */
export interface Turn {
  plan: LiftPlan;
  done: Performance;
  verdict: Verdict;
  scheme: SchemeState;
}

/** Why a turn that earned nothing left the plan as it was. */
export function holdCause({ plan, done, verdict }: Turn): CauseKind {
  if (verdict === 'strike') return 'strike';
  if (plan.eased) return 'eased';
  if (!done.complete) return 'skipped-sets';
  return done.lowered ? 'lowered' : 'overreached';
}

/** Stops a rise at the gym's heaviest load, without lowering a plan already past it. */
export function withinGym(plan: LiftPlan, weight: number, share = 1): number {
  const { loading } = plan;
  const hardest = hardestLoad(loading, plan.loads);
  if (!isHarder(loading, weight, hardest)) return weight;
  const ceiling = scaleLoad(loading, hardest, 1 / share);
  return easierOf(loading, weight, harderOf(loading, plan.base, ceiling));
}

/** 10% off, rounded, and at least one loadable step where there is one. */
export function deloadedWeight(
  { loading, loads }: LiftPlan,
  weight: number
): number {
  return easierOf(
    loading,
    nearestLoad(loads, scaleLoad(loading, weight, DELOAD_FACTOR)),
    stepWeight(loads, nearestLoad(loads, weight), easierWay(loading))
  );
}
