// Words for a target that comes from outside the lift's own last session.
import { LONE_SET_SHARE } from '@/engine/history/recent-epleys';
import { DELOAD_FACTOR } from '@/engine/judging/turn';
import { isUnloaded, scaleLoad } from '@/engine/loading/difficulty';
import { comparableFactor } from '@/engine/planning/seed';
import { weightText } from '@/engine/units';
import type { CauseWording } from '@/engine/wording/cause-wording';

const start: CauseWording = ({ plan, from, say }) => {
  const { slot } = plan;
  const unloaded = isUnloaded(plan.loading);
  const label = plan.dupDay === undefined ? 'Starting weight' : 'Working max';
  const range = `${slot.repMin}–${say.reps(slot.repMax)}`;
  const inputs: Record<string, string> = unloaded
    ? { Range: range }
    : { [label]: say.weight(from) };
  return {
    reason: unloaded
      ? 'Starting at the bottom of the range'
      : 'Your starting weight',
    inputs,
    formula: unloaded
      ? 'First time: start at the bottom of the range'
      : 'First time: start where you chose to'
  };
};

const equivalent: CauseWording = ({ plan, from, reps, say }) => {
  const [done, planned] = [comparableFactor(reps), comparableFactor(plan.aim)];
  const exact = scaleLoad(plan.loading, from, done / planned);
  const [times, over] = plan.loading === 'assisted' ? '÷×' : '×÷';
  return {
    ruleId: 'new-scheme',
    reason: `Matched to your ${say.set(from, reps)}`,
    inputs: {
      'Latest work': say.set(from, reps),
      'Reps now': String(plan.aim)
    },
    formula: `${weightText(from)} ${times} ${done.toFixed(3)} ${over} ${planned.toFixed(3)} = ${weightText(exact)}, rounded to the easier side. Each factor is 1 + reps ÷ 30`
  };
};

export const STARTING_CAUSES = {
  start,
  equivalent,
  suggested: ({ plan, say }) => ({
    ruleId: 'starting-weight',
    reason: 'A light first guess: enter your own weight',
    inputs: {
      'Recent history': 'None to go by',
      Suggestion: say.weight(plan.base)
    },
    formula: 'Whatever you lift today becomes the starting point'
  }),
  imported: ({ from, reps, say }) => ({
    ruleId: 'imported',
    reason: `Carrying on from your imported ${say.set(from, reps)}`,
    inputs: { 'Imported work': say.set(from, reps) },
    formula:
      'Same weight, aiming one step past the weakest set, within the range'
  }),
  'imported-hit': ({ from, reps, increment, say }) => ({
    ruleId: 'imported',
    reason: `Building on your imported ${say.set(from, reps)}`,
    inputs: {
      'Imported work': say.set(from, reps),
      Increment: say.weight(increment)
    },
    formula: say.plus(from, increment)
  }),
  'seeded-by-sets': ({ from, say }) => ({
    reason: 'Working max from your recent sets',
    inputs: {
      'Best estimated 1RM on two sets, last 8 weeks': say.weight(from)
    },
    formula: 'That estimate becomes your working max'
  }),
  'seeded-by-top-set': ({ from, say }) => ({
    reason: 'Working max from your recent top set',
    inputs: { 'Estimated 1RM of a lone top set': say.weight(from) },
    formula: say.share(from, LONE_SET_SHARE)
  }),
  'set-by-hand': ({ from, say }) => ({
    ruleId: 'your-choice',
    reason: 'You set this weight',
    inputs: { 'Set by hand': say.weight(from) },
    formula: 'Progress carries on from your weight'
  }),
  kept: ({ from, say }) => ({
    ruleId: 'your-choice',
    reason: 'You kept the planned weight',
    inputs: { 'Planned weight': say.weight(from) },
    formula: 'The lighter session does not change the plan'
  }),
  'accepted-deload': ({ from, say }) => ({
    ruleId: 'your-choice',
    reason: 'You went lighter to build again',
    inputs: { Before: say.weight(from) },
    formula: `${say.share(from, DELOAD_FACTOR)}, to a weight you can load`
  }),
  'building-reps': ({ plan, from, say }) => ({
    ruleId: 'your-choice',
    reason: `Building to ${plan.repGoal} reps before the jump`,
    inputs: { Weight: say.weight(from), 'Move up at': `${plan.repGoal} reps` },
    formula: 'Same weight, one rep more than the weakest set'
  })
} satisfies Record<string, CauseWording>;
