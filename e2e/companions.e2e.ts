import { test } from 'node:test';

import { gone } from '@e2e/support/gone';
import { onboard } from '@e2e/support/onboarding-steps';
import { openApp } from '@e2e/support/open-app';
import { loggedSets } from '@e2e/support/session-steps';

test('a link only opens a confirmation', async t => {
  const { page } = await openApp(t);
  const press = (name: string) => page.getByRole('button', { name }).click();
  await onboard(page, { weights: { 'Back squat': 60 } });
  await page.goto('/voice/log');
  await page.getByText('No session is open').waitFor();
  await page.goto('/voice/start');
  await press('Start workout');
  await page.waitForURL(/\/session$/);

  await page.goto('/voice/log?reps=101');
  await page.getByText(/from 0 to 100/).waitFor();
  await page.goto('/voice/log?reps=4&weight=62.5');
  await page.getByText(/Squat, set 1/).waitFor();
  await press('Log this set');
  await page.getByText(/Logged .*62.5 kg × 4/).waitFor();
  await press('Undo');
  await gone(loggedSets(page));
});
