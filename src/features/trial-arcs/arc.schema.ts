import { number, object } from 'yup';

import { ARC_DAYS } from '@/engine/rhythm/trial-arc';
import { parseDecimal } from '@/lib/parse-decimal';

const { min, max } = ARC_DAYS;
const MESSAGE = `A Trial lasts from ${min} to ${max} whole days.`;

export const arcSchema = object({
  lengthDays: number()
    .transform((value, typed) =>
      typeof typed === 'string' ? (parseDecimal(typed) ?? NaN) : value
    )
    .typeError(MESSAGE)
    .required(MESSAGE)
    .integer(MESSAGE)
    .min(min, MESSAGE)
    .max(max, MESSAGE)
});
