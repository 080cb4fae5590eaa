import assert from 'node:assert/strict';
import { it } from 'node:test';

import {
  assertRefused,
  newCredentials,
  note
} from '@tests/server/support/api-client';

const MB = 1024 * 1024;
const ROOM_FOR_TEXT = MB - JSON.stringify(note('', '', 0).payload).length;

const notes = (prefix, count, text = '', updatedAt = 2) =>
  Array.from({ length: count }, (_, index) =>
    note(prefix + index, text, updatedAt)
  );

async function pagesOf(user) {
  const pages = [];
  for (let page = { cursor: '', hasMore: true }; page.hasMore;) {
    page = (await user.pull(page.cursor)).body;
    pages.push(page.changes);
  }
  return pages;
}

export function limitsContract(api, clock) {
  it('names every invalid change of a push, and stores none of it', async () => {
    const user = await api.signUp();
    const good = note('a', '', clock.now);
    const bad = [
      { ...good, payload: { ...good.payload, hrvMs: 60 } },
      { ...good, payload: { deleted: false } },
      { ...good, payload: { deleted: false, text: 5 } },
      { ...good, entity: 'health_readings' },
      { ...good, accountId: 'another' },
      ...['', 'a\u0000', '\ud800', 'a\n', 'a"', 'a'.repeat(101)].map(id => ({
        ...good,
        id
      })),
      ...[-1, 1.5, 1e300, '1'].map(updatedAt => ({ ...good, updatedAt })),
      note('large', 'é'.repeat(MB / 2), 1),
      null
    ];
    const reply = await user.push(good, ...bad);
    assertRefused(reply, 400, 'invalid');
    assert.deepEqual(
      reply.body.rejected,
      bad.map((_, index) => index + 1)
    );
    assert.deepEqual(await user.changes(), []);
  });

  it('refuses a body that is no push, and a call that it lacks', async () => {
    const user = await api.signUp();
    const deep = `{"changes":[${'['.repeat(50_000)}${']'.repeat(50_000)}]}`;
    for (const body of ['', '{"changes":[', [], { changes: {} }, deep])
      assertRefused(
        await user.call('POST', '/sync/push', body),
        400,
        'invalid'
      );
    assertRefused(await user.call('GET', '/sync/push'), 404, 'not_found');
  });

  it('refuses over 2,000 changes, a push over 8 MB and a sign-in over 4 KB', async () => {
    const user = await api.signUp();
    for (const reply of [
      await user.push(...notes('a', 2001)),
      await user.push(...notes('a', 8, 'x'.repeat(ROOM_FOR_TEXT))),
      await api.login({ ...newCredentials(), password: 'x'.repeat(4096) })
    ])
      assertRefused(reply, 413, 'too_large');
    assert.deepEqual(await user.changes(), []);
  });

  it('pages by 2,000 changes, with no empty last page', async () => {
    const user = await api.signUp();
    const full = notes('a', 2000);
    await user.push(...full);
    assert.deepEqual(await pagesOf(user), [full]);
    await user.push(note('b', '', 1));
    assert.deepEqual(await pagesOf(user), [full, [note('b', '', 1)]]);
  });

  it('pages by 8 MB, and reads at most 32 MB to answer a push', async () => {
    const user = await api.signUp();
    const large = notes('a', 33, 'x'.repeat(ROOM_FOR_TEXT));
    const upload = async (from, to) =>
      assert.equal((await user.push(...large.slice(from, to))).status, 200);
    await upload(0, 7);
    await upload(7, 12);
    assert.deepEqual(
      (await pagesOf(user)).map(page => page.length),
      [8, 4]
    );

    for (const from of [12, 19, 26]) await upload(from, from + 7);
    assertRefused(await user.push(...notes('a', 33, '', 1)), 413, 'too_large');
  });
}
