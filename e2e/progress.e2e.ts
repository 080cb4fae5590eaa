import { test } from 'node:test';

import {
  leaveSummary,
  onboard,
  startNextSession
} from '@e2e/support/onboarding-steps';
import { openApp } from '@e2e/support/open-app';
import { finishSession, logSet } from '@e2e/support/session-steps';

test('progress charts a session, and keeps a bodyweight and a goal', async t => {
  const { page, advanceDays } = await openApp(t, {
    width: 360,
    now: '2027-03-01T12:00:00Z'
  });
  const press = name => page.getByRole('button', { name, exact: true }).click();
  await onboard(page, { weights: { 'Back squat': 60 } });
  await startNextSession(page);
  for (let set = 0; set < 3; set++) await logSet(page);
  await finishSession(page);
  await leaveSummary(page);
  await page.getByRole('tab', { name: 'Progress' }).click();
  await page
    .getByRole('img', { name: 'Estimated 1RM chart: 70 kg' })
    .locator('canvas')
    .waitFor();
  await page.getByText('Weight 60 to 62.5 kg').waitFor();

  for (const [date, weight] of [
    ['2027-02-01', '82'],
    ['2027-03-01', '80,5']
  ]) {
    await press('Add weight');
    await page.getByRole('textbox', { name: 'Bodyweight (kg)' }).fill(weight);
    await page.getByRole('dialog').getByLabel('Date').fill(date);
    await press('Save');
    await page.getByRole('dialog').waitFor({ state: 'detached' });
  }
  const weights = page.getByRole('img', { name: 'Bodyweight chart: 2 points' });
  await weights.locator('canvas').waitFor();
  await weights.click({ position: { x: 70, y: 80 } });
  await page.getByTestId('chart-readout').getByText('82 kg').waitFor();

  await press('Add goal');
  await press('Choose a lift');
  await page.getByRole('searchbox').fill('barbell back squat');
  await page
    .getByRole('dialog', { name: 'Choose a goal lift' })
    .getByText('Barbell Back Squat', { exact: true })
    .first()
    .click();
  await page.getByRole('textbox', { name: 'Target 1RM (kg)' }).fill('100');
  await press('Save');
  await page.getByText('Now 70 kg · Not enough data').waitFor();

  await advanceDays(100);
  await page.getByText('Older sessions are kept').waitFor();
  await page.getByText('Older weights are kept').waitFor();
  await page.getByText('Pro runs your program forward').waitFor();
});
