import { MOST_REPS } from '@/engine/judging/double';
import { deloadedE1rm } from '@/engine/judging/dup';
import {
  deloadedWeight,
  STRIKES_TO_DELOAD,
  type Turn
} from '@/engine/judging/turn';
import { isHarder, isUnloaded } from '@/engine/loading/difficulty';
import { nearestLoad } from '@/engine/loads';
import type { LiftAdvice, LiftChange, LiftOffer } from '@/engine/outcome.types';
import { weightText, isSameWeight } from '@/engine/units';

/** Across a gap in the rack the next weight down is far more than 10% off, and is named instead. */
const LONG_DROP = 0.85;

export function changeOf({ plan, scheme }: Turn): LiftChange {
  const { loading, base } = plan;
  const weight = plan.ramp ? (scheme.anchor ?? base) : scheme.weight;
  const isDup = plan.dupDay !== undefined;
  const repsMoved = !isDup && scheme.reps !== plan.aim;
  if (isUnloaded(loading) || (repsMoved && isSameWeight(weight, base))) {
    return {
      type: scheme.reps > plan.aim ? 'progression' : 'none',
      measure: loading === 'timed' ? 'seconds' : 'reps',
      from: plan.aim,
      to: scheme.reps
    };
  }
  const { kind } = scheme.cause;
  const deloaded = kind === 'deload' || kind === 'rotation-deload';
  const rose = isHarder(loading, weight, base);
  return {
    type: deloaded ? 'deload' : rose ? 'progression' : 'none',
    measure: loading === 'assisted' ? 'assistance' : isDup ? 'e1rm' : 'weight',
    from: base,
    to: weight
  };
}

/** Where accepting 10% off would go, or null when it is not on offer. */
function offeredDeload({ plan, scheme }: Turn): number | null {
  const due =
    scheme.loweredSessions >= STRIKES_TO_DELOAD ||
    scheme.strikes >= STRIKES_TO_DELOAD;
  if (!due || plan.eased) return null;
  if (plan.dupDay !== undefined) return deloadedE1rm(plan, plan.base);
  const weight = deloadedWeight(plan, plan.base);
  const stuck = isSameWeight(weight, nearestLoad(plan.loads, plan.base));
  return stuck ? plan.base : weight;
}

export function offersOf(turn: Turn, exerciseId: string): LiftOffer[] {
  const { plan, done, scheme } = turn;
  const { loading, unit, base } = plan;
  const offers: LiftOffer[] = [];
  const offer = (
    type: LiftOffer['event']['type'],
    weight: number,
    label: string,
    detail: string
  ) => {
    const event = { type, exerciseId, scheme: plan.scheme, weight, unit };
    offers.push({ label, detail, event });
  };

  const wentLighter =
    !plan.ramp &&
    scheme.cause.kind !== 'deload' &&
    plan.dupDay === undefined &&
    isHarder(loading, done.prescribed, done.lifted) &&
    isHarder(loading, base, scheme.weight);
  if (wentLighter) {
    offer(
      'keep-weight',
      base,
      `One-off, keep ${weightText(done.prescribed)}`,
      `You went easier than planned. Go back to ${weightText(done.prescribed, unit)} next time.`
    );
  }

  const deload = offeredDeload(turn);
  if (deload !== null && isHarder(loading, base, deload)) {
    const isLongDrop = loading === 'loaded' && deload < base * LONG_DROP;
    const what = plan.dupDay === undefined ? '' : 'a working max of ';
    offer(
      'accept-deload',
      deload,
      isLongDrop ? `Drop to ${weightText(deload, unit)}` : '10% off',
      `Three hard sessions in a row. Build again from ${what}${weightText(deload, unit)}.`
    );
  }

  if (scheme.buildUp) {
    offer(
      'build-reps',
      done.lifted,
      'Build reps first',
      `${weightText(scheme.weight, unit)} is a big jump. Stay at ${weightText(done.lifted, unit)} until every set reaches ${scheme.buildUp.goal} reps.`
    );
  }
  return offers;
}

export function adviceOf(turn: Turn): LiftAdvice | null {
  const { plan, scheme } = turn;
  const { kind } = scheme.cause;
  if (kind === 'reps-topped') return 'harder-variation';
  if (kind === 'top-of-rack') {
    const outgrown =
      plan.loading === 'assisted' || turn.done.weakest >= MOST_REPS;
    return outgrown ? 'harder-variation' : 'top-of-rack';
  }
  const nothingLighter = offeredDeload(turn) === plan.base;
  return kind === 'lightest' || nothingLighter ? 'easier-variation' : null;
}
