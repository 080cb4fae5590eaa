import type { Page } from 'playwright-core';

export async function searchExercises(page: Page, query: string) {
  await page.getByRole('searchbox', { name: 'Search exercises' }).fill(query);
}

/** Ticks each exercise in the open picker, and adds them. */
export async function pickExercises(page: Page, ...names: string[]) {
  for (const name of names) {
    await searchExercises(page, name);
    await page.getByRole('checkbox', { name, exact: true }).click();
  }
  await page.getByRole('button', { name: /^Add \d+ exercises?$/ }).click();
}

/** Taps one exercise in the library, the swap sheet or a single picker. */
export async function chooseExercise(page: Page, name: string) {
  await searchExercises(page, name);
  await page.getByRole('button', { name, exact: true }).click();
}
