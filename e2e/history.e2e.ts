import { test } from 'node:test';

import { button } from '@e2e/support/button';
import { gone } from '@e2e/support/gone';
import { onboard } from '@e2e/support/onboarding-steps';
import { openApp } from '@e2e/support/open-app';

const dateField = page => page.getByLabel('Date and time');

async function logPast(page, when, day) {
  await button(page, 'Log a past workout').click();
  await dateField(page).fill(when);
  await button(page, 'Choose a program day').click();
  await button(page.getByRole('dialog', { name: 'Choose a day' }), day).click();
  await button(page, 'Repeat session').waitFor();
  await button(page, /^Back$/).click();
}

async function expectNextSquat(page, weight) {
  await button(page, /^Back$/).click();
  await button(page, new RegExp(`Back Squat.*${weight} kg`)).waitFor();
  await button(page, /^History$/).click();
}

test('targets follow a past workout as it is added, corrected, deleted and back-dated', async t => {
  const { page, advanceDays } = await openApp(t, {
    now: '2027-03-03T12:00:00Z'
  });
  await onboard(page, { weights: { 'Back squat': 100 } });
  await button(page, /^History$/).click();
  await page.getByText('No sessions yet').waitFor();
  await logPast(page, '2027-02-27T18:00', 'Day A');
  await logPast(page, '2027-03-01T18:00', 'Day B');
  await page.getByRole('heading', { name: 'February 2027' }).waitFor();
  await expectNextSquat(page, 105);

  await button(page, 'Day B, Monday 1 March').click();
  const squat = page.getByRole('group', { name: 'Barbell Back Squat' });
  await button(squat, '102.5 kg × 5').last().click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await button(page, /^Back$/).click();
  await expectNextSquat(page, 102.5);

  await button(page, 'Day B, Monday 1 March').click();
  await button(squat, 'Add set').click();
  await button(page, 'Save set').click();
  await button(page, 'Delete session').click();
  await gone(page.getByRole('heading', { name: 'March 2027' }));
  await button(page, 'Undo').click();
  await page.getByRole('heading', { name: 'March 2027' }).waitFor();
  await expectNextSquat(page, 105);

  await button(page, 'Day B, Monday 1 March').click();
  await button(page, 'Delete session').click();
  await button(page, 'Day A, Saturday 27 February').click();
  await button(page, 'Edit name, date and notes').click();
  await dateField(page).fill('2027-03-03T18:00');
  await page.getByText('A session can’t start in the future.').waitFor();
  await dateField(page).fill('2027-02-19T18:00');
  await page.getByRole('textbox', { name: 'Name' }).fill('Before the trip');
  await button(page, /^Save$/).click();
  await page.getByRole('heading', { name: 'Before the trip' }).waitFor();
  await button(page, /^Back$/).click();
  await expectNextSquat(page, 90);

  await advanceDays(80);
  await page.getByText('Older sessions are kept').waitFor();
  await gone(button(page, 'Before the trip'));
});
