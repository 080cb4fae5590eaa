import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from 'playwright-core';

import { BROWSER_PAGES } from '@/db/browser-pages';
import type { Store } from '@/db/store.types';
import {
  memoryStorage,
  nodeDriver,
  openNodeStore
} from '@tools/node/node-store';

// Expo SQLite keeps each file in a pool, behind a header that starts with its path.
const REPLACE_DATABASE = `(async () => {
  const HEADER_BYTES = 4096;
  const root = await navigator.storage.getDirectory();
  for await (const handle of (await root.getDirectoryHandle('expo-sqlite')).values()) {
    const path = await (await handle.getFile()).slice(0, 512).text();
    if (!path.includes('training.db')) continue;
    const file = await handle.createWritable({ keepExistingData: true });
    await file.truncate(HEADER_BYTES);
    if (path.includes('training.db\\0')) {
      await file.write({ type: 'write', position: HEADER_BYTES, data: document.querySelector('input').files[0] });
    }
    await file.close();
  }
})()`;

/** Replaces a fresh install's history and settings with what `write` saves in Node, then opens Today. */
export async function seedBrowser(
  page: Page,
  write: (store: Store, clock: { now: number }) => Promise<unknown>
) {
  const folder = mkdtempSync(join(tmpdir(), 'strength-seed-'));
  try {
    const path = join(folder, 'training.db');
    const driver = nodeDriver(path);
    await driver.script(BROWSER_PAGES);
    const values = new Map<string, string>();
    const health = new Map<string, string>();
    const clock = { now: await page.evaluate<number>('Date.now()') };
    await write(
      await openNodeStore({
        driver,
        storage: memoryStorage(values),
        healthStorage: memoryStorage(health),
        now: () => clock.now
      }),
      clock
    );
    await driver.script('PRAGMA wal_checkpoint(TRUNCATE)');

    await page.waitForURL(/onboarding/);
    await page.goto('/metadata.json');
    await page.evaluate(`document.body.innerHTML = '<input type="file">'`);
    await page.setInputFiles('input', path);
    // The app's worker lets go of its files a moment after its page has gone.
    await page.waitForFunction(
      `${REPLACE_DATABASE}.then(() => true, () => false)`
    );
    for (const [id, kept] of Object.entries({ training: values, health }))
      await page.evaluate(
        `for (const [key, text] of ${JSON.stringify([...kept])}) localStorage.setItem('${id}\\\\' + key, text)`
      );
    await page.goto('/');
  } finally {
    rmSync(folder, { recursive: true });
  }
}
