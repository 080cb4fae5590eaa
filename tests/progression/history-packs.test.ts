import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sql } from 'drizzle-orm';
import fc from 'fast-check';

import { sessionLifts, sessions, setEntries } from '@/db/schema/history.schema';
import { toFinishedSession } from '@/features/progression/history-pack';
import { loadFinishedSessions } from '@/features/progression/history-pack.repository';
import { loadSessionTuples } from '@/features/progression/replay-input.repository';
import {
  DAY_MS,
  linearLift,
  openTestStore,
  train
} from '@tests/support/test-store';

const EDITS = [
  [setEntries, (_, amount) => ({ reps: amount % 12 })],
  [setEntries, row => ({ deleted: !row.deleted })],
  [sessionLifts, row => ({ deleted: !row.deleted })],
  [sessions, row => ({ deleted: !row.deleted })],
  [
    sessions,
    row => ({ state: row.state === 'finished' ? 'abandoned' : 'finished' })
  ],
  [
    sessions,
    (row, amount) => ({ startedAt: row.startedAt + (amount - 500) * DAY_MS })
  ]
] as const;

test('packed history equals the rows after any run of edits', async () => {
  const { store, passDays } = await openTestStore();
  for (let count = 0; count < 6; count++) {
    await train(store, [linearLift(60)]);
    passDays(120);
  }

  const steps = fc.sample(
    fc.tuple(fc.constantFrom(...EDITS), fc.nat(1000), fc.nat(2)),
    { seed: 7, numRuns: 400 }
  );
  for (const [[table, change], amount, reading] of steps) {
    await store.write(async writer => {
      if (reading === 0) await loadFinishedSessions(writer);
      const rows = await writer.db.select().from(table);
      const row = rows[amount % rows.length];
      await writer.patch(table, row.id, change(row, amount));
    });
    if (reading !== 1) continue;
    const fromRows = await store.read(reader =>
      loadSessionTuples(reader, sql`true`)
    );
    assert.deepEqual(
      await store.read(loadFinishedSessions),
      fromRows.map(toFinishedSession)
    );
  }
});
