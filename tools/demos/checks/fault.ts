import type { Vec } from '@tools/demos/math/vec';

export interface Fault {
  /** The same at every moment of one fault, so that only its worst is reported. */
  subject: string;
  excess: number;
  detail: string;
}

/** A fault if `value` is over `limit`. */
export const over = (
  value: number,
  limit: number,
  subject: string,
  detail: () => string
): Fault[] =>
  value <= limit ? [] : [{ subject, excess: value - limit, detail: detail() }];

export const cm = (value: number) => `${value.toFixed(1)} cm`;
export const coordinates = (v: Vec) =>
  `[${v.map(value => Math.round(value)).join(', ')}]`;
