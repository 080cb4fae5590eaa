import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { NewRow, Writer } from '@/db/store.types';
import type { SyncedTable } from '@/db/synced-tables';

const ROWS_PER_STATEMENT = 5000;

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
  const picks = fields.map((_, index) => `value ->> ${index}`);
  const overwrites = names.map(name => `${name} = excluded.${name}`);
  const changeNumber = await writer.changeNumber();

  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows
      .slice(start, start + ROWS_PER_STATEMENT)
      .map((row: Record<string, unknown>) => fields.map(field => row[field]));
    await writer.db.run(sql`
      insert into ${table} (${sql.raw(names.join())}, updated_at, change_number)
      select ${sql.raw(picks.join())}, ${writer.now()}, ${changeNumber}
      from json_each(${JSON.stringify(batch)}) where true
      on conflict (id) do update set ${sql.raw(overwrites.join())}, deleted = 0,
        change_number = excluded.change_number,
        updated_at = max(excluded.updated_at, updated_at + 1)`);
  }
}
