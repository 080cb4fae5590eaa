import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import {
  memoryStorage,
  nodeDriver,
  openNodeStore
} from '@tools/node/node-store';

/** What outlives the app: SQLite's files, and MMKV, whose writes are each whole or absent. */
export function newDisk(t, entries = new Map()) {
  const folder = mkdtempSync(join(tmpdir(), 'durability-'));
  t.after(() => rmSync(folder, { recursive: true }));
  return { folder, file: join(folder, 'training.db'), entries, full: false };
}

/** The disk as a kill would leave it now: nothing is rolled back, checkpointed or closed. */
export function copyDisk(t, disk) {
  const copy = newDisk(t, new Map(disk.entries));
  cpSync(disk.folder, copy.folder, {
    recursive: true,
    filter: path => !path.endsWith('-shm')
  });
  return copy;
}

/** Starts the app on a disk. `afterEach` hears of every SQL statement and MMKV write. */
export async function boot(disk, clock, afterEach = _what => {}) {
  const driver = nodeDriver(disk.file);
  const storage = memoryStorage(disk.entries);
  const told =
    run =>
    async (sql, ...params) => {
      const result = await run(sql, ...params);
      afterEach(sql);
      return result;
    };
  const store = await openNodeStore({
    now: () => clock.now,
    driver: { script: told(driver.script), rows: told(driver.rows) },
    storage: {
      ...storage,
      set(key, value) {
        if (disk.full) throw new Error('MMKV is full');
        storage.set(key, value);
        afterEach('MMKV');
      }
    }
  });
  return { store, driver };
}
