import { changeCounter } from '@/db/schema/bookkeeping.schema';
import type { Reader } from '@/db/store.types';

/** The change number of the latest commit, or zero before the first. */
export async function loadLatestCommit({ db }: Reader): Promise<number> {
  const [counter] = await db.select().from(changeCounter);
  return counter?.value ?? 0;
}
