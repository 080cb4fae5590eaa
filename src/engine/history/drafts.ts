// Judging mutates a private draft of the state, which keeps a replay quick.
// These make the drafts, so that no caller's state is ever changed.
import type { Unit } from '@/engine/lift.types';
import type {
  Cause,
  CauseKind,
  LiftState,
  SchemeState,
  TrainingState
} from '@/engine/training-state';
import { convertWeight } from '@/engine/units';

export function plainCause(kind: CauseKind, from: number, reps = 0): Cause {
  return { kind, from, lifted: from, reps, increment: 0 };
}

export function liftIn(draft: TrainingState, exerciseId: string): LiftState {
  return (draft.lifts[exerciseId] ??= {
    loading: 'loaded',
    sessions: 0,
    lastSessionId: null,
    lastSets: [],
    lastDay: 0,
    schemes: {},
    latestSlot: null,
    latestWork: null,
    repeatedEpleys: [],
    loneEpleys: [],
    bestSets: [],
    bestEpleySet: null
  });
}

export function newScheme(
  unit: Unit,
  weight: number,
  reps: number
): SchemeState {
  return {
    unit,
    weight,
    reps,
    repGoal: null,
    strikes: 0,
    loweredSessions: 0,
    dupDay: 0,
    rotationHits: 0,
    rotationStruck: false,
    rotationEpley: 0,
    anchor: null,
    ramp: null,
    breaks: 0,
    asOf: -1,
    gymId: null,
    previousReps: reps,
    buildUp: null,
    cause: plainCause('start', weight),
    lastSets: [],
    lastDay: 0,
    lastByDupDay: {}
  };
}

/** The same scheme with its figures in `unit`: itself, if they already are. */
export function schemeInUnit(scheme: SchemeState, unit: Unit): SchemeState {
  if (scheme.unit === unit) return scheme;
  const convert = (weight: number) => convertWeight(weight, scheme.unit, unit);
  const { cause, anchor } = scheme;
  return {
    ...scheme,
    unit,
    weight: convert(scheme.weight),
    rotationEpley: convert(scheme.rotationEpley),
    anchor: anchor === null ? null : convert(anchor),
    cause: {
      ...cause,
      from: convert(cause.from),
      lifted: convert(cause.lifted),
      increment: convert(cause.increment)
    }
  };
}

function copyLift(lift: LiftState): LiftState {
  const schemes: LiftState['schemes'] = {};
  for (const [key, scheme] of Object.entries(lift.schemes)) {
    schemes[key] = { ...scheme };
  }
  return {
    ...lift,
    schemes,
    repeatedEpleys: [...lift.repeatedEpleys],
    loneEpleys: [...lift.loneEpleys]
  };
}

/** A state in which the named lifts may be mutated. */
export function draftOf(
  state: TrainingState,
  exerciseIds: readonly string[]
): TrainingState {
  const lifts = { ...state.lifts };
  for (const id of exerciseIds) {
    const lift = state.lifts[id];
    if (lift) lifts[id] = copyLift(lift);
  }
  return { ...state, lifts };
}
