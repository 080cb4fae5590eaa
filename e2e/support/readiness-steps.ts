import type { Page } from 'playwright-core';

type Day = readonly [hrvMs: number, restingHr: number, sleepHours: number];

export const SCORES_30: Day = [46, 60, 6.1];
export const SCORES_5: Day = [25, 75, 4];

/** Two days that alternate around 60 ms, 55 bpm and 7.5 h. */
const BASELINE: Day[] = [
  [69.7, 58, 8.25],
  [51.6, 52, 6.75]
];

/** On the readiness screen, types in today and 14 days before it. */
export async function typeReadings(page: Page, today: Day) {
  const figures = [today, ...Array(7).fill(BASELINE).flat()].flat();
  const fields = page.getByRole('textbox', { name: / on \d/ });
  await fields.first().focus();
  for (const figure of figures) {
    await page.keyboard.insertText(String(figure));
    await page.keyboard.press('Tab');
  }
  await page.getByRole('button', { name: 'Save readings' }).click();
  await page
    .getByText(/\d+ of 100/)
    .last()
    .waitFor();
}
