import { and, eq, ne, sql } from 'drizzle-orm';

import { customExercises, exerciseNotes } from '@/db/schema/planning.schema';
import type { Reader } from '@/db/store.types';

export type SessionRecord = [
  id: string,
  name: string,
  notes: string,
  startedAt: number,
  endedAt: number | null,
  day: number,
  easing: string | null,
  gymId: string | null,
  programId: string | null,
  programDayId: string | null
];

export type LiftRecord = [
  id: string,
  exerciseId: string,
  notes: string,
  slotId: string | null,
  supersetWithNext: 0 | 1,
  skipped: 0 | 1,
  skippedSets: number[] | null,
  sets: SetRecord[]
];

/** Cells that hold no free text come already joined, in the export's order. */
type SetRecord = [
  position: number,
  values: string,
  notes: string,
  bookkeeping: string
];

export interface ExportedSession {
  session: SessionRecord;
  /** Each with the JSON of its plan, slot and explanation, or '' for none. */
  lifts: { lift: LiftRecord; prescription: string }[];
}

// JSON holds no raw line break, so one safely parts the texts of a session.
const LINE = sql.raw('char(10)');

/**
 * Finished sessions with these ids, oldest first. SQLite joins each into one
 * text, since a row per set costs far more to hand over.
 */
export async function loadExportedSessions(
  { db }: Reader,
  ids: readonly string[]
): Promise<ExportedSession[]> {
  const rows = await db.values<[string, string | null]>(sql`
    select json_array(s.id, s.name, s.notes, s.started_at, s.ended_at, s.day,
      s.easing, s.gym_id, s.program_id, s.program_day_id
    ), (
      select group_concat(json_array(
        l.id, l.exercise_id, l.notes, l.slot_id, l.superset_with_next, l.skipped,
        json(l.skipped_sets), (
          select json_group_array(json_array(
            e.position,
            printf('%s,%.15g,%s,%d,%s,%s,%s,%s', e.kind, e.weight, e.unit, e.reps, e.seconds,
              e.rpe, e.prescribed_weight, e.prescribed_reps),
            e.notes,
            printf('%s,%s,%s', e.planned_index + 1, iif(e.adjustment_undone, 'yes', ''), e.id)
          )) from set_entries e where e.lift_id = l.id and not e.deleted
        )) || ${LINE} || iif(l.plan is null, '', printf('"plan":%s,"slot":%s,"explanation":%s',
          l.plan, coalesce(l.slot, 'null'), coalesce(l.explanation, 'null'))),
        ${LINE} order by l.position, l.id
      ) from session_lifts l where l.session_id = s.id and not l.deleted
    ) from json_each(${JSON.stringify(ids)}) wanted
    cross join sessions s on s.id = wanted.value`);

  return rows.map(([session, joined]) => {
    const lines = joined?.split('\n') ?? [];
    const lifts: ExportedSession['lifts'] = [];
    for (let index = 0; index < lines.length; index += 2) {
      lifts.push({
        lift: JSON.parse(lines[index]!) as LiftRecord,
        prescription: lines[index + 1]!
      });
    }
    return { session: JSON.parse(session) as SessionRecord, lifts };
  });
}

export async function loadFinishedIds({ db }: Reader): Promise<string[]> {
  const [row] = await db.values<[string]>(sql`
    select json_group_array(id order by started_at, id) from sessions
    where state = 'finished' and deleted = 0`);
  return JSON.parse(row?.[0] ?? '[]') as string[];
}

export function loadCustomExerciseRows({ db }: Reader) {
  return db
    .select()
    .from(customExercises)
    .where(eq(customExercises.deleted, false));
}

export function loadExerciseNotes({ db }: Reader) {
  return db
    .select()
    .from(exerciseNotes)
    .where(and(eq(exerciseNotes.deleted, false), ne(exerciseNotes.text, '')));
}
