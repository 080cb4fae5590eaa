import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';

import { BROWSER_PAGES } from '@/db/browser-pages';
import { claimDatabase } from '@/db/claim-database';
import { openHealthStorage } from '@/db/health-storage';
import bundled from '@/db/migrations/migrations';
import { openStore } from '@/db/open-store';
import { preparedDriver } from '@/db/prepared-driver';
import type { SqlDriver, Store } from '@/db/store.types';

// The synchronous API drops rows on the web, so every platform takes the async one.
function expoDriver(database: SQLiteDatabase): SqlDriver {
  return preparedDriver(
    sql => database.execAsync(sql),
    async sql => {
      const statement = await database.prepareAsync(sql);
      return {
        async rows(params) {
          const result =
            await statement.executeForRawResultAsync<Record<string, unknown>>(
              params
            );
          return result.getAllAsync();
        },
        // After a failed run, SQLite repeats that run's error here.
        close: () => void statement.finalizeAsync().catch(() => undefined)
      };
    }
  );
}

export async function openDeviceStore(): Promise<Store> {
  await claimDatabase();
  const database = await openDatabaseAsync('training.db');
  if (Platform.OS === 'web') {
    await database.execAsync(BROWSER_PAGES);
    // A browser has no shared memory, and without this lock SQLite falls back on its slower journal.
    await database.execAsync('PRAGMA locking_mode = EXCLUSIVE');
  }
  return openStore({
    driver: expoDriver(database),
    migrations: Object.values<string>(bundled.migrations),
    storage: createMMKV({ id: 'training' }),
    healthStorage: openHealthStorage(),
    now: () => Date.now()
  });
}
