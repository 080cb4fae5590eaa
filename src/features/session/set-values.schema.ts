import { number, object, ValidationError, type Schema } from 'yup';

import { ENTRY_LIMITS, isWithinLimits } from '@/engine/entry-limits';
import { UserError } from '@/lib/user-error';

function limited(
  field: keyof typeof ENTRY_LIMITS,
  opening: string,
  ending = ''
) {
  const { min, max } = ENTRY_LIMITS[field];
  const message = `${opening} from ${min} to ${max}${ending}.`;
  return number()
    .typeError(message)
    .required(message)
    .test(
      'limits',
      message,
      value => value == null || isWithinLimits(field, value)
    );
}

export const weightSchema = limited('weight', 'Weight must be');
export const repsSchema = limited('reps', 'Reps must be a whole number');
export const secondsSchema = limited('seconds', 'Time must be whole seconds');
const rpeSchema = limited('rpe', 'RPE goes', ', in halves');

const setValuesSchema = object({
  weight: weightSchema,
  reps: repsSchema,
  seconds: secondsSchema.notRequired(),
  rpe: rpeSchema.notRequired()
});

/** What is wrong with a value, in words to show at its field. */
export function problemWith(schema: Schema, value: unknown): string | null {
  try {
    schema.validateSync(value, { strict: true });
    return null;
  } catch (error) {
    if (error instanceof ValidationError) return error.message;
    throw error;
  }
}

function check(schema: Schema, value: unknown): void {
  const problem = problemWith(schema, value);
  if (problem) throw new UserError(problem);
}

export function checkSetValues(values: object): void {
  check(setValuesSchema, values);
}

export function checkWeight(weight: number): void {
  check(weightSchema, weight);
}
