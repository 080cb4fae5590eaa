import type { LiftTraits } from '@/engine/lift.types';
import type { Slot } from '@/engine/program.types';
import { swappedSlot } from '@/engine/slot-defaults';

export function swapExercise(
  slot: Slot,
  from: LiftTraits,
  to: LiftTraits
): Slot {
  const { id, supersetWithNext } = slot;
  return {
    ...swappedSlot(slot, from, to),
    id,
    exerciseId: to.id,
    supersetWithNext
  };
}
