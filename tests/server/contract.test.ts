import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, it } from 'node:test';

import * as v from 'valibot';

import { pullReplySchema } from '@/sync-protocol/changes.schema';
import { TOKEN_LIFE_MS, TRIAL_MS } from '@server/accounts/policy';
import { startServer } from '@server/start-server';
import { createSyncStandIn } from '@tests/support/sync-stand-in';

const TARGETS = {
  'the stand-in': createSyncStandIn,
  'the embedded server': startServer
};

const note = (id, text, updatedAt) => ({
  id,
  entity: 'exercise_notes',
  payload: { deleted: false, text },
  updatedAt
});

for (const [name, start] of Object.entries(TARGETS)) {
  describe(name, () => {
    let now = Date.UTC(2027, 0, 4);
    let api;
    before(async () => (api = await start({ now: () => now })));
    after(() => api.close?.());

    async function call(method, path, body, token) {
      const response = await (api.fetch ?? fetch)(api.url + path, {
        method,
        headers: {
          ...(body && { 'content-type': 'application/json' }),
          ...(token && { authorization: `Bearer ${token}` })
        },
        body: body && JSON.stringify(body)
      });
      const text = await response.text();
      return { status: response.status, body: text && JSON.parse(text) };
    }

    async function signUp() {
      const credentials = {
        email: `${randomUUID()}@example.com`,
        password: 'a long enough one'
      };
      let { body: tokens } = await call('POST', '/auth/register', credentials);
      return {
        credentials,
        push: (...changes) =>
          call('POST', '/sync/push', { changes }, tokens.accessToken),
        pull: (query = '') =>
          call('GET', `/sync/pull${query}`, null, tokens.accessToken),
        remove: () => call('DELETE', '/account', null, tokens.accessToken),
        async refresh() {
          tokens = (
            await call('POST', '/auth/refresh', {
              refreshToken: tokens.refreshToken
            })
          ).body;
        }
      };
    }

    it('stores a repeated push once, for its own account only', async () => {
      const [owner, other] = [await signUp(), await signUp()];
      const change = note(randomUUID(), 'Seat on 4', now);
      await owner.push(change);
      assert.equal((await owner.push(change)).status, 200);

      const page = v.parse(pullReplySchema, (await owner.pull()).body);
      assert.deepEqual(page.changes, [change]);
      assert.deepEqual(
        (await owner.pull(`?since=${page.cursor}`)).body.changes,
        []
      );
      assert.deepEqual((await other.pull()).body.changes, []);
    });

    it('answers an older change with the newer one', async () => {
      const user = await signUp();
      const newer = note(randomUUID(), 'new', now);
      await user.push(newer);
      const { status, body } = await user.push(note(newer.id, 'old', now - 1));
      assert.deepEqual([status, body.newer], [409, [newer]]);
    });

    it('does not let a clock in the future win for ever', async () => {
      const user = await signUp();
      const id = randomUUID();
      await user.push(note(id, 'future', now + TRIAL_MS));
      await user.push(note(id, 'later', ++now));
      assert.equal((await user.pull()).body.changes[0].payload.text, 'later');
    });

    it('refuses a field that it does not know', async () => {
      const user = await signUp();
      const change = note(randomUUID(), '', now);
      const { status } = await user.push({
        ...change,
        payload: { ...change.payload, hrvMs: 60 }
      });
      assert.equal(status, 400);
      assert.deepEqual((await user.pull()).body.changes, []);
    });

    it('asks for a refresh, and after 14 days for an entitlement', async () => {
      const user = await signUp();
      now += TOKEN_LIFE_MS.access;
      assert.equal((await user.pull()).status, 401);
      await user.refresh();
      assert.equal((await user.pull()).status, 200);
      now += TRIAL_MS;
      await user.refresh();
      assert.equal((await user.pull()).status, 403);
    });

    it('ends the tokens and sign-in of a deleted account', async () => {
      const user = await signUp();
      assert.equal((await user.remove()).status, 204);
      assert.equal((await user.pull()).status, 401);
      assert.equal(
        (await call('POST', '/auth/login', user.credentials)).status,
        401
      );
    });
  });
}
