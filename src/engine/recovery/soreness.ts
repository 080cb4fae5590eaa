import type { Muscle } from '@/engine/muscle.types';
import {
  fatigueAt,
  perMuscle,
  statusOf,
  type PerMuscle,
  type Work
} from '@/engine/recovery/fatigue';
import { HOUR_MS } from '@/lib/durations';
import { clamp } from '@/lib/numbers';

export const SORENESS_LEVELS = ['none', 'mild', 'sore'] as const;
export type Soreness = (typeof SORENESS_LEVELS)[number];

export const DEFAULT_HALF_LIFE = 48;
export const CHECKIN_HOURS = 48;
const SHORTEST_HALF_LIFE = 24;
const LONGEST_HALF_LIFE = 96;
const LEARNING_STEP = 0.1;
const GUESS_AFTER_HOURS = 24;

const GUESSES = {
  fresh: 'none',
  recovering: 'mild',
  fatigued: 'sore'
} as const;

export interface Checkin {
  muscle: Muscle;
  guess: Soreness;
  answer: Soreness;
}

/** The fatigue a day after finishing, as soreness. */
export function guessSoreness(
  work: readonly Work[],
  halfLives: PerMuscle<number>,
  endedAt: number
): PerMuscle<Soreness> {
  const tomorrow = endedAt + GUESS_AFTER_HOURS * HOUR_MS;
  const fatigue = fatigueAt(work, halfLives, tomorrow);
  return perMuscle(muscle => GUESSES[statusOf(fatigue[muscle])]);
}

/** Each muscle's half-life in hours, from its check-ins in the order of their sessions. */
export function learnHalfLives(
  checkins: readonly Checkin[],
  from = perMuscle(() => DEFAULT_HALF_LIFE)
): PerMuscle<number> {
  const halfLives = { ...from };
  for (const { muscle, guess, answer } of checkins) {
    const direction = Math.sign(
      SORENESS_LEVELS.indexOf(answer) - SORENESS_LEVELS.indexOf(guess)
    );
    const moved = halfLives[muscle] * (1 + direction * LEARNING_STEP);
    halfLives[muscle] = clamp(moved, SHORTEST_HALF_LIFE, LONGEST_HALF_LIFE);
  }
  return halfLives;
}

export function isCheckinOpen(endedAt: number, now: number): boolean {
  return now - endedAt <= CHECKIN_HOURS * HOUR_MS;
}
