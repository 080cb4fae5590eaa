import assert from 'node:assert/strict';
import { test } from 'node:test';

import { onboard, startNextSession } from '@e2e/support/onboarding-steps';
import { openApp } from '@e2e/support/open-app';
import { newProgram, openPlan } from '@e2e/support/program-steps';
import { logSet, repsField } from '@e2e/support/session-steps';

const SIZES = [
  { width: 1280, height: 800 },
  { width: 744, height: 1133 },
  { width: 820, height: 1180 }
];

test('a tablet keeps its sidebar, updates its columns together and loses nothing as it turns', async t => {
  const { page } = await openApp(t, { width: 820, height: 1180 });
  const button = name => page.getByRole('button', { name, exact: true });
  const tab = (name, selected?) => page.getByRole('tab', { name, selected });
  const column = name => page.getByRole('heading', { name, exact: true });
  async function turn(field, typed, check?) {
    await field.fill(typed);
    for (const size of SIZES) {
      await page.setViewportSize(size);
      const wide = size.width >= 768;
      await page
        .locator('[role=tab]:visible')
        .first()
        .waitFor({ state: wide ? 'visible' : 'detached' });
      assert.equal(await field.inputValue(), typed);
      if (wide) await check?.(size.width);
    }
  }
  await onboard(page, { weights: { 'Back squat': 60 } });
  await startNextSession(page);
  await tab('Session', true).waitFor();
  assert.equal(await button('Back').count(), 0);
  await page.getByText('Nothing to chart yet').waitFor();

  await turn(repsField(page), '6', async width => {
    const recovery = await column('Recovery').boundingBox();
    const progress = await column('Progress').boundingBox();
    assert.equal(progress.x > recovery.x, width === 1280);
  });
  await logSet(page);
  await page.getByRole('img', { name: 'Estimated 1RM chart: 72 kg' }).waitFor();
  await logSet(page, { reps: 8 });
  await page.getByRole('img', { name: 'Estimated 1RM chart: 76 kg' }).waitFor();
  await logSet(page);
  await page.getByRole('button', { name: /^Quads, Recovering/ }).waitFor();

  await button('Add weight').click();
  await turn(page.getByRole('textbox', { name: 'Bodyweight (kg)' }), '81.5');
  await button('Save').click();
  await page.getByRole('img', { name: 'Bodyweight chart: 81.5 kg' }).waitFor();

  await openPlan(page);
  await newProgram(page, '');
  const name = page.getByRole('textbox', { name: 'Program name' });
  await turn(name, 'Half typed', async () => {
    await tab('Plan', true).waitFor();
    assert.ok((await name.boundingBox()).width <= 720);
  });
  await tab('Session').click();
  await button('Keep editing').click();
  assert.equal(await name.inputValue(), 'Half typed');
  await tab('Recovery').click();
  await button('Discard').click();
  await tab('Recovery', true).waitFor();
  await tab('Session').click();
  await page
    .getByText(/min · 3 of \d+ sets$/)
    .last()
    .waitFor();
});
