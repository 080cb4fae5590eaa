import type { Unit } from '@/engine/lift.types';

const KG_PER_LB = 0.45359237;

/** Weights closer than this are the same weight; it absorbs float error. */
export const TOLERANCE = 0.0005;

/** Drops float noise, keeping enough digits for a conversion to be undone. */
export function tidy(weight: number): number {
  return Math.round(weight * 1e6) / 1e6;
}

export function isSameWeight(a: number, b: number): boolean {
  return Math.abs(a - b) < TOLERANCE;
}

export function convertWeight(weight: number, from: Unit, to: Unit): number {
  if (from === to) return weight;
  return tidy(to === 'kg' ? weight * KG_PER_LB : weight / KG_PER_LB);
}

/** At most two decimals: "62.5", or "62.5 kg" when given a unit. */
export function weightText(weight: number, unit?: Unit): string {
  const figure = String(Math.round(tidy(weight * 100)) / 100);
  return unit ? `${figure} ${unit}` : figure;
}
