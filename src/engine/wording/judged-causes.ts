// Words for a target that comes from how the last session went.
import { DUP_DAYS } from '@/engine/dup-days';
import { DELOAD_FACTOR, STRIKES_TO_DELOAD } from '@/engine/judging/turn';
import { isUnloaded, scaleLoad } from '@/engine/loading/difficulty';
import { weightText, isSameWeight } from '@/engine/units';
import type {
  CauseContext,
  CauseWording
} from '@/engine/wording/cause-wording';

function lastTime({ plan, lifted, reps, say }: CauseContext) {
  const inputs: Record<string, string> = {};
  if (!isUnloaded(plan.loading))
    inputs['Lifted last time'] = say.weight(lifted);
  inputs['Weakest set'] = say.reps(reps);
  return inputs;
}

function range({ plan: { slot, repGoal }, say }: CauseContext) {
  return { Range: `${slot.repMin}–${say.reps(repGoal ?? slot.repMax)}` };
}

function holds(reason: string, formula: string): CauseWording {
  return context => ({ reason, inputs: lastTime(context), formula });
}

const hit: CauseWording = context => {
  const { from, lifted, increment, say } = context;
  const inputs = lastTime(context);
  if (!isSameWeight(from, lifted)) inputs['Exact figure'] = say.weight(from);
  return {
    reason: `All reps made: ${say.gain(increment)}`,
    inputs: { ...inputs, Increment: say.weight(increment) },
    formula: say.plus(from, increment)
  };
};

const strike: CauseWording = context => {
  const { plan, scheme } = context;
  const inputs = {
    ...lastTime(context),
    'Misses in a row': `${scheme.strikes}`
  };
  if (isUnloaded(plan.loading)) {
    return {
      reason: 'Reps missed: same target',
      inputs,
      formula: 'The target moves once every set reaches it'
    };
  }
  return plan.slot.model === 'double'
    ? {
        reason: 'Under the rep range: same weight',
        inputs: { ...inputs, ...range(context) },
        formula: 'Same weight. After three such sessions, 10% off is offered'
      }
    : {
        reason:
          scheme.strikes === STRIKES_TO_DELOAD - 1
            ? 'Reps missed twice: one more try'
            : 'Reps missed: same weight',
        inputs,
        formula: 'Same weight. A third miss takes 10% off'
      };
};

const topOfRack: CauseWording = context => {
  const { plan } = context;
  const limit =
    plan.loading === 'assisted' ? 'No assistance left' : 'Top of the rack';
  return plan.slot.model === 'double'
    ? {
        reason: `${limit}: aim for ${plan.aim} reps`,
        inputs: lastTime(context),
        formula: 'With no harder load here, reps keep climbing, up to 25'
      }
    : {
        reason: `${limit}: the gym has nothing harder`,
        inputs: lastTime(context),
        formula: 'The plan stops at the hardest load that the gym has'
      };
};

const aimHigher: CauseWording = context => {
  const { plan, reps, kind } = context;
  const weight = kind === 'chosen-weight' ? 'Your weight' : 'Same weight';
  return {
    reason: `${weight}: aim for ${plan.aim} reps`,
    inputs: { ...lastTime(context), ...range(context) },
    formula: `${weight} until every set tops the range. Weakest set ${reps} + 1, kept within the range`
  };
};

