import type { FinishedSession, LoggedSet } from '@/engine/history.types';
import type { LiftPlan } from '@/engine/prescription.types';

/** Raise it when the layout below changes, so that old packs are made again. */
export const PACK_FORMAT = 2;

export type SetTuple = [
  kind: LoggedSet['kind'],
  plannedIndex: number | null,
  weight: number,
  unit: LoggedSet['unit'],
  reps: number,
  seconds: number | null,
  rpe: number | null,
  adjustmentUndone: 0 | 1,
  prescribedWeight: number | null,
  prescribedReps: number | null
];
export type LiftTuple = [
  exerciseId: string,
  plan: LiftPlan | null,
  sets: SetTuple[]
];
export type SessionTuple = [
  id: string,
  startedAt: number,
  day: number,
  lifts: LiftTuple[]
];

type PlanSetup = Omit<LiftPlan, 'sets' | 'base' | 'aim'>;
type PackedPlan = [setup: number, targets: number, base: number, aim: number];
type PackedLift = [exercise: number, plan: number | null, sets: number[]];
type PackLayout = [
  exerciseIds: string[],
  setups: PlanSetup[],
  targets: LiftPlan['sets'][],
  plans: PackedPlan[],
  sets: SetTuple[],
  sessions: [id: string, startedAt: number, day: number, lifts: PackedLift[]][]
];

function createPool<T>() {
  const places = new Map<string, number>();
  const values: T[] = [];
  function placeOf(value: T, key = JSON.stringify(value)): number {
    let place = places.get(key);
    if (place === undefined) places.set(key, (place = values.push(value) - 1));
    return place;
  }
  return { values, placeOf };
}

/** Training repeats itself, so each distinct plan and set is written once. */
export function packSessions(sessions: readonly SessionTuple[]): string {
  const exerciseIds = createPool<string>();
  const setups = createPool<PlanSetup>();
  const targets = createPool<LiftPlan['sets']>();
  const plans = createPool<PackedPlan>();
  const sets = createPool<SetTuple>();

  function packPlan({ sets: planned, base, aim, ...setup }: LiftPlan): number {
    return plans.placeOf([
      setups.placeOf(setup),
      targets.placeOf(planned),
      base,
      aim
    ]);
  }
  function packLift([exerciseId, plan, logged]: LiftTuple): PackedLift {
    return [
      exerciseIds.placeOf(exerciseId),
      plan && packPlan(plan),
      // Two equal sets of one lift must be two objects: the engine tells sets apart by identity.
      logged.map((set, index) => sets.placeOf(set, `${index} ${set.join()}`))
    ];
  }

  const pack: PackLayout = [
    exerciseIds.values,
    setups.values,
    targets.values,
    plans.values,
    sets.values,
    sessions.map(([id, startedAt, day, lifts]) => [
      id,
      startedAt,
      day,
      lifts.map(packLift)
    ])
  ];
  return JSON.stringify(pack);
}

function toLoggedSet(tuple: SetTuple): LoggedSet {
  return {
    kind: tuple[0],
    plannedIndex: tuple[1],
    weight: tuple[2],
    unit: tuple[3],
    reps: tuple[4],
    seconds: tuple[5],
    rpe: tuple[6],
    adjustmentUndone: tuple[7] === 1,
    prescribedWeight: tuple[8],
    prescribedReps: tuple[9]
  };
}

export function toFinishedSession([
  id,
  startedAt,
  day,
  lifts
]: SessionTuple): FinishedSession {
  return {
    id,
    startedAt,
    day,
    lifts: lifts.map(([exerciseId, plan, sets]) => ({
      exerciseId,
      plan,
      sets: sets.map(toLoggedSet)
    }))
  };
}

/** Sessions share their equal plans and sets, which the engine never changes. */
export function unpackSessions(packed: string): FinishedSession[] {
  const [exerciseIds, setups, targets, packedPlans, tuples, sessions] =
    JSON.parse(packed) as PackLayout;
  const plans = packedPlans.map(([setup, planned, base, aim]): LiftPlan => ({
    sets: targets[planned]!,
    base,
    aim,
    ...setups[setup]!
  }));
  const sets = tuples.map(toLoggedSet);
  const setAt = (place: number) => sets[place]!;

  return sessions.map(([id, startedAt, day, lifts]) => ({
    id,
    startedAt,
    day,
    lifts: lifts.map(([exercise, plan, places]) => ({
      exerciseId: exerciseIds[exercise]!,
      plan: plan === null ? null : plans[plan]!,
      sets: places.map(setAt)
    }))
  }));
}
