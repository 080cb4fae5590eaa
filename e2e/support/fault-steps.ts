import type { Page } from 'playwright-core';

/**
 * Lets this many more calls reach SQLite's worker, does the action, and kills the
 * page's process once it is stuck or `done`. Gives the reopened app, and whether it was done.
 */
export async function killDuring(
  page: Page,
  calls: number,
  act: () => Promise<unknown>,
  done: () => Promise<unknown>
) {
  await page.evaluate(`{
    const send = Worker.prototype.postMessage;
    let left = ${calls};
    Worker.prototype.postMessage = function (...args) {
      if (left-- > 0) send.apply(this, args);
      else globalThis.stuck = true;
    };
  }`);
  await act();
  const confirmed = await Promise.any([
    done().then(() => true),
    page.waitForFunction('globalThis.stuck').then(() => false)
  ]);

  const context = page.context();
  const url = page.url();
  const crashed = page.waitForEvent('crash');
  const devTools = await context.newCDPSession(page);
  devTools.send('Page.crash').catch(() => undefined);
  await crashed;
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto(url);
  return { reopened, confirmed };
}

/** Uses up the browser's real quotas for SQLite's file and for MMKV. Gives how to free them. */
export async function fillStorage(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  const setQuota = (quotaSize?: number) =>
    devTools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize });
  await setQuota(1);
  await page.evaluate(`{
    let filler = '';
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.filler = filler + 'x'.repeat(size);
        filler = localStorage.filler;
      } catch {}
    }
  }`);
  return async () => {
    await setQuota();
    await page.evaluate('localStorage.removeItem("filler")');
  };
}

/** Breaks the headers of the database and its log, or mends them again. The app must be closed, and stays so. */
export async function flipDatabaseHeader(page: Page) {
  await page.goto('/metadata.json');
  // Each file of SQLite's pool starts with its path, in a header of 4,096 bytes.
  await page.evaluate(`(async () => {
    const root = await navigator.storage.getDirectory();
    for await (const handle of (await root.getDirectoryHandle('expo-sqlite')).values()) {
      const bytes = new Uint8Array(await (await handle.getFile()).arrayBuffer());
      if (!new TextDecoder().decode(bytes.slice(0, 512)).includes('training.db')) continue;
      for (let at = 4096; at < 4196; at++) bytes[at] ^= 0xff;
      // The closed page's worker lets go of its files a moment later.
      let file;
      while (!file) file = await handle.createWritable().catch(error => {
        if (error.name !== 'NoModificationAllowedError') throw error;
      });
      await file.write(bytes);
      await file.close();
    }
  })()`);
}
