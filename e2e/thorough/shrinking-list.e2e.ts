import assert from 'node:assert/strict';
import { test } from 'node:test';

import { searchExercises } from '@e2e/support/exercise-steps';
import { gone } from '@e2e/support/gone';
import { onboard } from '@e2e/support/onboarding-steps';
import { openApp } from '@e2e/support/open-app';

// A row's size reaches the list by a timer. Holding those back makes a rare race certain.
const HOLD_SIZE_REPORTS = `{
  const reports = [];
  globalThis.ResizeObserver = class extends ResizeObserver {
    constructor(report) {
      super(report);
      this.report = report;
    }
    observe(target, options) {
      if (target.closest('[data-testid=exercise-list]')) reports.push(() => this.report([{ target }]));
      super.observe(target, options);
    }
  };
  globalThis.holdSizeReports = () => {
    const wait = setTimeout;
    globalThis.held = [];
    globalThis.setTimeout = late => held.push(late);
    reports.forEach(report => report());
    globalThis.setTimeout = wait;
    return held.length;
  };
}`;

test('a row that reports its size after a search has removed it throws nothing', async t => {
  const { page } = await openApp(t);
  await onboard(page);
  await page.addInitScript(HOLD_SIZE_REPORTS);
  await page.goto('/exercises');
  const list = page.getByTestId('exercise-list');
  const first = await list
    .getByRole('button')
    .first()
    .getAttribute('aria-label');
  await list.hover();
  await page.mouse.wheel(0, 3000);
  await gone(list.getByRole('button', { name: first, exact: true }));

  assert.ok((await page.evaluate('holdSizeReports()')) > 8);
  await searchExercises(page, 'face pull');
  await page.getByRole('button', { name: 'Face Pull', exact: true }).waitFor();
  await page.evaluate('held.splice(0).forEach(report => report())');
});
