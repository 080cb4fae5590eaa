import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import fc from 'fast-check';

import { finishSession } from '@/features/session/session.commands';
import { loadSession } from '@/features/session/session.repository';
import { changeSet } from '@/features/session/set.commands';
import { serveWatch } from '@/features/watch/serve-watch';
import {
  begin,
  linearLift,
  logPlanned,
  openTestStore
} from '@tests/support/test-store';

/** A phone, and a watch that follows SessionModel.swift. Messages wait in `air` until delivered. */
async function pair() {
  const { store } = await openTestStore();
  const session = await begin(store, [linearLift(60), linearLift(40)]);
  const air = [];
  const watch = { snapshot: null, outbox: [], made: 0 };
  let toPhone;
  const stop = serveWatch(store, {
    send: json =>
      air.push(() => {
        watch.snapshot = JSON.parse(json);
        watch.outbox = watch.outbox.filter(
          ({ commandId }) => !watch.snapshot.acknowledged.includes(commandId)
        );
      }),
    listen(onMessage) {
      toPhone = onMessage;
      return () => {};
    }
  });
  const sets = async () =>
    (await store.read(reader => loadSession(reader, session.id))).lifts.flatMap(
      lift => lift.sets
    );
  const resend = () =>
    watch.outbox.forEach(command =>
      air.push(() => toPhone(JSON.stringify(command)))
    );
  async function settle() {
    do {
      resend();
      air.splice(0).forEach(deliver => deliver());
      await sets();
      await pause(2);
      await sets();
    } while (air.length || watch.outbox.length || !watch.snapshot);
  }
  function log() {
    const { sets, lifts, change } = watch.snapshot;
    const set = sets.find(
      set =>
        !watch.outbox.some(
          sent =>
            sent.liftId === set.liftId && sent.plannedIndex === set.plannedIndex
        )
    );
    if (!set) return null;
    const { exerciseId, unit } = lifts.find(lift => lift.liftId === set.liftId);
    const command = {
      ...set,
      exerciseId,
      unit,
      commandId: `c${watch.made++}`,
      seenChange: change,
      loggedAt: store.now()
    };
    watch.outbox.push(command);
    resend();
    return command;
  }
  await settle();
  return { store, session, air, watch, stop, sets, settle, log, toPhone };
}

test('each set is logged once over a link that drops, repeats, delays and reorders', async () => {
  const step = fc.tuple(
    fc.constantFrom('watch', 'phone', 'deliver', 'repeat', 'drop', 'finish'),
    fc.nat()
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 15, maxLength: 30 }),
      async steps => {
        const { store, session, air, stop, sets, settle, log } = await pair();
        const wanted = new Set();
        for (const [kind, n] of steps) {
          const at = n % (air.length || 1);
          if (kind === 'watch') {
            const sent = log();
            if (sent) wanted.add(`${sent.liftId} ${sent.plannedIndex}`);
          } else if (kind === 'phone') {
            await logPlanned(store, session.lifts[n % 2], n % 3);
            wanted.add(`${session.lifts[n % 2].id} ${n % 3}`);
          } else if (kind === 'finish') {
            if ((await sets()).length > 2)
              await finishSession(store, session.id);
          } else {
            if (kind !== 'drop') air[at]?.();
            if (kind !== 'repeat') air.splice(at, 1);
          }
          await pause(1);
        }
        await settle();
        assert.deepEqual(
          (await sets()).map(set => `${set.liftId} ${set.plannedIndex}`).sort(),
          [...wanted].sort()
        );
        stop();
      }
    ),
    { seed: 7, numRuns: 20 }
  );
});

test('a resend never revives a deleted set, but logging it afresh does', async () => {
  const { store, watch, stop, sets, settle, log } = await pair();
  const command = log();
  await settle();
  await changeSet(store, (await sets())[0].id, { deleted: true });
  watch.outbox.push({ ...command, commandId: 'resent' });
  await settle();
  assert.deepEqual(await sets(), []);
  log();
  await settle();
  assert.deepEqual(
    (await sets()).map(set => set.plannedIndex),
    [0]
  );
  stop();
});

test('a bad message changes nothing', async () => {
  const { air, watch, stop, sets, settle, log, toPhone } = await pair();
  const good = log();
  air.length = 0;
  for (const json of [
    null,
    '{',
    'null',
    JSON.stringify({ ...good, count: '5' })
  ])
    toPhone(json);
  watch.outbox = [
    { count: 101 },
    { weight: -1 },
    { plannedIndex: 9 },
    { exerciseId: 'x' }
  ].map((change, n) => ({ ...good, ...change, commandId: `bad${n}` }));
  await settle();
  assert.deepEqual(await sets(), []);
  assert.match(watch.snapshot.notice, /^Not saved/);
  stop();
});
