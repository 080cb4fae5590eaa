import { DUP_DAYS } from '@/engine/dup-days';
import {
  hardestLoad,
  isHarder,
  isUnloaded,
  scaleLoad
} from '@/engine/loading/difficulty';
import type { PlanWorkings } from '@/engine/planning/plan-lift';
import { patternFactor } from '@/engine/planning/planned-sets';
import type { SetWorkings } from '@/engine/planning/planning.types';
import type {
  Explanation,
  LiftPlan,
  RuleStep
} from '@/engine/prescription.types';
import { EASED_PERCENT } from '@/engine/readiness-easing';
import type { CauseKind } from '@/engine/training-state';
import { isSameWeight } from '@/engine/units';
import type { CauseWording } from '@/engine/wording/cause-wording';
import { JUDGED_CAUSES } from '@/engine/wording/judged-causes';
import { phrasesFor, step } from '@/engine/wording/phrases';
import { STARTING_CAUSES } from '@/engine/wording/starting-causes';

const CAUSES: Record<CauseKind, CauseWording> = {
  ...STARTING_CAUSES,
  ...JUDGED_CAUSES
};

/** The steps up to the day's top weight, which it returns unrounded. */
function sharedSteps({ plan, scheme, top }: PlanWorkings) {
  const { loading, base, aim, ramp, eased, slot } = plan;
  const say = phrasesFor(plan);
  const unloaded = isUnloaded(loading);
  const dup = plan.dupDay === undefined ? null : DUP_DAYS[plan.dupDay];
  const planned = dup ? `Working max ${say.weight(base)}` : say.set(base, aim);
  const steps: RuleStep[] = [];
  let reason = `Ramping back after a break: ${ramp}%`;
  let weight = top;
  const scaleBy = (percent: number) => {
    const before = weight;
    weight = scaleLoad(loading, before, percent / 100);
    return unloaded
      ? ([`Wanted: ${percent}% of the usual effort`, say.reps(aim)] as const)
      : ([say.share(before, percent / 100), say.weight(weight)] as const);
  };

  if (ramp) {
    const inputs = {
      'Time off': '10 days or more',
      'Building back to': planned
    };
    const formula =
      'Start from your last session before the break, not from the next target';
    steps.push(step('ramp-back', inputs, formula, planned));
  } else {
    const { cause } = scheme;
    const words = CAUSES[cause.kind]({ ...cause, plan, scheme, say });
    const ruleId = words.ruleId ?? (unloaded ? 'reps' : slot.model);
    steps.push(step(ruleId, words.inputs, words.formula, planned));
    reason = words.reason;
  }
  if (dup) {
    const inputs = { Day: `${dup.name}, ${dup.reps} reps` };
    steps.push(
      step('dup', inputs, say.share(base, dup.share), say.weight(top))
    );
    reason = `${dup.name} day. ${reason}`;
  }
  if (ramp) {
    const inputs = { Step: `${ramp}%, ${ramp === 90 ? 1 : 2} of 3` };
    steps.push(step('ramp-back', inputs, ...scaleBy(ramp)));
  }
  if (eased === 'gym') {
    reason = `This gym stops at ${say.weight(hardestLoad(loading, plan.loads))}: your plan is kept`;
  } else if (eased) {
    const today = eased === 'trim' ? 'Trimmed' : 'Reshaped';
    const inputs = {
      Today: today,
      Sets: `${plan.sets.length} of ${slot.sets}`
    };
    steps.push(step('readiness', inputs, ...scaleBy(EASED_PERCENT)));
    reason = `${today} for low readiness`;
  }
  return { steps, reason, weight };
}

function roundingFormula(plan: LiftPlan, { set, wanted }: SetWorkings): string {
  const say = phrasesFor(plan);
  if (isHarder(plan.loading, wanted, hardestLoad(plan.loading, plan.loads))) {
    return `This gym has nothing past ${say.weight(set.weight)}. Your plan is kept`;
  }
  const nearest = `The nearest weight that this gym can load to ${say.weight(wanted)}`;
  const carries =
    plan.slot.model !== 'double' && !set.step && !plan.ramp && !plan.eased;
  if (!carries) return nearest;
  const gap = say.weight(Math.abs(wanted - set.weight));
  return isHarder(plan.loading, wanted, set.weight)
    ? `${nearest}. The other ${gap} is carried forward`
    : `${nearest}. That is ${gap} ahead, and the exact figure is carried forward`;
}

function fitStep(plan: LiftPlan, workings: SetWorkings): RuleStep | null {
  const { set, wanted, patternReps, fit } = workings;
  const say = phrasesFor(plan);
  const result = say.set(set.weight, set.reps);
  const inputs = { Wanted: say.set(wanted, patternReps) };
  if (fit === 'reps-instead') {
    const formula = `A slightly easier load is not available, so ${patternReps} − ${patternReps - set.reps}`;
    return step('reps-instead', inputs, formula, result);
  }
  if (fit === 'next-lighter') {
    const formula =
      'That cannot be loaded closely, so the ramp takes the next easier load';
    return step('rounding', inputs, formula, result);
  }
  if (fit === 'same-as-top') {
    const formula =
      'That rounds to the top weight, so it keeps the top set’s reps';
    return step('rounding', inputs, formula, result);
  }
  return isSameWeight(wanted, set.weight)
    ? null
    : step('rounding', inputs, roundingFormula(plan, workings), result);
}

function setSteps(plan: LiftPlan, top: number, workings: SetWorkings) {
  const { set, wanted, patternReps } = workings;
  const { slot } = plan;
  const say = phrasesFor(plan);
  const steps: RuleStep[] = [];
  if (set.step) {
    const inputs = {
      'Top set': say.set(top, plan.aim),
      'Steps from it': String(set.step),
      'Each step': `${slot.patternWeightStep}% easier, ${say.reps(slot.patternRepStep)} more`
    };
    const formula = `${say.share(top, patternFactor(slot, set.step))}, for ${plan.aim} + ${patternReps - plan.aim} reps`;
    steps.push(step('pattern', inputs, formula, say.set(wanted, patternReps)));
  }
  const fit = fitStep(plan, workings);
  return fit ? [...steps, fit] : steps;
}

export function explainPlan(workings: PlanWorkings): Explanation {
  const { plan } = workings;
  const { steps, reason, weight } = sharedSteps(workings);
  const sets = workings.sets.map(set => setSteps(plan, weight, set));
  const last = plan.sets[plan.sets.length - 1];
  if (plan.slot.lastSetAmrap && last) {
    const least = phrasesFor(plan).reps(last.reps);
    const formula = 'Do as many as you can with good form';
    sets[sets.length - 1]?.push(
      step('amrap', { 'Needed to pass': least }, formula, `${least} or more`)
    );
  }
  return { reason, shared: steps, sets };
}
