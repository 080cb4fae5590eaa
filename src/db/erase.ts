import type { KeyValueStorage, SqlDriver } from '@/db/store.types';
import { inTransaction } from '@/db/transaction';

const FILLER_KEY = 'filler';
// More than a trimmed MMKV file, which is one memory page of at most 16 KB.
const FILLER_BYTES = 65_536;

/** Empties every table, and leaves no trace of a row in the database's file or its log. */
export async function eraseTables(driver: SqlDriver): Promise<void> {
  const tables = await driver.rows(
    "select name from sqlite_master where type = 'table' and name not like 'sqlite%'",
    []
  );
  await inTransaction(driver, async () => {
    for (const [name] of tables)
      await driver.script(`delete from "${String(name)}"`);
  });
  await driver.script('VACUUM');
  await driver.script('PRAGMA wal_checkpoint(TRUNCATE)');
}

/** MMKV only appends, and neither trimming nor clearing zeroes its first page, so that is written over. */
export function overwriteRemovedValues(storage: KeyValueStorage): void {
  storage.trim?.();
  storage.set(FILLER_KEY, '0'.repeat(FILLER_BYTES));
  storage.remove(FILLER_KEY);
  storage.trim?.();
}
