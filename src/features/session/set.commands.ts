import { and, asc, eq } from 'drizzle-orm';

import { setEntries, type SetEntry } from '@/db/schema/history.schema';
import type { Store, Writer } from '@/db/store.types';
import { liveLift } from '@/engine/live-sets';
import { beginLiftChange } from '@/features/session/lift-change.repository';
import { checkSetValues } from '@/features/session/set-values.schema';
import { childId } from '@/lib/ids';
import { UserError } from '@/lib/user-error';

type SetValues = Pick<SetEntry, 'weight' | 'unit' | 'reps' | 'seconds'>;

/** A planned set is known by its place. Any other brings an id, made once per row. */
type SetIdentity =
  { plannedIndex: number } | { id: string; kind: SetEntry['kind'] };

export type SetToLog = SetValues & SetIdentity & { liftId: string };

async function findSet(
  { db }: Writer,
  id: string
): Promise<SetEntry | undefined> {
  const [row] = await db.select().from(setEntries).where(eq(setEntries.id, id));
  return row;
}

function loadLoggedSets({ db }: Writer, liftId: string): Promise<SetEntry[]> {
  return db
    .select()
    .from(setEntries)
    .where(and(eq(setEntries.liftId, liftId), eq(setEntries.deleted, false)))
    .orderBy(asc(setEntries.position));
}

/** Gives the set's id once it is on disk. Logging the same set again changes nothing. */
export function logSet(store: Store, set: SetToLog): Promise<string> {
  const { liftId, weight, unit, reps, seconds } = set;
  const identity =
    'id' in set
      ? { id: set.id, kind: set.kind, plannedIndex: null }
      : {
          id: childId(liftId, 'set', set.plannedIndex),
          kind: 'working' as const,
          plannedIndex: set.plannedIndex
        };

  return store.write(async writer => {
    checkSetValues(set);
    const logged = await loadLoggedSets(writer, liftId);
    if (logged.some(({ id }) => id === identity.id)) return identity.id;

    const { plan, explanation } = await beginLiftChange(writer, liftId);
    const asked =
      plan && explanation && identity.plannedIndex !== null
        ? liveLift({ plan, explanation }, logged).sets[identity.plannedIndex]
        : undefined;
    await writer.put(setEntries, {
      ...identity,
      liftId,
      position: (logged.at(-1)?.position ?? -1) + 1,
      prescribedWeight: asked?.weight ?? null,
      prescribedReps: asked?.reps ?? null,
      weight,
      unit,
      reps,
      seconds,
      rpe: null,
      adjustmentUndone: false
    });
    return identity.id;
  });
}

export type SetChanges = Partial<
  SetValues & Pick<SetEntry, 'rpe' | 'adjustmentUndone' | 'deleted' | 'notes'>
>;

/** Edits a logged set. `{ deleted: true }` removes it, and `{ deleted: false }` undoes that. */
export function changeSet(
  store: Store,
  setId: string,
  changes: SetChanges
): Promise<void> {
  return store.write(async writer => {
    const set = await findSet(writer, setId);
    if (!set) throw new UserError('That set is no longer in the session.');
    checkSetValues({ ...set, ...changes });
    await beginLiftChange(writer, set.liftId);
    await writer.patch(setEntries, setId, changes);
  });
}

export function rateSet(
  store: Store,
  setId: string,
  rpe: number | null
): Promise<void> {
  return changeSet(store, setId, { rpe, adjustmentUndone: false });
}

/** Takes back the live change that this set's rating made. The rating stays. */
export function undoAdjustment(store: Store, setId: string): Promise<void> {
  return changeSet(store, setId, { adjustmentUndone: true });
}
