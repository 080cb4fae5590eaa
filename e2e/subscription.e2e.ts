import { test } from 'node:test';

import { buyPro } from '@e2e/support/billing-steps';
import {
  leaveSummary,
  onboard,
  startNextSession
} from '@e2e/support/onboarding-steps';
import { openApp } from '@e2e/support/open-app';
import { finishSession, logSet } from '@e2e/support/session-steps';

test('acceptance 11: day 15 is free, and history past 90 days is hidden until the lifter pays', async t => {
  const { page, advanceDays } = await openApp(t, { width: 360 });
  const expectPlan = async (name: RegExp) => {
    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByRole('button', { name }).waitFor();
  };
  const oldSession = page.getByRole('button', { name: /1 set\b/ }).first();

  await onboard(page, { weights: { 'Back squat': 60 } });
  await startNextSession(page);
  await logSet(page);
  await finishSession(page);
  await leaveSummary(page);
  await advanceDays(13);
  await expectPlan(/Full access · 1 day left/);
  await advanceDays(1);
  await expectPlan(/Subscription Free/);
  await page.goto('/history');
  await oldSession.waitFor();

  await advanceDays(77);
  await page
    .getByText(/90 days/)
    .first()
    .waitFor();
  await oldSession.waitFor({ state: 'detached' });

  await page.goto('/');
  await buyPro(page);
  await expectPlan(/Subscription Pro/);
  await page.goto('/history');
  await oldSession.waitFor();
});
