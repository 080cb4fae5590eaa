import { mixed, number, object } from 'yup';

import { ENTRY_LIMITS } from '@/engine/entry-limits';
import type { LiftTraits } from '@/engine/lift.types';
import { hasEstimate } from '@/features/progress/lifts/lift-series';
import { numberBetween } from '@/lib/validation';

const DATE_MESSAGE = 'Enter a date after 1970.';

/** A form gives the text as typed, and a command a number. */
function weight(name: string) {
  const { max } = ENTRY_LIMITS.weight;
  return numberBetween(1, max, `${name} must be from 1 to ${max}.`);
}

export function bodyweightSchema(today: number) {
  return object({
    value: weight('Bodyweight'),
    day: number()
      .typeError(DATE_MESSAGE)
      .required(DATE_MESSAGE)
      .min(365, DATE_MESSAGE)
      .max(today, 'The date can’t be in the future.')
  });
}

export const goalSchema = object({
  target: weight('The target'),
  exercise: mixed<LiftTraits>()
    .required('Choose a lift.')
    .test(
      'estimated',
      'A goal is an estimated 1RM, so choose a lift that takes a weight.',
      exercise => !exercise || hasEstimate(exercise.loading)
    )
});
