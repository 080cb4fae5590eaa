import { DUP_DAYS } from '@/engine/dup-days';
import { topEpleys } from '@/engine/history/recent-epleys';
import {
  DELOAD_FACTOR,
  STRIKES_TO_DELOAD,
  withinGym,
  type Turn
} from '@/engine/judging/turn';
import {
  addLoad,
  easierOf,
  easiestLoad,
  harderOf,
  isHarder,
  scaleLoad
} from '@/engine/loading/difficulty';
import { nearestLoad } from '@/engine/loads';
import type { DupDay, LiftPlan } from '@/engine/prescription.types';
import type { CauseKind } from '@/engine/training-state';
import { isSameWeight } from '@/engine/units';

const HEAVY_SHARE = DUP_DAYS[0].share;
const NEXT_DAY = [1, 2, 0] as const;

/** 10% off, but never so far that the heavy day is under the lightest load. */
export function deloadedE1rm({ loading, loads }: LiftPlan, e1rm: number) {
  const floor = scaleLoad(
    loading,
    easiestLoad(loading, loads),
    1 / HEAVY_SHARE
  );
  const lowered = scaleLoad(loading, e1rm, DELOAD_FACTOR);
  return easierOf(loading, e1rm, harderOf(loading, lowered, floor));
}

/** An eased day counts toward a rise only if its full weight was lifted anyway. */
function isCleanHit({ plan, done, verdict }: Turn, day: DupDay): boolean {
  if (verdict !== 'hit' || plan.eased === 'gym') return false;
  const { loading, loads, base } = plan;
  const needed = plan.eased
    ? nearestLoad(loads, scaleLoad(loading, base, DUP_DAYS[day].share))
    : done.prescribed;
  return !isHarder(loading, needed, done.lifted);
}

function closeRotation({ plan, scheme }: Turn): CauseKind {
  const { loading, base } = plan;
  scheme.strikes = scheme.rotationStruck ? scheme.strikes + 1 : 0;
  if (scheme.strikes >= STRIKES_TO_DELOAD) {
    scheme.strikes = 0;
    scheme.weight = scheme.anchor = deloadedE1rm(plan, base);
    return isSameWeight(scheme.weight, base) ? 'lightest' : 'rotation-deload';
  }
  if (scheme.rotationHits < DUP_DAYS.length || plan.ramp) {
    return 'rotation-held';
  }
  const stepped = addLoad(loading, base, plan.increment);
  const earned = Math.max(stepped, scheme.rotationEpley);
  scheme.weight = withinGym(plan, earned, HEAVY_SHARE);
  scheme.cause.lifted = scheme.rotationEpley;
  return isSameWeight(scheme.weight, earned) ? 'rotation-clean' : 'top-of-rack';
}

export function judgeDup(turn: Turn, day: DupDay): CauseKind {
  const { plan, done, verdict, scheme } = turn;
  if (day === 0) {
    scheme.rotationHits = scheme.rotationEpley = 0;
    scheme.rotationStruck = false;
  }
  if (isCleanHit(turn, day)) scheme.rotationHits += 1;
  if (verdict === 'strike') scheme.rotationStruck = true;
  if (plan.loading !== 'assisted') {
    const { repeated } = topEpleys(done.sets, plan.unit);
    scheme.rotationEpley = Math.max(scheme.rotationEpley, repeated);
  }
  scheme.dupDay = NEXT_DAY[day];
  return scheme.dupDay === 0 ? closeRotation(turn) : 'mid-rotation';
}
