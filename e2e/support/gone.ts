import type { Locator, Page } from 'playwright-core';

/** Waits until nothing matches. A plain wait throws while two things do, such as two closing sheets. */
export const gone = (locator: Locator) =>
  locator.first().waitFor({ state: 'detached' });

export const sheetsClosed = (page: Page) => gone(page.locator('[role=dialog]'));
