import { number, object, ValidationError, type Schema } from 'yup';

import { UserError } from '@/lib/user-error';

function between(min: number, max: number, message: string) {
  return number()
    .typeError(message)
    .required(message)
    .min(min, message)
    .max(max, message);
}

const REPS_MESSAGE = 'Reps must be a whole number from 0 to 100.';
const SECONDS_MESSAGE = 'Time must be whole seconds from 0 to 3600.';
const RPE_MESSAGE = 'RPE goes from 6 to 10, in halves.';

export const weightSchema = between(0, 1000, 'Weight must be from 0 to 1000.');
export const repsSchema = between(0, 100, REPS_MESSAGE).integer(REPS_MESSAGE);
export const secondsSchema = between(0, 3600, SECONDS_MESSAGE).integer(
  SECONDS_MESSAGE
);
export const rpeSchema = between(6, 10, RPE_MESSAGE).test(
  'halves',
  RPE_MESSAGE,
  value => Number.isInteger((value ?? 0) * 2)
);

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