export const JUDGED_CAUSES = {
  hit,
  strike,
  'top-of-rack': topOfRack,
  'weakest-plus-one': aimHigher,
  'chosen-weight': aimHigher,
  'no-increment': holds(
    'All reps made: set to stay at this weight',
    'The increment is 0, so nothing is added'
  ),
  lightest: holds(
    'Already the lightest load: try an easier exercise',
    'A deload is due, but nothing lighter can be loaded'
  ),
  lowered: holds(
    'Eased after a hard set: same again',
    'A hard rating lowered some sets, so the plan holds. It is not a miss'
  ),
  'skipped-sets': holds(
    'Sets skipped: same again',
    'Not every planned set was done, so the plan holds. It is not a miss'
  ),
  overreached: holds(
    'Reps missed above the plan: same again',
    'A miss on more than the planned weight does not count against you'
  ),
  eased: holds(
    'Last session was eased: the plan stands',
    'An eased session never lowers the next one'
  ),
  'ramp-step': ({ scheme, say }) => ({
    ruleId: 'your-choice',
    reason: 'Ramp skipped: back to your plan',
    inputs: { 'Target before the break': say.set(scheme.weight, scheme.reps) },
    formula: 'The rest of the ramp is left out'
  }),
  'ramp-done': ({ from, say, plan }) => ({
    ruleId: 'ramp-back',
    reason: 'Ramp complete: back to 100%',
    inputs: { 'Before the break': say.set(from, plan.aim) },
    formula: 'Back to 100%, and normal progress starts again'
  }),
  deload: ({ plan, from, say }) => ({
    ruleId: 'deload',
    reason: 'Three misses in a row: 10% off',
    inputs: { Before: say.weight(from), 'Misses in a row': '3' },
    formula: `${say.share(from, DELOAD_FACTOR)} = ${weightText(scaleLoad(plan.loading, from, DELOAD_FACTOR))}, rounded, and at least one step easier`
  }),
  'range-topped': context => {
    const { scheme, lifted, increment, say } = context;
    return {
      reason: `Top of the range: ${say.gain(Math.abs(scheme.weight - lifted))}`,
      inputs: {
        ...lastTime(context),
        ...range(context),
        Increment: say.weight(increment)
      },
      formula: `${say.plus(lifted, increment)}, and at least the next real weight. Reps start again at the bottom`
    };
  },
  'rep-added': context => {
    const { plan, reps, say } = context;
    return {
      reason: `Every set made: +${say.reps(plan.aim - reps)}`,
      inputs: { 'Last target': say.reps(reps), ...range(context) },
      formula: `${reps} + ${plan.aim - reps}`
    };
  },
  'reps-topped': context => ({
    reason: 'Top of the range: try a harder variation',
    inputs: { ...lastTime(context), ...range(context) },
    formula: 'The target stops at the top of the range'
  }),
  'mid-rotation': ({ plan, scheme, say }) => ({
    reason: 'Same working max',
    inputs: {
      'Working max': say.weight(plan.base),
      'Clean days this rotation': `${scheme.rotationHits} of ${DUP_DAYS.length}`
    },
    formula: 'The working max changes only after the light day'
  }),
  'rotation-held': ({ plan, scheme, say }) => ({
    reason:
      scheme.strikes > 0
        ? `Rotation with a miss (${scheme.strikes} of ${STRIKES_TO_DELOAD}): working max holds`
        : `${scheme.rotationHits} of ${DUP_DAYS.length} days clean: working max holds`,
    inputs: {
      'Working max': say.weight(plan.base),
      'Clean days last rotation': `${scheme.rotationHits} of ${DUP_DAYS.length}`,
      'Rotations in a row with a miss': `${scheme.strikes}`
    },
    formula:
      'It rises after three clean days, and drops 10% after three rotations with a miss'
  }),
  'rotation-clean': ({ scheme, from, lifted, increment, say }) => ({
    reason: `Clean rotation: working max ${say.gain(Math.abs(scheme.weight - from))}`,
    inputs: {
      'Working max before': say.weight(from),
      Increment: say.weight(increment),
      'Best estimated 1RM on two sets': lifted > 0 ? say.weight(lifted) : 'None'
    },
    formula:
      lifted > 0
        ? `The greater of ${say.plus(from, increment)} and ${weightText(lifted)}`
        : say.plus(from, increment)
  }),
  'rotation-deload': ({ from, say }) => ({
    ruleId: 'deload',
    reason: 'Three rotations with a miss: 10% off',
    inputs: { 'Working max before': say.weight(from) },
    formula: `${say.share(from, DELOAD_FACTOR)}, keeping the heavy day loadable`
  })
} satisfies Record<string, CauseWording>;
