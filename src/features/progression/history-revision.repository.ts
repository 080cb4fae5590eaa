import { builtOnce } from '@/db/built-once';
import { historyRevision } from '@/db/schema/bookkeeping.schema';
import type { Reader, Writer } from '@/db/store.types';
import { randomId } from '@/lib/random-id';

const revisionRow = builtOnce(db =>
  db.select().from(historyRevision).prepare()
);

export async function loadRevision(reader: Reader): Promise<string> {
  const [row] = await revisionRow(reader).all();
  return row?.token ?? 'empty';
}

/** Any change to finished history calls this, which makes every cache of it stale. */
export async function reviseHistory({ db }: Writer): Promise<string> {
  const token = randomId();
  await db
    .insert(historyRevision)
    .values({ id: 1, token })
    .onConflictDoUpdate({ target: historyRevision.id, set: { token } });
  return token;
}
