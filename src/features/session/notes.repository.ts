import { and, eq } from 'drizzle-orm';

import { sessions } from '@/db/schema/history.schema';
import { exerciseNotes } from '@/db/schema/planning.schema';
import type { Reader, Store } from '@/db/store.types';
import { UserError } from '@/lib/user-error';

export const MAX_SESSION_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 2000;

export async function loadExerciseNote(
  { db }: Reader,
  exerciseId: string
): Promise<string> {
  const [row] = await db
    .select()
    .from(exerciseNotes)
    .where(
      and(eq(exerciseNotes.id, exerciseId), eq(exerciseNotes.deleted, false))
    );
  return row?.text ?? '';
}

/** The note shows with this exercise in every session. */
export function saveExerciseNote(
  store: Store,
  exerciseId: string,
  text: string
): Promise<void> {
  return store.write(writer =>
    writer.put(exerciseNotes, { id: exerciseId, text: text.trim() })
  );
}

export function describeSession(
  store: Store,
  sessionId: string,
  { name, notes }: { name: string; notes: string }
): Promise<void> {
  return store.write(async writer => {
    if (!name.trim()) throw new UserError('Give the session a name.');
    await writer.patch(sessions, sessionId, {
      name: name.trim(),
      notes: notes.trim()
    });
  });
}
