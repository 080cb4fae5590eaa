import { clamp, mean } from '@/lib/numbers';

export const READINESS_INPUTS = ['hrvMs', 'restingHr', 'sleepHours'] as const;
export type ReadinessInput = (typeof READINESS_INPUTS)[number];

export const BASELINE_DAYS = 28;
export const BASELINE_DAYS_NEEDED = 14;

/** Centred on 50, the score would trim a quarter of ordinary days. */
const ORDINARY_SCORE = 65;
const POINTS_PER_DEVIATION = 20;
const Z_RANGE = [-3, 2] as const;

export type DayReadings = Partial<Record<ReadinessInput, number>>;
/** By calendar day. */
export type Readings = Record<number, DayReadings>;

const same = (value: number) => value;

// The floor keeps a very steady baseline from making a crisis of a small change.
const SCALES = {
  hrvMs: { to: Math.log, from: Math.exp, better: 1, floor: 0.05 },
  restingHr: { to: same, from: same, better: -1, floor: 1.5 },
  sleepHours: { to: same, from: same, better: 1, floor: 0.5 }
};

export interface InputReading {
  input: ReadinessInput;
  today: number | null;
  /** Null until the input has a baseline. */
  usual: number | null;
}

export interface Readiness {
  /** Null when an input is missing today, or has too short a baseline. */
  score: number | null;
  inputs: InputReading[];
  /** Of the input that has the fewest. */
  baselineDays: number;
}

function compare(readings: Readings, day: number, input: ReadinessInput) {
  const { to, from, better, floor } = SCALES[input];
  const today = readings[day]?.[input] ?? null;
  const baseline: number[] = [];
  for (let back = 1; back <= BASELINE_DAYS; back++) {
    const value = readings[day - back]?.[input];
    if (value !== undefined) baseline.push(to(value));
  }
  const days = baseline.length;
  if (days < BASELINE_DAYS_NEEDED)
    return { input, today, days, usual: null, z: null };

  const centre = mean(baseline);
  const deviation = Math.sqrt(mean(baseline.map(x => (x - centre) ** 2)));
  const z =
    today === null
      ? null
      : clamp(
          (better * (to(today) - centre)) / Math.max(deviation, floor),
          ...Z_RANGE
        );
  return { input, today, days, usual: from(centre), z };
}

/** A day's readings against the 28 days before it. */
export function readinessOn(readings: Readings, day: number): Readiness {
  const compared = READINESS_INPUTS.map(input => compare(readings, day, input));
  const zs = compared.flatMap(({ z }) => z ?? []);
  return {
    score:
      zs.length < READINESS_INPUTS.length
        ? null
        : Math.round(
            clamp(ORDINARY_SCORE + POINTS_PER_DEVIATION * mean(zs), 0, 100)
          ),
    inputs: compared.map(({ input, today, usual }) => ({
      input,
      today,
      usual
    })),
    baselineDays: Math.min(...compared.map(({ days }) => days))
  };
}
