import type { Loading, SlotSettings } from '@/engine/lift.types';
import {
  easierWay,
  isHarder,
  isUnloaded,
  scaleLoad
} from '@/engine/loading/difficulty';
import { changeLanded, fewerReps } from '@/engine/loading/reps-instead';
import { nearestLoad, stepWeight } from '@/engine/loads';
import type { SetWorkings } from '@/engine/planning/planning.types';
import type {
  Easing,
  Loads,
  PlannedSet,
  RampPercent
} from '@/engine/prescription.types';
import { EASED_PERCENT, easedSetCount } from '@/engine/readiness-easing';

const MOST_STEPS = 3;
const LIGHTEST_STEP_FACTOR = 0.1;
const EASY_RPE = 7;

interface SetsRequest {
  slot: SlotSettings;
  loading: Loading;
  loads: Loads;
  /** The day's top set before ramp, easing and rounding. */
  top: number;
  reps: number;
  ramp: RampPercent | null;
  easing: Easing | null;
}

export function patternFactor(slot: SlotSettings, step: number): number {
  return Math.max(
    LIGHTEST_STEP_FACTOR,
    1 - (step * slot.patternWeightStep) / 100
  );
}

function stepsFromTop({ repPattern, sets }: SlotSettings, index: number) {
  if (repPattern === 'undulating') return index % 2;
  if (repPattern === 'descending') return Math.min(MOST_STEPS, index);
  if (repPattern === 'ascending') return Math.min(MOST_STEPS, sets - 1 - index);
  return 0;
}

/** Each set's steps from the top. Easing drops the lightest sets, last first. */
function patternSteps({ slot, loading, easing }: SetsRequest): number[] {
  const steps: number[] = [];
  for (let index = 0; index < slot.sets; index++) {
    steps.push(isUnloaded(loading) ? 0 : stepsFromTop(slot, index));
  }
  const count = easedSetCount(slot.sets, easing);
  while (steps.length > count) {
    steps.splice(steps.lastIndexOf(Math.max(...steps)), 1);
  }
  return steps;
}

function workSet(request: SetsRequest, step: number): SetWorkings {
  const { slot, loading, loads, ramp, easing } = request;
  const most =
    slot.model === 'double' ? Math.max(slot.repMax, request.reps) : Infinity;
  const patternReps = Math.min(most, request.reps + step * slot.patternRepStep);
  const full = scaleLoad(loading, request.top, patternFactor(slot, step));
  const factor = ((ramp ?? 100) * (easing ? EASED_PERCENT : 100)) / 10_000;
  const wanted = scaleLoad(loading, full, factor);

  const set: PlannedSet = {
    weight: nearestLoad(loads, wanted),
    reps: patternReps,
    targetRpe: ramp || step > 0 ? EASY_RPE : slot.targetRpe
  };
  if (step > 0) set.step = step;
  const workings: SetWorkings = { set, wanted, patternReps, fit: 'rounded' };
  if (factor === 1) return workings;

  const before = nearestLoad(loads, full);
  if (changeLanded(before, wanted, set.weight)) return workings;
  set.weight = ramp ? stepWeight(loads, before, easierWay(loading)) : before;
  if (set.weight !== before) return { ...workings, fit: 'next-lighter' };
  set.reps = fewerReps(loading, patternReps);
  set.repsCut = true;
  return { ...workings, fit: 'reps-instead' };
}

/** Plan × ramp × readiness × pattern, rounded once. */
export function planSets(request: SetsRequest): SetWorkings[] {
  const top = workSet(request, 0);
  return patternSteps(request).map(step => {
    if (step === 0) return top;
    const workings = workSet(request, step);
    if (isHarder(request.loading, top.set.weight, workings.set.weight)) {
      return workings;
    }
    const set = { ...top.set, targetRpe: workings.set.targetRpe, step };
    return { ...workings, set, fit: 'same-as-top' };
  });
}
