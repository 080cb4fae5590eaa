import type { Loading, SlotSettings, Unit } from '@/engine/lift.types';
import type { DupDay, RampPercent } from '@/engine/prescription.types';

/** Raise it when the state's shape or any rule changes, so that caches are replayed. */
export const ENGINE_VERSION = 3;

export type CauseKind =
  | 'start'
  | 'suggested'
  | 'equivalent'
  | 'imported'
  | 'imported-hit'
  | 'seeded-by-sets'
  | 'seeded-by-top-set'
  | 'set-by-hand'
  | 'kept'
  | 'accepted-deload'
  | 'building-reps'
  | 'hit'
  | 'no-increment'
  | 'top-of-rack'
  | 'strike'
  | 'deload'
  | 'lightest'
  | 'lowered'
  | 'skipped-sets'
  | 'overreached'
  | 'eased'
  | 'range-topped'
  | 'weakest-plus-one'
  | 'chosen-weight'
  | 'mid-rotation'
  | 'rotation-clean'
  | 'rotation-held'
  | 'rotation-deload'
  | 'rep-added'
  | 'reps-topped'
  | 'ramp-step'
  | 'ramp-done';

/** Why a target is what it is: the figures, which are put into words only on demand. */
export interface Cause {
  kind: CauseKind;
  /** The figure that the rule started from. */
  from: number;
  lifted: number;
  /** The reps that the rule read, usually the weakest set's. */
  reps: number;
  increment: number;
}

export interface PerformedSet {
  weight: number;
  unit: Unit;
  /** Seconds for a timed lift. */
  reps: number;
  rpe: number | null;
}

type LastTime = Pick<SchemeState, 'lastSets' | 'lastDay'>;

/** One exercise under one model and rep range. */
export interface SchemeState {
  /** The unit of every weight here but the last sets'. */
  unit: Unit;
  /** The next top weight, unrounded. For DUP, the working e1RM. */
  weight: number;
  reps: number;
  repGoal: number | null;
  /** For DUP, rotations in a row with a strike. */
  strikes: number;
  /** Sessions in a row that held because a hard rating lowered them. */
  loweredSessions: number;
  dupDay: DupDay;
  rotationHits: number;
  rotationStruck: boolean;
  rotationEpley: number;
  /** What a ramp climbs back to. Null until the lift has been done. */
  anchor: number | null;
  ramp: RampPercent | null;
  /** How many of the lifter's breaks this scheme has answered. */
  breaks: number;
  /** The lift's session count when this was last written. */
  asOf: number;
  /** Where the plan was made. */
  gymId: string | null;
  /** What "One-off, keep…" and "Build reps first" would restore. */
  previousReps: number;
  buildUp: { reps: number; goal: number } | null;
  cause: Cause;
  lastSets: readonly PerformedSet[];
  /** The day of `lastSets`. */
  lastDay: number;
  /** The same for each DUP day that has been done. */
  lastByDupDay: Partial<Record<DupDay, LastTime>>;
}

/** The heaviest sets of a lift's latest full-effort session. */
export interface LatestWork {
  weight: number;
  unit: Unit;
  bestReps: number;
  weakestReps: number;
  /** Null for imported work. */
  gymId: string | null;
  breaks: number;
  asOf: number;
}

export interface RecordSet {
  weight: number;
  unit: Unit;
  /** Seconds for a timed lift. */
  reps: number;
  day: number;
  /** For comparing: the weight in kg, negative for assistance. */
  load: number;
}

export interface DatedEpley {
  day: number;
  kg: number;
}

export interface LiftState {
  loading: Loading;
  /** Sessions with at least one working set. */
  sessions: number;
  lastSessionId: string | null;
  lastSets: readonly PerformedSet[];
  lastDay: number;
  schemes: Record<string, SchemeState>;
  latestSlot: SlotSettings | null;
  latestWork: LatestWork | null;
  /** The last 8 weeks' estimates that no later one matches, best first. */
  repeatedEpleys: DatedEpley[];
  loneEpleys: DatedEpley[];
  /** Every set that no other matches in both weight and reps, heaviest first. */
  bestSets: readonly RecordSet[];
  /** `epley` is in kg. */
  bestEpleySet: (RecordSet & { epley: number }) | null;
}

/** Plain JSON, whose size follows the number of lifts and not of sessions. */
export interface TrainingState {
  lastSession: { day: number; startedAt: number } | null;
  /** Gaps of 10 days or more between finished sessions. */
  breaks: number;
  lifts: Record<string, LiftState>;
}

export function emptyTrainingState(): TrainingState {
  return { lastSession: null, breaks: 0, lifts: {} };
}
