import assert from 'node:assert/strict';
import { test } from 'node:test';

import { isNotNull, sql } from 'drizzle-orm';
import fc from 'fast-check';

import { historyPacks } from '@/db/schema/bookkeeping.schema';
import {
  liftEvents,
  sessionLifts,
  sessions,
  setEntries
} from '@/db/schema/history.schema';
import { replayHistory } from '@/engine/replay';
import { toFinishedSession } from '@/features/progression/history-pack';
import { reviseHistory } from '@/features/progression/history-revision.repository';
import { undoLiftChoice } from '@/features/progression/lift-event.commands';
import {
  loadLiftEvents,
  loadSessionTuples
} from '@/features/progression/replay-input.repository';
import { loadTrainingState } from '@/features/progression/training-state.repository';
import { DAY_MS } from '@/lib/durations';
import {
  BENCH,
  linearLift,
  loadFinishedSessions,
  nextWeight,
  openTestStore,
  setByHand,
  train
} from '@tests/support/test-store';

const EDITS = [
  [setEntries, (_, amount) => ({ reps: amount % 12 })],
  [setEntries, row => ({ deleted: !row.deleted })],
  [liftEvents, (_, amount) => ({ weight: 20 + (amount % 80) })],
  [liftEvents, row => ({ deleted: !row.deleted })],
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

test('packed history and the state from its checkpoint equal the rows after any run of edits', async () => {
  const { store, passDays } = await openTestStore();
  for (let count = 0; count < 10; count++) {
    // A lift that is soon dropped keeps its state in the checkpoint alone.
    const lift = linearLift(60, count < 2 ? BENCH : undefined);
    await setByHand(store, await train(store, [lift]), 70, null);
    passDays(120);
  }

  const steps = fc.sample(
    fc.tuple(fc.constantFrom(...EDITS), fc.nat(1000), fc.nat(2)),
    { seed: 7, numRuns: 400 }
  );
  for (const [[table, change], amount, reading] of steps) {
    await store.write(async writer => {
      if (reading === 0) await loadTrainingState(writer);
      const rows = await writer.db.select().from(table);
      const row = rows[amount % rows.length];
      await writer.patch(table, row.id, change(row, amount));
      await reviseHistory(writer);
    });
    if (reading !== 1) continue;
    const fromRows = await store.read(reader =>
      loadSessionTuples(reader, sql`true`)
    );
    const finished = fromRows.map(toFinishedSession);
    if (amount % 2)
      assert.deepEqual(await store.read(loadFinishedSessions), finished);
    assert.deepEqual(
      await store.read(loadTrainingState),
      replayHistory({
        sessions: finished.filter(({ lifts }) =>
          lifts.some(({ sets }) => sets.length > 0)
        ),
        events: await store.read(loadLiftEvents),
        traitsOf: () => undefined
      })
    );
  }
});

test('undoing a choice from years ago changes the target behind the checkpoint', async () => {
  const { store, passDays } = await openTestStore();
  const bench = linearLift(60, BENCH);
  const choice = await setByHand(store, await train(store, [bench]), 70, null);
  for (let count = 0; count < 100; count++) {
    passDays(9);
    await train(store, [linearLift(60)]);
  }
  await store.write(reviseHistory);
  assert.equal(await nextWeight(store, bench), 70);
  assert.equal(
    await store.read(({ db }) =>
      db.$count(historyPacks, isNotNull(historyPacks.checkpoint))
    ),
    1
  );

  await undoLiftChoice(store, choice);
  assert.equal(await nextWeight(store, bench), 62.5);
});
