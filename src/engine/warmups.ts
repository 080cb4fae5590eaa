import type { LiftTraits } from '@/engine/lift.types';
import { lightestLoad } from '@/engine/loading/load-runs';
import { nearestLoad } from '@/engine/loads';
import type { LiftPlan } from '@/engine/prescription.types';
import { convertWeight } from '@/engine/units';

export interface WarmupSet {
  weight: number;
  reps: number;
}

/** A share of zero is the empty bar. */
const BARBELL_STEPS = [
  { share: 0, reps: 10 },
  { share: 0.45, reps: 5 },
  { share: 0.65, reps: 3 },
  { share: 0.85, reps: 2 }
];
const OTHER_STEPS = [
  { share: 0.5, reps: 8 },
  { share: 0.75, reps: 4 }
];

/** A smaller jump is not worth changing the plates for. */
const LEAST_JUMP_KG = { barbell: 7.5, other: 1 };

/**
 * Loadable sets that climb to the first working set, in the plan's unit. Pass
 * `workingWeight` once the lifter has typed another. Whether to show them
 * (`plan.slot.warmups`) is the caller's choice.
 */
export function warmupSets(
  plan: LiftPlan,
  exercise: Pick<LiftTraits, 'equipment'>,
  workingWeight = plan.sets[0]?.weight ?? 0
): WarmupSet[] {
  if (plan.loading === 'weighted') {
    return workingWeight > 0 ? [{ weight: 0, reps: 5 }] : [];
  }
  if (plan.loading !== 'loaded') return [];

  const onBar = exercise.equipment === 'barbell';
  const leastJump = convertWeight(
    LEAST_JUMP_KG[onBar ? 'barbell' : 'other'],
    'kg',
    plan.unit
  );
  const sets: WarmupSet[] = [];
  let floor = lightestLoad(plan.loads);
  for (const { share, reps } of onBar ? BARBELL_STEPS : OTHER_STEPS) {
    const weight = nearestLoad(plan.loads, workingWeight * share);
    if (weight < floor || weight >= workingWeight) continue;
    sets.push({ weight, reps });
    floor = weight + leastJump;
  }
  return sets;
}
