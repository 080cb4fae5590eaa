import { getTableName } from 'drizzle-orm';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { SYNCED_TABLES } from '@/db/synced-tables';
import { startServer } from '@server/start-server';
import { linearLift, openTestStore, train } from '@tests/support/test-store';
import { writeSampleHistory } from '@tools/bench/sample-history';

test('what the app stores comes back from the server unchanged', async t => {
  const { store } = await openTestStore();
  await writeSampleHistory(store, 600);
  await train(store, [linearLift(60)]);
  const changes = [];
  for (const table of SYNCED_TABLES) {
    const rows = await store.read(async ({ db }) => db.select().from(table));
    for (const { id, updatedAt, changeNumber, ...payload } of rows)
      changes.push({ id, entity: getTableName(table), payload, updatedAt });
  }

  const { url, close } = await startServer({ now: store.now });
  t.after(close);
  const headers = { 'content-type': 'application/json', authorization: '' };
  const post = async (path, body) =>
    (
      await fetch(url + path, {
        method: 'POST',
        headers,
        body: JSON.stringify(body)
      })
    ).json();
  const { accessToken } = await post('/auth/register', {
    email: 'a@example.com',
    password: 'long enough'
  });
  headers.authorization = `Bearer ${accessToken}`;

  assert.deepEqual(await post('/sync/push', { changes }), {
    newer: [],
    clamped: []
  });
  const pulled = await (await fetch(`${url}/sync/pull`, { headers })).json();
  assert.deepEqual(pulled.changes, changes);
});
