import type { GymLoads, LiftTraits, SlotSettings } from '@/engine/lift.types';
import type { Easing, Loads, PlannedSet } from '@/engine/prescription.types';
import type { LiftState, TrainingState } from '@/engine/training-state';

export interface LiftRequest {
  state: TrainingState;
  exercise: LiftTraits;
  gym: GymLoads;
  /** Null for a lift added to a session. */
  slot: SlotSettings | null;
  /** The session's calendar day, as in `FinishedSession`. */
  day: number;
  easing?: Easing | null;
}

/** A request with its slot settled, and its figures in the gym's unit. */
export interface SettledRequest {
  exercise: LiftTraits;
  gym: GymLoads;
  slot: SlotSettings;
  added: boolean;
  lift: LiftState | undefined;
  loads: Loads;
  increment: number;
  day: number;
}

/** A planned set with the figures that led to it, which the explanation words. */
export interface SetWorkings {
  set: PlannedSet;
  /** The weight after every percentage, before rounding. */
  wanted: number;
  /** The reps that the pattern gives, before any were cut. */
  patternReps: number;
  fit: 'rounded' | 'next-lighter' | 'reps-instead' | 'same-as-top';
}
