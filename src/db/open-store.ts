import { getTableName } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/sqlite-proxy';

import { eraseTables, overwriteRemovedValues } from '@/db/erase';
import { migrate } from '@/db/migrate';
import { historyRevision } from '@/db/schema/bookkeeping.schema';
import type {
  KeyValueStorage,
  Reader,
  SqlDriver,
  Store,
  Topics,
  Values
} from '@/db/store.types';
import { SYNCED_TABLES } from '@/db/synced-tables';
import { inTransaction } from '@/db/transaction';
import { createValues } from '@/db/values';
import { createWriter } from '@/db/writer';
import { createTurnQueue } from '@/lib/turn-queue';

const TABLE_NAMES = [...SYNCED_TABLES, historyRevision].map(getTableName);
const WRITING_STATEMENT = /^\s*(insert|update|delete)/i;

interface StoreParts {
  driver: SqlDriver;
  migrations: readonly string[];
  storage: KeyValueStorage;
  healthStorage: KeyValueStorage;
  now: () => number;
}

/** The one connection. Reads and writes take turns, so none sees half a transaction. */
export async function openStore({
  driver,
  migrations,
  storage,
  healthStorage,
  now
}: StoreParts): Promise<Store> {
  // A set must be on disk before its tick shows.
  await driver.script('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  // Keys are random, so a large import outgrows the default 2 MB and rewrites pages many times.
  await driver.script('PRAGMA cache_size = -32000');
  // A statement of many rows keeps a journal of its own, which needn't touch the disk.
  await driver.script('PRAGMA temp_store = MEMORY');
  await migrate(driver, migrations);

  const listeners = new Set<(changed: Topics) => void>();
  const announce = (changed: Topics) =>
    listeners.forEach(listener => listener(changed));
  const values = createValues(storage, key => announce(new Set([key])));
  const health = createValues(healthStorage, key => announce(new Set([key])));

  let topicsRead: Set<string> | undefined;
  let tablesWritten = new Set<string>();

  const db = drizzle(
    async (sql, params, method) => {
      const topics = WRITING_STATEMENT.test(sql) ? tablesWritten : topicsRead;
      for (const name of TABLE_NAMES) {
        if (sql.includes(name)) topics?.add(name);
      }
      const rows = await driver.rows(sql, params);
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    // The proxy driver reads `casing` only from its third argument.
    undefined,
    { casing: 'snake_case' }
  );

  const watched = (source: Values): Values => ({
    ...source,
    // A change that SQLite has saved must not be reported as failed for want of room here.
    set: source.keep,
    get(key) {
      topicsRead?.add(key);
      return source.get(key);
    }
  });
  const reader: Reader = {
    db,
    now,
    values: watched(values),
    health: watched(health)
  };

  const inTurn = createTurnQueue();
  function takeTurn<T>(
    work: () => Promise<T>,
    topics?: Set<string>
  ): Promise<T> {
    return inTurn(() => {
      topicsRead = topics;
      tablesWritten = new Set();
      return work();
    });
  }

  return {
    values,
    health,
    now,
    read: (work, topics) => takeTurn(() => work(reader), topics),
    write: work =>
      takeTurn(async () => {
        const effects: (() => void)[] = [];
        const result = await inTransaction(driver, () =>
          work(createWriter(reader, effects))
        );
        values.saveKept();
        try {
          effects.forEach(effect => effect());
        } finally {
          if (tablesWritten.size > 0) announce(tablesWritten);
        }
        return result;
      }),
    erase: keptKeys =>
      takeTurn(async () => {
        await eraseTables(driver);
        values
          .keys()
          .filter(key => !keptKeys.includes(key))
          .forEach(values.remove);
        health.keys().forEach(health.remove);
        [storage, healthStorage].forEach(overwriteRemovedValues);
        announce(new Set(TABLE_NAMES));
      }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    }
  };
}
