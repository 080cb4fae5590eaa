import assert from 'node:assert/strict';
import { it } from 'node:test';

import { DAY_MS } from '@/lib/durations';
import { assertRefused } from '@tests/server/support/api-client';

const assertSignedOut = async reply =>
  assertRefused(await reply, 401, 'unauthorized');

export function tokensContract(api, clock) {
  it('takes nothing but an access token as a bearer', async () => {
    const user = await api.signUp();
    const { accessToken, refreshToken } = user.tokens;
    await assertSignedOut(api.call('GET', '/sync/pull'));
    for (const token of ['', `${accessToken}x`, refreshToken]) {
      const stranger = api.device({ accessToken: token });
      await assertSignedOut(stranger.pull());
      await assertSignedOut(stranger.push());
      await assertSignedOut(stranger.remove());
    }
    for (const token of [accessToken, '\u0000.\ud800'])
      await assertSignedOut(api.refresh({ refreshToken: token }));
    assert.equal((await user.pull()).status, 200);
  });

  it('ends an access token after 15 minutes', async () => {
    const user = await api.signUp();
    clock.now += 15 * 60_000 - 1;
    assert.equal((await user.pull()).status, 200);
    clock.now += 1;
    await assertSignedOut(user.pull());
    await user.refresh();
    assert.equal((await user.pull()).status, 200);
  });

  it('ends a refresh token after 90 days without use', async () => {
    const user = await api.signUp();
    for (let turn = 0; turn < 2; turn++) {
      clock.now += 90 * DAY_MS - 1;
      await user.refresh();
    }
    clock.now += 90 * DAY_MS;
    await assertSignedOut(api.refresh(user.tokens));
  });

  it('lets a refresh whose reply was lost be tried again, days later', async () => {
    const user = await api.signUp();
    await api.refresh(user.tokens);
    clock.now += 3 * DAY_MS;
    const lost = await api.refresh(user.tokens);
    await user.refresh();
    assert.equal((await user.pull()).status, 200);
    await assertSignedOut(api.device(lost.body).pull());
    await user.refresh();
  });

  for (const use of ['pull', 'refresh'])
    it(`ends that sign-in alone when an old refresh token returns after a ${use}`, async () => {
      const user = await api.signUp();
      const second = await api.signIn(user);
      const old = user.tokens;
      await user.refresh();
      assert.notEqual(user.tokens.refreshToken, old.refreshToken);
      await user[use]();

      await assertSignedOut(api.refresh(old));
      await assertSignedOut(user.pull());
      await assertSignedOut(api.refresh(user.tokens));
      assert.equal((await second.pull()).status, 200);
    });

  it('leaves one live pair when a token is traded several times at once', async () => {
    const { tokens } = await api.signUp();
    const replies = await Promise.all([1, 2, 3].map(() => api.refresh(tokens)));
    const pulls = await Promise.all(
      replies.map(({ body }) => api.device(body).pull())
    );
    assert.deepEqual(pulls.map(({ status }) => status).sort(), [200, 401, 401]);
  });
}
