import type { SqlDriver } from '@/db/store.types';
import { inTransaction } from '@/db/transaction';

/** Brings the database up to date, or leaves it exactly as it was. */
export async function migrate(
  driver: SqlDriver,
  migrations: readonly string[]
): Promise<void> {
  const [row] = await driver.rows('PRAGMA user_version', []);
  const version = Number(row?.[0]);
  if (version > migrations.length) {
    throw new Error(
      'Your history was saved by a newer version of the app. Update the app to open it.'
    );
  }
  if (version === migrations.length) return;

  await inTransaction(driver, async () => {
    for (const migration of migrations.slice(version)) {
      await driver.script(migration);
    }
    await driver.script(`PRAGMA user_version = ${migrations.length}`);
  });
}
