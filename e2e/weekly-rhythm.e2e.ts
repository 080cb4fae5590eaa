import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  leaveSummary,
  onboard,
  startButton,
  startNextSession
} from '@e2e/support/onboarding-steps';
import { openApp } from '@e2e/support/open-app';
import { finishSession, logSet } from '@e2e/support/session-steps';

const MONDAY = '2027-03-01T09:00:00Z';

const week = page => page.getByRole('group', { name: 'Weekly target' });
const awaySwitch = page => page.getByRole('switch', { name: 'Away mode' });
const openTab = (page, name) => page.getByRole('tab', { name }).click();

async function see(scope, ...texts) {
  for (const text of texts) await scope.getByText(text).waitFor();
}

// A browser schedules nothing, so this reads the plan that the phone's scheduler is given.
test('acceptance 10: away mode turns a weekly target of 4 into 2, and reminders stop', async t => {
  const { page } = await openApp(t, { now: MONDAY, width: 360, height: 640 });
  const reminders = page.getByRole('switch', { name: 'Training reminders' });
  await onboard(page, { weeklyTarget: 4 });
  await see(week(page), '0 of 4 this week', /Next reminder today, 5:00\sPM/);
  const start = await startButton(page).boundingBox();
  const tab = await page.getByRole('tab', { name: 'Today' }).boundingBox();
  assert.ok(start.y + start.height <= tab.y, 'Start is in view');

  await awaySwitch(page).click();
  await see(week(page), '0 of 2 this week', 'Reminders are muted while away');
  await page.reload();
  await see(week(page), '0 of 2 this week');
  await openTab(page, 'Settings');
  await see(reminders, 'Reminders are muted while away');
  await see(
    page,
    'Away mode makes it 2',
    'A browser can’t schedule notifications'
  );
  await page.getByRole('radio', { name: '4', checked: true }).waitFor();

  await page.getByRole('button', { name: 'Days and time' }).click();
  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await page.getByLabel('Time', { exact: true }).fill('06:30');
  await page.getByRole('button', { name: 'Done' }).click();
  await see(page, /Tue, Thu, Fri at 6:30\sAM/);
  await openTab(page, 'Today');
  await awaySwitch(page).click();
  await see(week(page), '0 of 4 this week', /Next reminder Tue, 6:30\sAM/);
});

test('the ring fills with sessions and a rest day, and a Trial outlasts a break', async t => {
  const { page, advanceDays } = await openApp(t, { now: MONDAY });
  const press = name => page.getByRole('button', { name }).click();
  const arc = page.getByRole('group', { name: 'Trial' });
  async function train() {
    await startNextSession(page);
    await logSet(page);
    await finishSession(page);
    await leaveSummary(page);
  }

  await onboard(page, { weeklyTarget: 4 });
  await train();
  await see(week(page), '1 of 4 this week', 'Next reminder Tue');
  await advanceDays(2);
  await train();
  await see(week(page), '3 of 4 this week', '2 sessions', '1 rest day');
  assert.equal(await page.getByText('Start a Trial').count(), 0);
  await train();
  await train();

  await press('Start a Trial');
  const length = page.getByRole('textbox', { name: 'Length in days' });
  await length.fill('76');
  await press('Begin day 1');
  await see(page, 'A Trial lasts from 28 to 75 whole days.');
  await length.fill('30');
  await press('Begin day 1');
  await see(arc, 'Day 1 of 30', '1 week on target');

  await advanceDays(13);
  await see(arc, 'Paused', 'Resumes at day 2 of 30');
  await train();
  await press('End Trial');
  await press('Undo');
  await see(arc, 'Day 2 of 30', '1 week on target');
});
