import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';

import { onboard } from '@e2e/support/onboarding-steps';
import { openApp } from '@e2e/support/open-app';

const ROWS = Array.from(
  { length: 50 },
  (_, row) =>
    `2027-03-0${1 + Math.floor(row / 25)} 18:00:00,Legs,Squat (Barbell),${row + 1},${row < 25 ? 90 : 120},5`
);
const CSV = [
  'Date,Workout Name,Exercise Name,Set Order,Weight,Reps',
  ...ROWS
].join('\n');

test('acceptance 8: 50 imported rows show in History and the e1RM chart, and export again', async t => {
  const { page } = await openApp(t, {
    now: '2027-03-03T12:00:00Z',
    width: 360
  });
  const press = name => page.getByRole('button', { name }).click();
  await onboard(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await press('Import history');
  const chooser = page.waitForEvent('filechooser');
  await press('Choose a file');
  await (
    await chooser
  ).setFiles({
    name: 'strong.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(CSV)
  });
  await press('Kilograms');
  await press('Import 50 sets');
  await press('Done');

  const download = page.waitForEvent('download');
  await press('Export history');
  const exported = await readFile(await (await download).path(), 'utf8');
  assert.equal(exported.match(/Barbell Back Squat/g)?.length, 50);

  await page.goto('/history');
  await page
    .getByText(/25 sets/)
    .nth(1)
    .waitFor();
  await page.goto('/progress');
  await page
    .getByText(/140 kg/)
    .first()
    .waitFor();
});
