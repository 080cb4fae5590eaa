import { and, asc, eq, max, ne } from 'drizzle-orm';

import { sessions } from '@/db/schema/history.schema';
import { sorenessCheckins } from '@/db/schema/tracking.schema';
import type { Reader } from '@/db/store.types';
import { storedValue } from '@/db/values';
import type { PerMuscle } from '@/engine/recovery/fatigue';
import { learnHalfLives } from '@/engine/recovery/soreness';
import { ENGINE_VERSION } from '@/engine/training-state';
import { loadRevision } from '@/features/progression/history-revision.repository';

const cache = storedValue<{ stamp: string; hours: PerMuscle<number> } | null>(
  'half-lives',
  null
);

async function loadStamp(reader: Reader): Promise<string> {
  const [latest] = await reader.db
    .select({ change: max(sorenessCheckins.changeNumber) })
    .from(sorenessCheckins);
  return [ENGINE_VERSION, await loadRevision(reader), latest?.change].join(':');
}

/** A confirmed guess teaches nothing, so only the corrections are read. */
function loadCorrections({ db }: Reader) {
  const { muscle, guess, answer } = sorenessCheckins;
  return db
    .select({ muscle, guess, answer })
    .from(sorenessCheckins)
    .crossJoin(sessions)
    .where(
      and(
        ne(answer, guess),
        eq(sorenessCheckins.deleted, false),
        eq(sessions.id, sorenessCheckins.sessionId),
        eq(sessions.deleted, false)
      )
    )
    .orderBy(asc(sessions.startedAt), asc(sessions.id));
}

/** Each muscle's half-life in hours: from the cache, or replayed if that is stale. */
export async function loadHalfLives(
  reader: Reader
): Promise<PerMuscle<number>> {
  const stamp = await loadStamp(reader);
  const cached = cache.read(reader);
  if (cached?.stamp === stamp) return cached.hours;

  const hours = learnHalfLives(await loadCorrections(reader));
  cache.write(reader, { stamp, hours });
  return hours;
}
