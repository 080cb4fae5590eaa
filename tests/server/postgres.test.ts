import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { Client } from 'pg';

import {
  apiClient,
  assertRefused,
  note
} from '@tests/server/support/api-client';
import { needsPostgres, startOnPostgres } from '@tests/server/support/postgres';

describe('concurrent connections to PostgreSQL', needsPostgres, () => {
  let running, api, admin;

  before(async () => {
    running = await startOnPostgres(2);
    api = apiClient(...running.instances);
    admin = new Client(running.databaseUrl);
    await admin.connect();
    // A push of the record "late" writes its rows, then waits to commit while the lock is held.
    await admin.query(`
      create function stall() returns trigger language plpgsql
        as 'begin perform pg_advisory_xact_lock(7); return null; end';
      create constraint trigger stall after insert on records initially deferred
        for each row when (new.id = 'late') execute function stall()`);
  });
  after(async () => {
    await admin.end();
    await running.close();
  });

  const WAITING = `from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

  async function untilWaiting(count, isOver = () => false) {
    while (
      !isOver() &&
      (await admin.query(`select ${WAITING}`)).rowCount < count
    )
      await sleep(5);
  }

  async function stallPush(user) {
    await admin.query('select pg_advisory_lock(7)');
    const reply = user.push(note('late', '', 1));
    await untilWaiting(1);
    return async () => {
      await admin.query('select pg_advisory_unlock(7)');
      return reply;
    };
  }

  it('never lets a cursor pass a change that commits late', async () => {
    const [user, other] = [await api.signUp(), await api.signUp()];
    const commit = await stallPush(user);
    let answered = false;
    const quick = user
      .push(note('quick', '', 1))
      .finally(() => (answered = true));
    await untilWaiting(2, () => answered);
    const during = (await user.pull()).body;
    assert.equal((await other.push(note('a', '', 1))).status, 200);

    await Promise.all([commit(), quick]);
    const seen = [...during.changes, ...(await user.changes(during.cursor))];
    assert.deepEqual(seen.map(({ id }) => id).sort(), ['late', 'quick']);
  });

  it('deletes the rows of a push that commits during the deletion', async () => {
    const user = await api.signUp();
    const count = async () =>
      (await admin.query('select from records')).rowCount;
    const held = await count();
    const commit = await stallPush(user);
    const removal = user.remove();
    await untilWaiting(2);
    await commit();
    assert.equal((await removal).status, 204);
    assert.equal(await count(), held);
  });

  it('stores nothing of a push whose connection is cut, and takes it again', async t => {
    const log = t.mock.method(console, 'error', () => {});
    const user = await api.signUp();
    const commit = await stallPush(user);
    await admin.query(`select pg_terminate_backend(pid, 5000) ${WAITING}`);
    assertRefused(await commit(), 500, 'server_error');
    assert.ok(log.mock.callCount() > 0);
    assert.deepEqual(await user.changes(), []);
    assert.equal((await user.push(note('late', '', 1))).status, 200);
  });

  it('outlives more broken connections than its pool holds', async () => {
    const [{ db }] = running.instances;
    for (let turn = 0; turn < 11; turn++) {
      db.$client.once('acquire', client => client.connection.stream.destroy());
      await assert.rejects(
        db.transaction(async () => {}),
        /begin/
      );
    }
    const user = await apiClient(running.instances[0]).signUp();
    assert.equal((await user.push(note('a', '', 1))).status, 200);
  });

  it('has no secret that another server would share', async t => {
    const elsewhere = await startOnPostgres(1);
    t.after(elsewhere.close);
    const other = apiClient(...elsewhere.instances);
    const { credentials, tokens } = await api.signUp();
    await other.signUp(credentials);
    assertRefused(await other.device(tokens).pull(), 401, 'unauthorized');
    assertRefused(await other.refresh(tokens), 401, 'unauthorized');
  });
});
