import { getTableColumns, getTableName, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import type { Writer } from '@/db/store.types';
import { SYNCED_TABLES, type SyncedTable } from '@/db/synced-tables';
import { reviseHistory } from '@/features/progression/history-revision.repository';
import { updateQueue, type Version } from '@/features/sync/queue/queue.store';
import type { Change } from '@/sync-protocol/changes.schema';

const STAMPS = ['id', 'updatedAt', 'changeNumber'];

/** As text, a document is copied into its column without being taken apart. */
const asColumn = (value: unknown) =>
  value && typeof value === 'object' ? JSON.stringify(value) : value;

function byTable<Item extends Version>(items: readonly Item[]) {
  return SYNCED_TABLES.map(table => {
    const name = getTableName(table);
    return [table, items.filter(({ entity }) => entity === name)] as const;
  }).filter(([, own]) => own.length > 0);
}

/** At equal times the server's version wins, since it has settled the tie. Gives the count written. */
async function takeLater(
  writer: Writer,
  table: SyncedTable,
  changes: readonly Change[]
): Promise<number> {
  const fields = Object.keys(getTableColumns(table)).filter(
    field => !STAMPS.includes(field)
  );
  const rows = changes.map(({ id, updatedAt, payload }) => [
    id,
    updatedAt,
    ...fields.map(field =>
      asColumn((payload as Record<string, unknown>)[field])
    )
  ]);
  const names = ['id', 'updatedAt', ...fields].map(
    field => `"${toSnakeCase(field)}"`
  );
  const picks = sql.raw(
    names.map((_, index) => `value ->> '$[${index}]'`).join()
  );
  const held = sql.raw(names.slice(1).join());
  const given = sql.raw(
    names
      .slice(1)
      .map(name => `excluded.${name}`)
      .join()
  );

  await writer.db.run(sql`
    insert into ${table} (id, ${held}, change_number)
    select ${picks}, ${await writer.changeNumber()}
    from json_each(${JSON.stringify(rows)}) where true
    on conflict (id) do update
      set (${held}, change_number) = (${given}, excluded.change_number)
      where excluded.updated_at >= updated_at and (${held}) is not (${given})`);
  const [written] = await writer.db.values<[number]>(sql`select changes()`);
  return written?.[0] ?? 0;
}

/** Writes the server's rows over older ones, under this commit's number so that caches notice. */
export async function mergeRows(
  writer: Writer,
  changes: readonly Change[]
): Promise<void> {
  let written = 0;
  for (const [table, own] of byTable(changes))
    written += await takeLater(writer, table, own);
  if (written === 0) return;

  await reviseHistory(writer);
  const commit = await writer.changeNumber();
  writer.afterCommit(() =>
    updateQueue(writer, ({ pulledCommits }) => ({
      pulledCommits: [...pulledCommits, commit]
    }))
  );
}

/** Gives rows the time that the server keeps them under, unless they were edited since they were sent. */
export async function retimeRows(
  { db }: Writer,
  sent: readonly (Version & { keptAt: number })[]
): Promise<void> {
  for (const [table, own] of byTable(sent)) {
    const times = own.map(({ id, updatedAt, keptAt }) => [
      id,
      updatedAt,
      keptAt
    ]);
    await db.run(sql`
      update ${table} set updated_at = kept.value ->> 2
      from json_each(${JSON.stringify(times)}) kept
      where ${table}.id = kept.value ->> 0 and updated_at = kept.value ->> 1`);
  }
}
