import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { createCustomExercise } from '@/features/exercises/custom/custom-exercise.commands';
import { checkFileSize } from '@/features/import/import-limits';
import { saveImport, undoImport } from '@/features/import/import.commands';
import { loadFinishedSessions } from '@/features/progression/history-pack.repository';
import { UserError } from '@/lib/user-error';
import { linearLift, openTestStore, train } from '@tests/support/test-store';
import { loadTotals, planText } from '@tools/csv/import-text';

const HEADER =
  'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE';
const row = (name, weight, reps, order = '1') =>
  `2025-07-23 19:16:49,"Legs",29m,"${name}",${order},${weight},${reps},0,0,"","",`;
const file = (...rows) => [HEADER, ...rows].join('\n');
const SQUAT = row('Squat (Barbell)', 62.5, 5);

const fresh = async () => (await openTestStore()).store;
async function importInto(store, text, options = {}) {
  return saveImport(
    store,
    await planText(store, text, { unit: 'kg', ...options })
  );
}
async function totalsOf(text, options = {}) {
  const store = await fresh();
  await importInto(store, text, options);
  return store.read(loadTotals);
}

test('a one-row file asks for its unit, then gives one set', async () => {
  const text = file(row('Leg Press', '40.0', '20.0'));
  await assert.rejects(totalsOf(text, { unit: undefined }), /unit/);
  const { sessions, sets, reps, maxWeightKg } = await totalsOf(text);
  assert.deepEqual([sessions, sets, reps, maxWeightKg], [1, 1, 20, 40]);
});

test('other ways of saving a file give the same sets, and a bare header says so', async () => {
  const clean = file(SQUAT, SQUAT, SQUAT);
  const semicolons = clean.replaceAll(',', ';');
  const expected = await totalsOf(clean);
  assert.equal(expected.sets, 3);
  for (const text of [
    semicolons,
    semicolons.replaceAll('62.5', '62,5'),
    clean.toUpperCase(),
    clean.replaceAll(',', ', '),
    `\ufeffMy log\r\n\r\n${clean}\n,,,\n`
  ]) {
    assert.deepEqual(await totalsOf(text), expected);
  }
  await assert.rejects(totalsOf(HEADER), /Nothing was found/);
  await assert.rejects(totalsOf('a,b,c\n1,2,3'), /isn’t a table of sets/);
});

test('an imported lift joins the custom exercise of that name', async () => {
  const store = await fresh();
  const paused = await createCustomExercise(store, { name: 'Paused Squat' });
  await importInto(store, file(row('Paused Squat', 100, 5)));
  await train(store, [linearLift(102.5, paused as never)]);
  const history = await store.read(loadFinishedSessions);
  assert.deepEqual(
    history.map(({ lifts }) => lifts[0]?.exerciseId),
    [paused.id, paused.id]
  );
});

test('bad rows are listed by line and refuse the file unless left out', async () => {
  const text = file(SQUAT, row('Squat', 60, 3310), row('Sq"uat', 60, 5), SQUAT);
  await assert.rejects(
    totalsOf(text),
    /Line 3, Reps, “3310”.*\nLine 4.*quotation/
  );
  assert.equal((await totalsOf(text, { skipBadRows: true })).sets, 2);
});

test('a later export adds only what is new, and can be undone and done again', async () => {
  const store = await fresh();
  const count = async () => (await store.read(loadTotals)).sets;
  const later = file(SQUAT, SQUAT, SQUAT, row('Odd Lift', 10, 8));
  await importInto(store, file(SQUAT, SQUAT));
  await importInto(store, file(SQUAT, SQUAT));
  assert.equal(await count(), 2);
  const receipt = await importInto(store, later);
  assert.equal(await count(), 4);
  await undoImport(store, receipt);
  assert.equal(await count(), 2);
  await importInto(store, later);
  assert.equal(await count(), 4);
});

test('asks for the order of day and month only when no date shows it', async () => {
  const text = 'Date,Exercise,Reps,kg\n03/04/25,Squat,5,60\n';
  await assert.rejects(totalsOf(text), /day first or month first/);
  assert.equal(
    (await totalsOf(`${text}13/04/25,Squat,5,60`)).firstDate,
    '2025-04-03'
  );
});

test('refuses a file past the limits', async () => {
  assert.throws(() => checkFileSize(51 * 1024 * 1024), /50 MB/);
  await assert.rejects(totalsOf(file('x\n'.repeat(500_001))), /500,000 rows/);
});

test('a damaged file imports whole or is refused with a message', async () => {
  const clean = file(SQUAT, row('Dip', 10, 8, 'W'), row('Odd Lift', 5, 9, 'D'));
  const junk = fc.oneof(
    fc.constantFrom('"', ',', '\n', '-', '\0', '1e9', ''),
    fc.string()
  );
  const edits = fc.array(fc.tuple(fc.nat(clean.length), fc.nat(12), junk));
  await fc.assert(
    fc.asyncProperty(edits, async list => {
      const text = list.reduce(
        (all, [at, cut, put]) => all.slice(0, at) + put + all.slice(at + cut),
        clean
      );
      const store = await fresh();
      const plan = await planText(store, text, {
        unit: 'kg',
        skipBadRows: true
      }).catch(error => assert.ok(error instanceof UserError, error));
      if (plan) await saveImport(store, plan);
      const saved = (await store.read(loadFinishedSessions)).flatMap(
        ({ lifts }) => lifts.flatMap(({ sets }) => sets)
      );
      assert.equal(saved.length, plan ? plan.newSets : 0);
    }),
    { seed: 6, numRuns: 80 }
  );
});
