// Runs `csv:check` on each file that an expected.json lists, and compares the totals.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

const list = process.argv[2];
const files = Object.entries(JSON.parse(readFileSync(list, 'utf8')));

for (const [name, { unit, sets, reps, badRows }] of files) {
  const output = execFileSync('node_modules/.bin/tsx', [
    'tools/csv/check.ts',
    join(dirname(list), name),
    `--unit=${unit}`,
    '--skip-bad-rows'
  ]);
  const got = JSON.parse(output);
  console.log(name, JSON.stringify(got));
  assert.deepEqual(
    [name, got.sets, got.reps, got.badRows],
    [name, sets, reps, badRows]
  );
}
