import type { Page } from 'playwright-core';

interface Answers {
  goal?: 'Get stronger' | 'Build muscle' | 'General fitness';
  experience?: 'Beginner' | 'Intermediate' | 'Advanced';
  weeklyTarget?: number;
  unit?: 'kg' | 'lb';
  /** A gym preset's name. */
  gym?: string;
  /** Starting weights by a part of the exercise's name: `{ 'Back squat': 60 }`. */
  weights?: Record<string, number | string>;
}

export const startButton = (page: Page) =>
  page.getByRole('button', { name: 'Start session' });

/** From a fresh install to Today. The default plan opens with a linear 3 × 5 back squat. */
export async function onboard(
  page: Page,
  {
    goal = 'Get stronger',
    experience = 'Beginner',
    weeklyTarget,
    unit,
    gym = 'Full gym',
    weights = {}
  }: Answers = {}
) {
  const choose = (name: string) => page.getByRole('radio', { name }).click();
  await choose(goal);
  await choose(experience);
  if (weeklyTarget)
    await page
      .getByRole('radio', { name: String(weeklyTarget), exact: true })
      .click();
  if (unit) await choose(`(${unit})`);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('radio', { name: new RegExp(`^${gym}`) }).click();
  for (const [name, weight] of Object.entries(weights)) {
    await page
      .getByRole('textbox', { name: `${name} starting weight` })
      .first()
      .fill(String(weight));
  }
  await page.getByRole('button', { name: 'Start training' }).click();
  await startButton(page).waitFor();
}

/** Starts the session that Today offers. */
export async function startNextSession(page: Page) {
  await startButton(page).click();
  await page.waitForURL(/\/session$/);
}

export async function leaveSummary(page: Page) {
  await page.getByRole('button', { name: 'Done', exact: true }).click();
  await startButton(page).waitFor();
}
