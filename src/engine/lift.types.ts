import type { Muscle } from '@/engine/muscle.types';

export const UNITS = ['kg', 'lb'] as const;
export type Unit = (typeof UNITS)[number];

export const EQUIPMENT = [
  'barbell',
  'dumbbell',
  'machine',
  'cable',
  'bodyweight'
] as const;
export type Equipment = (typeof EQUIPMENT)[number];

/**
 * What a set's weight means: the load itself, nothing, load added to the body,
 * help taken off it, or nothing with the count in seconds.
 */
export const LOADINGS = [
  'loaded',
  'bodyweight',
  'weighted',
  'assisted',
  'timed'
] as const;
export type Loading = (typeof LOADINGS)[number];

export const MODELS = ['linear', 'double', 'dup'] as const;
export type Model = (typeof MODELS)[number];

export const REP_PATTERNS = [
  'none',
  'ascending',
  'descending',
  'undulating'
] as const;
export type RepPattern = (typeof REP_PATTERNS)[number];

/** What the rules need to know about an exercise. */
export interface LiftTraits {
  id: string;
  equipment: Equipment;
  loading: Loading;
  primaryMuscles: readonly Muscle[];
  secondaryMuscles: readonly Muscle[];
  /** Stated in each unit, because a converted increment fits no plate. */
  increment: Record<Unit, number>;
  /** For a bar other than the gym's own, such as an EZ bar or a Smith machine. */
  barWeight?: Record<Unit, number>;
  restSeconds: number;
  /** Done one side at a time. */
  perSide?: boolean;
}

/** What the rules need to know about a gym. Every weight is in its unit. */
export interface GymLoads {
  id: string;
  unit: Unit;
  barWeight: number;
  /** One entry per pair. */
  plates: readonly number[];
  /** Per hand. */
  dumbbells: readonly number[];
  stackStep: number;
  /** This gym's own bar or stack step for an exercise, by exercise id. */
  overrides: Readonly<Record<string, { barWeight?: number; step?: number }>>;
}

/** How a lift is programmed. For a timed lift the rep range is in seconds. */
export interface SlotSettings {
  model: Model;
  sets: number;
  repMin: number;
  repMax: number;
  /** The unit of `increment` and `startWeight`. */
  unit: Unit;
  /** Null takes the exercise's default in the gym's unit. Zero never adds. */
  increment: number | null;
  /** The first top set (for DUP, the working e1RM). */
  startWeight: number | null;
  repPattern: RepPattern;
  /** Each pattern step, as a percentage of the top weight and in reps. */
  patternWeightStep: number;
  patternRepStep: number;
  targetRpe: number;
  /** Null takes the exercise's default. */
  restSeconds: number | null;
  warmups: boolean;
  lastSetAmrap: boolean;
}
