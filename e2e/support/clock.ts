import type { Page } from 'playwright-core';

// Sent as text, because the TypeScript loader adds helpers to functions that the page lacks.
// Only Date moves: timers and animation frames keep real time.
const shiftDate = (offsetMs: number) => `{
  globalThis.clockOffsetMs = ${offsetMs};
  if (!globalThis.RealDate) {
    const RealDate = (globalThis.RealDate = Date);
    const now = () => RealDate.now() + globalThis.clockOffsetMs;
    globalThis.Date = new Proxy(RealDate, {
      construct: (target, args, newTarget) => Reflect.construct(target, args.length ? args : [now()], newTarget),
      get: (target, key) => (key === 'now' ? now : target[key])
    });
  }
}`;

/** Returns a function that moves the page's clock, at once and across reloads. */
export async function installClock(page: Page, now?: Date | string | number) {
  let offsetMs = now === undefined ? 0 : new Date(now).getTime() - Date.now();
  let script = await page.addInitScript(shiftDate(offsetMs));
  return async (ms: number) => {
    offsetMs += ms;
    await script.dispose();
    script = await page.addInitScript(shiftDate(offsetMs));
    await page.evaluate(shiftDate(offsetMs));
  };
}
