import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';

import { claimDatabase } from '@/db/claim-database';
import { openHealthStorage } from '@/db/health-storage';
import bundled from '@/db/migrations/migrations';
import { openStore } from '@/db/open-store';
import type { SqlDriver, Store } from '@/db/store.types';

// The synchronous API drops rows on the web, so every platform takes the async one.
function expoDriver(database: SQLiteDatabase): SqlDriver {
  return {
    script: sql => database.execAsync(sql),
    async rows(sql, params) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, unknown>>(
            params
          );
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    }
  };
}

export async function openDeviceStore(): Promise<Store> {
  await claimDatabase();
  const database = await openDatabaseAsync('training.db');
  // A browser has no shared memory, and without this lock SQLite falls back on its slower journal.
  if (Platform.OS === 'web')
    await database.execAsync('PRAGMA locking_mode = EXCLUSIVE');
  return openStore({
    driver: expoDriver(database),
    migrations: Object.values<string>(bundled.migrations),
    storage: createMMKV({ id: 'training' }),
    healthStorage: openHealthStorage(),
    now: () => Date.now()
  });
}
