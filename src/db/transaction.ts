import type { SqlDriver } from '@/db/store.types';

export async function inTransaction<T>(
  driver: SqlDriver,
  work: () => Promise<T>
): Promise<T> {
  await driver.script('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await driver.script('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself when the disk is full, and then refuses this.
    await driver.script('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
