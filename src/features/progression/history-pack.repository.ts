import { inArray, notInArray, sql } from 'drizzle-orm';

import { loadLatestCommit } from '@/db/latest-commit';
import { historyPacks } from '@/db/schema/bookkeeping.schema';
import type { Reader, Writer } from '@/db/store.types';
import type { FinishedSession } from '@/engine/history.types';
import {
  PACK_FORMAT,
  packSessions,
  unpackSessions
} from '@/features/progression/history-pack';
import { loadSessionTuples } from '@/features/progression/replay-input.repository';
import { DAY_MS } from '@/lib/durations';

const PERIOD_MS = 256 * DAY_MS;
const periodOfSession = sql.raw(`cast(s.started_at / ${PERIOD_MS} as integer)`);

/** Only a pack that was just made carries its text. */
export interface Pack {
  period: number;
  stamp: string;
  changeNumber: number;
  packed?: string;
}

export const endOf = ({ period }: Pack): number => (period + 1) * PERIOD_MS;

/** With the disk full, history must still be readable. A transaction must fail whole. */
export function saveIfThereIsRoom(
  reader: Reader,
  saving: Promise<unknown>
): Promise<unknown> {
  return 'changeNumber' in reader ? saving : saving.catch(() => undefined);
}

/** A transaction that is still open may change more rows under its own number. */
async function lastWholeCommit(source: Reader | Writer): Promise<number> {
  if ('changeNumber' in source) return (await source.changeNumber()) - 1;
  return loadLatestCommit(source);
}

async function loadChangedPeriods(
  { db }: Reader,
  packs: readonly Pack[]
): Promise<number[]> {
  if (packs.length === 0) return [];
  const since = Math.max(...packs.map(pack => pack.changeNumber));
  const rows = await db.values<[number]>(sql`
    select distinct ${periodOfSession} from (
      select id from sessions where change_number > ${since}
      union all select session_id from session_lifts where change_number > ${since}
      union all select l.session_id from set_entries e
        cross join session_lifts l on l.id = e.lift_id where e.change_number > ${since}
    ) changed cross join sessions s on s.id = changed.id
    where +s.state = 'finished'`);
  return rows.flat();
}

/** Old packs go first, so that whatever is left after a crash is right. */
async function replacePacks(
  { db }: Reader,
  kept: readonly Pack[],
  fresh: Required<Pack>[]
): Promise<void> {
  await db.delete(historyPacks).where(
    notInArray(
      historyPacks.period,
      kept.map(pack => pack.period)
    )
  );
  await db.insert(historyPacks).values(fresh);
}

/**
 * The packs of all finished sessions, oldest first. Rows are several times too slow
 * to read in bulk, so each period is kept packed, and packed again once a row of it changes.
 */
export async function loadPacks(reader: Reader): Promise<Pack[]> {
  const counts = await reader.db.values<[number, number]>(sql`
    select ${periodOfSession}, count(*) from sessions s
    where s.state = 'finished' and s.deleted = 0 group by 1 order by 1`);
  const saved = await reader.db
    .select({
      period: historyPacks.period,
      stamp: historyPacks.stamp,
      changeNumber: historyPacks.changeNumber
    })
    .from(historyPacks);
  const changed = await loadChangedPeriods(reader, saved);
  const changeNumber = await lastWholeCommit(reader);

  const kept: Pack[] = [];
  const fresh: Required<Pack>[] = [];
  for (const [period, count] of counts) {
    const stamp = `${PACK_FORMAT}:${count}`;
    const old = saved.find(pack => pack.period === period);
    if (old?.stamp === stamp && !changed.includes(period)) {
      kept.push(old);
      continue;
    }
    const sessions = await loadSessionTuples(
      reader,
      sql`${periodOfSession} = ${period}`
    );
    fresh.push({ period, stamp, changeNumber, packed: packSessions(sessions) });
  }

  if (fresh.length > 0)
    await saveIfThereIsRoom(reader, replacePacks(reader, kept, fresh));
  return [...kept, ...fresh].sort((a, b) => a.period - b.period);
}

export async function loadPackedSessions(
  { db }: Reader,
  packs: readonly Pack[]
): Promise<FinishedSession[]> {
  const onDisk = packs.filter(pack => !pack.packed).map(pack => pack.period);
  const texts = new Map(
    await db.values<[number, string]>(sql`
      select period, packed from ${historyPacks} where ${inArray(historyPacks.period, onDisk)}`)
  );
  return packs.flatMap(pack =>
    unpackSessions(pack.packed ?? texts.get(pack.period)!)
  );
}
