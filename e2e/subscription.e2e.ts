import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buyPro } from '@e2e/support/billing-steps';
import { chooseCsv } from '@e2e/support/import-steps';
import {
  leaveSummary,
  onboard,
  startNextSession
} from '@e2e/support/onboarding-steps';
import { openApp } from '@e2e/support/open-app';
import { finishSession, logSet } from '@e2e/support/session-steps';

test('acceptance 11: day 15 is free, and history past 90 days is hidden until the lifter pays', async t => {
  const { page, advanceDays } = await openApp(t, {
    width: 360,
    now: '2027-06-01T09:00:00Z'
  });
  const expectPlan = async (name: RegExp) => {
    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByRole('button', { name }).waitFor();
  };
  const oldSession = page.getByRole('button', { name: /1 set\b/ }).first();
  const restIsKept = page.getByText('Older sessions are kept');
  const oldSet = page.getByText(/137\.5/).filter({ visible: true });

  await onboard(page, { weights: { 'Back squat': 60 } });
  await startNextSession(page);
  await logSet(page, { weight: 137.5 });
  await finishSession(page);
  const sessionId = page.url().split('/').at(-1);
  await leaveSummary(page);

  // On day 15 these are 91 and 90 days old.
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Import history' }).click();
  await chooseCsv(page, [
    'Date,Workout Name,Exercise Name,Set Order,Weight (kg),Reps',
    '2027-03-16 09:00:00,Too old,Bench Press (Barbell),1,50,5',
    '2027-03-17 09:00:00,Just inside,Bench Press (Barbell),1,50,5'
  ]);
  await page.getByRole('button', { name: 'Import 2 sets' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.goto('/history');

  await advanceDays(13);
  await page.getByText('Too old').waitFor();
  await page.goto('/');
  await page.getByText('1 day of full access left').waitFor();
  await advanceDays(1);
  await page.getByText('Full access has ended').waitFor();
  await expectPlan(/Subscription Free/);
  await page.goto('/history');
  await page.getByText('Just inside').waitFor();
  await restIsKept.waitFor();
  assert.equal(await page.getByText('Too old').count(), 0);

  await advanceDays(77);
  await restIsKept.waitFor();
  assert.equal(await oldSession.count(), 0);
  for (const path of [`/history/${sessionId}`, `/summary/${sessionId}`, '/']) {
    await page.goto(path);
    await restIsKept.waitFor();
    assert.equal(await oldSet.count(), 0, path);
  }
  await startNextSession(page);
  await page.getByTestId('log-set').waitFor();
  assert.equal(await oldSet.count(), 0, 'last time’s result');

  await page.goto('/');
  await buyPro(page);
  await expectPlan(/Subscription Pro/);
  await page.goto('/history');
  await oldSession.waitFor();
  await page.goto('/session');
  await oldSet.first().waitFor();
});

test('only a purchase that goes through grants Pro, and neither an earlier clock nor a silent store changes the plan', async t => {
  const { page, advanceDays } = await openApp(t);
  const press = (name: string) => page.getByRole('button', { name }).click();
  const choose = (name: string) =>
    page.getByRole('radio', { name, exact: true }).click();
  const see = (text: string) => page.getByText(text).waitFor();

  await onboard(page);
  await advanceDays(14);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Subscription Free' }).waitFor();
  await advanceDays(-10);
  await page.goto('/generate');
  await press('See Pro');
  await press('See plans');
  await see('No money is taken.');
  await press('Restore purchase');
  await see('The store has no purchase to restore.');

  await press('Test store');
  for (const [answer, outcome] of [
    ['Cancel', 'Cancelled. Nothing was charged.'],
    ['Error', 'The purchase failed'],
    ['Pending', 'Your purchase is pending.']
  ] as const) {
    await choose(answer);
    await press('Get Pro, yearly');
    await see(outcome);
    await see('Your plan: Free');
  }
  await press('Approve the pending purchase');
  await see('Your plan: Pro, yearly');
  await press('Restore purchase');
  await see('Your purchase is restored.');

  await choose('Unreachable');
  await page.reload();
  await see('Couldn’t reach the store.');
  await see('Your plan: Pro');
  assert.equal(await page.getByRole('button', { name: 'Get Pro' }).count(), 0);
  await choose('Success');
  await press('End the test purchase');
  await see('Your plan: Free');
});
