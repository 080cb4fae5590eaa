import type { LiftTraits } from '@/engine/lift.types';
import type { Slot } from '@/engine/program.types';
import { defaultSlot } from '@/engine/slot-defaults';
import { hasWeight } from '@/features/session/set-format';

const measureOf = ({ loading }: LiftTraits) =>
  hasWeight(loading) ? 'weight' : loading;

/** Keeps the scheme where the new exercise is measured the same way, and never the weights. */
export function swapExercise(
  slot: Slot,
  from: LiftTraits,
  to: LiftTraits
): Slot {
  const { id, sets, supersetWithNext, unit } = slot;
  const settings =
    measureOf(from) === measureOf(to)
      ? { ...slot, startWeight: null, increment: null }
      : defaultSlot(to, unit, { sets });
  return { ...settings, id, exerciseId: to.id, supersetWithNext };
}
