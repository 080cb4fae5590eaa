import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, it } from 'node:test';

import { parseCase } from '@tools/rules/case-file';
import { runCase } from '@tools/rules/run-case';

const CASE = {
  gym: { unit: 'kg', stackStep: 2.5 },
  lift: {
    equipment: 'cable',
    model: 'linear',
    sets: 2,
    repMin: 6,
    repMax: 6,
    startWeight: 50
  },
  sessions: [{ day: 0, log: 'as prescribed' }],
  ask: { day: 3 }
};

function runCommand(cases) {
  const folder = mkdtempSync(join(tmpdir(), 'rules-'));
  const file = join(folder, 'cases.json');
  writeFileSync(file, JSON.stringify(cases));
  const result = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'tools/rules/run.ts', file],
    { encoding: 'utf8' }
  );
  rmSync(folder, { recursive: true });
  return result;
}

describe('rules:run', () => {
  it('prints the sets still prescribed in each case', () => {
    const rated = { day: 3, log: ['52.5x6@10'] };
    const { stdout } = runCommand([
      CASE,
      { ...CASE, ask: rated },
      { ...CASE, ask: { ...rated, undo: true } }
    ]);
    assert.equal(stdout, '[["52.5x6","52.5x6"],["50x6"],["52.5x6"]]\n');
  });

  it('names the case and field at fault, and prints no result', () => {
    const { status, stdout, stderr } = runCommand([
      CASE,
      { ...CASE, lift: { ...CASE.lift, repMax: 2 } }
    ]);
    assert.deepEqual([status, stdout], [1, '']);
    assert.match(stderr, /case 2: lift\.repMax must not be under repMin/);
  });

  it('refuses a set that the app would', () => {
    const run = set => () =>
      runCase(parseCase({ ...CASE, ask: { day: 3, log: [set] } }));
    assert.throws(run('heavy'), /not a set like/);
    assert.throws(run('50x101'), /reps must be 0 to 100/);
    assert.throws(run('50x5@7.2'), /rpe must be 6 to 10 in steps of 0.5/);
  });
});
