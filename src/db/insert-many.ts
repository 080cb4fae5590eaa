import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { NewRow, Writer } from '@/db/store.types';
import type { SyncedTable } from '@/db/synced-tables';

const ROWS_PER_STATEMENT = 5000;

type Row = Record<string, unknown>;

/** A field that is the same on every row of the batch crosses only once. */
function selectBatch(batch: readonly Row[], fields: readonly string[]) {
  const [first = {}] = batch;
  const varying = fields.filter(field =>
    batch.some(row => row[field] !== first[field])
  );
  const picks = fields.map(field =>
    varying.includes(field)
      ? sql.raw(`value ->> '$[${varying.indexOf(field)}]'`)
      : sql`${JSON.stringify(first[field] ?? null)} ->> '$'`
  );
  const values = batch.map(row => varying.map(field => row[field]));
  return sql`${sql.join(picks, sql`, `)} from json_each(${JSON.stringify(values)})`;
}

/**
 * Writes many rows as `put` would, several times faster: each batch crosses to
 * SQLite as one JSON text. Every row must have the fields of the first.
 */
export async function insertMany<Table extends SyncedTable>(
  writer: Writer,
  table: Table,
  rows: readonly NewRow<Table>[]
): Promise<void> {
  const [first] = rows;
  if (!first) return;

  const columns: Record<string, SQLiteColumn> = getTableColumns(table);
  const fields = Object.keys(first).filter(
    field => field in columns && field !== 'deleted'
  );
  const names = fields.map(field => `"${toSnakeCase(field)}"`);
  const overwrites = names.map(name => `${name} = excluded.${name}`);
  const changeNumber = await writer.changeNumber();

  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    await writer.db.run(sql`
      insert into ${table} (updated_at, change_number, ${sql.raw(names.join())})
      select ${writer.now()}, ${changeNumber}, ${selectBatch(batch, fields)} where true
      on conflict (id) do update set ${sql.raw(overwrites.join())}, deleted = 0,
        change_number = excluded.change_number,
        updated_at = max(excluded.updated_at, updated_at + 1)`);
  }
}
