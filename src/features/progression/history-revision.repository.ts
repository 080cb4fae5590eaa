import { historyRevision } from '@/db/schema/bookkeeping.schema';
import type { Reader, Writer } from '@/db/store.types';
import { randomId } from '@/lib/random-id';

export async function loadRevision({ db }: Reader): Promise<string> {
  const [row] = await db.select().from(historyRevision);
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
