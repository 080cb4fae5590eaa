import type { Page } from 'playwright-core';

import { gone, sheetsClosed } from '@e2e/support/gone';

const button = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true });

export const liftRows = (page: Page) => page.getByTestId('lift-row');

export async function openPlan(page: Page) {
  await page.getByRole('tab', { name: 'Plan' }).click();
}

export async function newProgram(page: Page, name: string) {
  await page.getByRole('button', { name: /^New program/ }).click();
  await page.getByRole('textbox', { name: 'Program name' }).fill(name);
}

export async function addLifts(page: Page, names: string[]) {
  const before = await liftRows(page).count();
  await button(page, 'Add lifts').click();
  for (const name of names) {
    await page.getByRole('searchbox').fill(name);
    await page.getByRole('checkbox', { name, exact: true }).click();
  }
  await page.getByRole('button', { name: /^Add \d+ exercise/ }).click();
  await liftRows(page)
    .nth(before + names.length - 1)
    .waitFor();
}

export async function openLift(page: Page, name: string) {
  await liftRows(page)
    .filter({ hasText: name })
    .getByRole('button')
    .first()
    .click();
  return page.getByRole('dialog', { name });
}

export async function closeSheet(page: Page) {
  await button(page, 'Done').click();
  await sheetsClosed(page);
}

/** Drags a lift by its handle to where another one is, with a real pointer. */
export async function dragLift(page: Page, name: string, to: number) {
  await sheetsClosed(page);
  const row = liftRows(page).filter({ hasText: name });
  const handle = row.getByTestId('drag-handle');
  await handle.hover();
  const grip = (await handle.boundingBox())!;
  const distance =
    (await liftRows(page).nth(to).boundingBox())!.y -
    (await row.boundingBox())!.y;
  const [x, y] = [grip.x + grip.width / 2, grip.y + grip.height / 2];

  await page.mouse.down();
  await page.mouse.move(x, y + distance, { steps: 20 });
  await page.mouse.up();
  await liftRows(page).nth(to).filter({ hasText: name }).waitFor();
}

/** Drags a lift by its handle onto another day. */
export async function dragLiftToDay(page: Page, name: string, day: string) {
  await sheetsClosed(page);
  const row = liftRows(page).filter({ hasText: name });
  await row.getByTestId('drag-handle').hover();
  await page.mouse.down();
  const target = page.getByTestId('day-target').filter({ hasText: day });
  const { x, y, width, height } = (await target.boundingBox())!;
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 20 });
  await target.locator('[aria-pressed=true]').waitFor();
  await page.mouse.up();
  await gone(row);
}

export async function saveProgram(page: Page) {
  await button(page, 'Save').click();
  await button(page, 'Edit').waitFor();
}
