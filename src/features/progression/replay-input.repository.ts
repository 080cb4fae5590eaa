import { and, eq, getTableColumns, isNull, or, sql } from 'drizzle-orm';

import { liftEvents, sessions } from '@/db/schema/history.schema';
import type { Reader } from '@/db/store.types';
import type {
  FinishedSession,
  LiftEvent,
  LoggedSet
} from '@/engine/history.types';
import type { LiftPlan } from '@/engine/prescription.types';

type SetTuple = [
  position: number,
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
type LiftTuple = [
  position: number,
  exerciseId: string,
  plan: LiftPlan | null,
  sets: SetTuple[]
];

const byPosition = (a: LiftTuple | SetTuple, b: LiftTuple | SetTuple) =>
  a[0] - b[0];

function toLoggedSet(tuple: SetTuple): LoggedSet {
  return {
    kind: tuple[1],
    plannedIndex: tuple[2],
    weight: tuple[3],
    unit: tuple[4],
    reps: tuple[5],
    seconds: tuple[6],
    rpe: tuple[7],
    adjustmentUndone: tuple[8] === 1,
    prescribedWeight: tuple[9],
    prescribedReps: tuple[10]
  };
}

/**
 * All finished sessions, or one of them, as the engine reads them. SQLite packs
 * each into one JSON text, since a row per set costs far more to hand over.
 */
export async function loadFinishedSessions(
  { db }: Reader,
  onlyId?: string
): Promise<FinishedSession[]> {
  const rows = await db.values<[string, number, number, string | null]>(sql`
    select s.id, s.started_at, s.day, (
      select group_concat(
        '[' || l.position || ',' || json_quote(l.exercise_id) || ',' || coalesce(l.plan, 'null') || ',' || (
          select json_group_array(json_array(
            e.position, e.kind, e.planned_index, e.weight, e.unit, e.reps, e.seconds, e.rpe,
            e.adjustment_undone, e.prescribed_weight, e.prescribed_reps
          )) from set_entries e where e.lift_id = l.id and not e.deleted
        ) || ']'
      ) from session_lifts l where l.session_id = s.id and not l.deleted
    ) from sessions s
    where ${onlyId ? sql`s.id = ${onlyId} and +s.state` : sql`s.state`} = 'finished' and s.deleted = 0
    order by s.started_at`);

  return rows.map(([id, startedAt, day, packed]) => ({
    id,
    startedAt,
    day,
    lifts: (JSON.parse(`[${packed ?? ''}]`) as LiftTuple[])
      .sort(byPosition)
      .map(([, exerciseId, plan, sets]) => ({
        exerciseId,
        plan,
        sets: sets.sort(byPosition).map(toLoggedSet)
      }))
  }));
}

/** The lifter's choices, less those about a session that has since gone. */
export function loadLiftEvents({ db }: Reader): Promise<LiftEvent[]> {
  return db
    .select(getTableColumns(liftEvents))
    .from(liftEvents)
    .leftJoin(sessions, eq(sessions.id, liftEvents.sessionId))
    .where(
      and(
        eq(liftEvents.deleted, false),
        or(
          isNull(liftEvents.sessionId),
          and(
            eq(sessions.deleted, false),
            sql`${sessions.state} <> 'abandoned'`
          )
        )
      )
    );
}
