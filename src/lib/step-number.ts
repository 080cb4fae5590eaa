import { clamp, rounded } from '@/lib/numbers';
import { parseDecimal } from '@/lib/parse-decimal';

export interface Stepping {
  /** A fixed amount, or a function that gives the next value, such as the next loadable weight. */
  step: number | ((value: number, direction: 1 | -1) => number);
  min?: number;
  max?: number;
}

/** The text of a number field after one press of plus or minus. */
export function stepNumber(
  text: string,
  direction: 1 | -1,
  { step, min = 0, max = Infinity }: Stepping
): string {
  const value = parseDecimal(text) ?? 0;
  const next =
    typeof step === 'number'
      ? value + step * direction
      : step(value, direction);
  return String(rounded(clamp(next, min, max), 3));
}
