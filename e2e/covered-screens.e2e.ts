import assert from 'node:assert/strict';
import { test } from 'node:test';

import { onboard } from '@e2e/support/onboarding-steps';
import { openApp } from '@e2e/support/open-app';

test('a screen out of sight is hidden, and keeps its size', async t => {
  const { page } = await openApp(t);
  await onboard(page);
  await page.getByRole('tab', { name: 'Plan' }).click();
  const onPlan = page.getByText('New program');
  const width = () => onPlan.evaluate(element => element.clientWidth);
  const shownWidth = await width();
  assert.ok(shownWidth > 0);

  await page.getByRole('tab', { name: 'Today' }).click();
  await onPlan.waitFor({ state: 'hidden' });

  await page.getByRole('button', { name: /^History$/ }).click();
  await page.getByText('Start session').waitFor({ state: 'hidden' });
  assert.equal(await width(), shownWidth);
});
