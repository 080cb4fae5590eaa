const SPREADS: Record<number, readonly number[]> = {
  2: [1, 4],
  3: [1, 3, 5],
  4: [1, 2, 4, 5],
  5: [1, 2, 3, 5, 6],
  6: [1, 2, 3, 4, 5, 6]
};

/** Weekdays that meet a weekly target with the days off well spaced. */
export function trainingSpread(target: number): readonly number[] {
  return SPREADS[target] ?? [];
}
