import type { Exercise } from '@/catalog/exercise.types';
import type { LiftAdvice } from '@/engine/outcome.types';

export interface Advice {
  message: string;
  /** The variation that the message names. */
  exerciseId: string | null;
}

export function adviceFor(
  advice: LiftAdvice,
  { easierId, harderId }: Exercise,
  find: (id: string) => Exercise | undefined
): Advice {
  if (advice === 'top-of-rack') {
    return {
      message: 'This gym has nothing heavier, so the reps go up instead.',
      exerciseId: null
    };
  }
  const [id, lead, fallback] =
    advice === 'easier-variation'
      ? [
          easierId,
          'This lift can’t be made any lighter.',
          'an easier variation'
        ]
      : [harderId, 'You have outgrown this lift.', 'a harder variation'];
  const variation = id ? find(id) : undefined;
  return {
    message: `${lead} Try ${variation?.name ?? fallback}.`,
    exerciseId: variation?.id ?? null
  };
}
