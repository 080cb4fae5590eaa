import type { Page } from 'playwright-core';

async function openSubscription(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Subscription/ }).click();
}

/** Buys from the test store, starting on any tab and ending on Today. */
export async function buyPro(page: Page) {
  await openSubscription(page);
  await page.getByRole('button', { name: /^Get Pro/ }).click();
  await page.getByRole('button', { name: 'Done', exact: true }).click();
  await page.getByRole('tab', { name: 'Today' }).click();
}
