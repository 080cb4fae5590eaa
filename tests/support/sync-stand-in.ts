import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import {
  loginSchema,
  refreshSchema,
  registerSchema
} from '@/sync-protocol/auth.schema';
import { SYNC_LIMITS } from '@/sync-protocol/limits';
import {
  ATTEMPTS,
  REFRESH_RETRY_MS,
  TOKEN_LIFE_MS,
  TRIAL_MS
} from '@server/accounts/policy';
import { parse, Refusal } from '@server/refusal';
import {
  changeJson,
  cursorSchema,
  keyOf,
  mergePush,
  readPush
} from '@server/sync/push-rules';

/**
 * The sync API in memory, as a `fetch`. Each call takes the next of `faults`:
 * `{ delayMs }`, `{ fail: 'request' | 'reply' }` or `{ refuse: RefusalCode }`.
 */
export function createSyncStandIn({ now = Date.now } = {}) {
  const accounts = new Map();
  const tokens = new Map();
  const attempts = new Map();
  const faults = [];

  function issue(account, parent = undefined) {
    const [accessToken, refreshToken] = ['access', 'refresh'].map(kind => {
      const token = randomUUID();
      tokens.set(token, {
        account,
        kind,
        parent,
        expiresAt: now() + TOKEN_LIFE_MS[kind]
      });
      return token;
    });
    return { accessToken, refreshToken };
  }

  function live(kind, token) {
    const held = tokens.get(token);
    if (
      held?.kind !== kind ||
      held.expiresAt <= now() ||
      accounts.get(held.account.email) !== held.account
    )
      throw new Refusal('unauthorized', 'Sign in again.');
    return held;
  }

  function payer(token) {
    const { account } = live('access', token);
    if (!account.entitled && now() >= account.createdAt + TRIAL_MS)
      throw new Refusal('upgrade_needed', 'Cloud sync needs the paid tier.');
    return account;
  }

  const calls = {
    'POST /auth/register'({ body }) {
      const given = parse(registerSchema, body);
      if (accounts.has(given.email))
        throw new Refusal('email_taken', 'That email has an account.');
      accounts.set(given.email, {
        ...given,
        createdAt: now(),
        sequence: 0,
        records: new Map()
      });
      return Response.json(issue(accounts.get(given.email)), { status: 201 });
    },
    'POST /auth/login'({ body }) {
      const { email, password } = parse(loginSchema, body);
      const recent = (attempts.get(email) ?? []).filter(
        at => at > now() - ATTEMPTS.windowMs
      );
      if (recent.length >= ATTEMPTS.perEmail)
        throw new Refusal('too_many_attempts', 'Too many attempts.');
      attempts.set(email, [...recent, now()]);
      if (accounts.get(email)?.password !== password)
        throw new Refusal('wrong_credentials', 'Wrong email or password.');
      attempts.delete(email);
      return Response.json(issue(accounts.get(email)));
    },
    'POST /auth/refresh'({ body }) {
      const { refreshToken } = parse(refreshSchema, body);
      const used = live('refresh', refreshToken);
      used.expiresAt = Math.min(used.expiresAt, now() + REFRESH_RETRY_MS);
      for (const [token, { parent }] of tokens)
        if (parent === refreshToken || token === used.parent)
          tokens.delete(token);
      return Response.json(issue(used.account, refreshToken));
    },
    'POST /sync/push'({ body, token }) {
      const account = payer(token);
      const pushed = readPush(body);
      const stored = pushed.flatMap(
        version => account.records.get(keyOf(version)) ?? []
      );
      const { writes, reply } = mergePush(pushed, stored, now());
      for (const version of writes)
        account.records.set(keyOf(version), {
          ...version,
          sequence: ++account.sequence
        });
      return Response.json(reply, { status: reply.newer.length ? 409 : 200 });
    },
    'GET /sync/pull'({ query, token }) {
      const { records } = payer(token);
      const since = parse(cursorSchema, query.get('since') ?? undefined);
      const after = [...records.values()]
        .filter(row => row.sequence > since)
        .sort((a, b) => a.sequence - b.sequence);
      let bytes = 0;
      const page = after
        .slice(0, SYNC_LIMITS.changes)
        .filter(
          row => (bytes += Buffer.byteLength(row.json)) <= SYNC_LIMITS.bodyBytes
        );
      return Response.json({
        changes: page.map(row => JSON.parse(changeJson(row))),
        cursor: String(page.at(-1)?.sequence ?? since),
        hasMore: page.length < after.length
      });
    },
    'DELETE /account'({ token }) {
      accounts.delete(live('access', token).account.email);
      return new Response(null, { status: 204 });
    }
  };

  async function answer(request, refuse) {
    const { pathname, searchParams: query } = new URL(request.url);
    const call = calls[`${request.method} ${pathname}`];
    const text = await request.text();
    if (refuse || !call) throw new Refusal(refuse ?? 'not_found', 'Refused.');
    if (Buffer.byteLength(text) > SYNC_LIMITS.bodyBytes)
      throw new Refusal('too_large', 'That request is too large.');
    return call({
      query,
      body: text && JSON.parse(text),
      token: request.headers.get('authorization')?.slice('Bearer '.length)
    });
  }

  return {
    url: 'http://127.0.0.1',
    faults,
    setEntitled: (email, entitled) =>
      void (accounts.get(email).entitled = entitled),
    async fetch(input, init = undefined) {
      const request = new Request(input, init);
      const { delayMs, fail, refuse } = faults.shift() ?? {};
      if (delayMs) await sleep(delayMs, null, { signal: init?.signal });
      if (fail === 'request') throw new TypeError('Network request failed');
      const response = await answer(request, refuse).catch(error => {
        if (!(error instanceof Refusal)) throw error;
        return Response.json(error.body, { status: error.status });
      });
      if (fail === 'reply') throw new TypeError('Network request failed');
      return response;
    }
  };
}
