import {
  and,
  eq,
  getTableColumns,
  isNull,
  or,
  sql,
  type SQL
} from 'drizzle-orm';

import { liftEvents, sessions } from '@/db/schema/history.schema';
import type { Reader } from '@/db/store.types';
import type { FinishedSession, LiftEvent } from '@/engine/history.types';
import {
  toFinishedSession,
  type LiftTuple,
  type SessionTuple
} from '@/features/progression/history-pack';

/**
 * The finished sessions `s` that match, oldest first. SQLite joins each into
 * one JSON text, since a row per set costs far more to hand over.
 */
export async function loadSessionTuples(
  { db }: Reader,
  matching: SQL
): Promise<SessionTuple[]> {
  const rows = await db.values<[string, number, number, string | null]>(sql`
    select s.id, s.started_at, s.day, (
      select group_concat(
        '[' || json_quote(l.exercise_id) || ',' || coalesce(l.plan, 'null') || ',' || (
          select json_group_array(json_array(
            e.kind, e.planned_index, e.weight, e.unit, e.reps, e.seconds, e.rpe,
            e.adjustment_undone, e.prescribed_weight, e.prescribed_reps
          ) order by e.position, e.id) from set_entries e where e.lift_id = l.id and not e.deleted
        ) || ']' order by l.position, l.id
      ) from session_lifts l where l.session_id = s.id and not l.deleted
    ) from sessions s
    where ${matching} and +s.state = 'finished' and not s.deleted
    order by s.started_at, s.id`);

  return rows.map(([id, startedAt, day, lifts]) => [
    id,
    startedAt,
    day,
    JSON.parse(`[${lifts ?? ''}]`) as LiftTuple[]
  ]);
}

export async function loadFinishedSession(
  reader: Reader,
  id: string
): Promise<FinishedSession> {
  const [tuple] = await loadSessionTuples(reader, sql`s.id = ${id}`);
  if (!tuple) throw new Error('The session is not finished.');
  return toFinishedSession(tuple);
}

/** The lifter's choices, less those about a session that has since gone. */
export function loadLiftEvents({
  db
}: Reader): Promise<(LiftEvent & { sessionId: string | null })[]> {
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
