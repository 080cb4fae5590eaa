import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

export const note = (id, text, updatedAt) => ({
  id,
  entity: 'exercise_notes',
  payload: { deleted: false, text },
  updatedAt
});

export const newCredentials = () => ({
  email: `${randomUUID()}@example.com`,
  password: 'a long enough one'
});

export function assertRefused({ status, body }, ...expected) {
  assert.deepEqual([status, body.error], expected);
  assert.match(body.message, /\w/);
}

/** A client that calls each of the instances in turn. A string body is sent as it is. */
export function apiClient(...instances) {
  let turn = 0;

  async function call(method, path, body = undefined, headers = {}) {
    const instance = instances[turn++ % instances.length];
    const response = await (instance.fetch ?? fetch)(instance.url + path, {
      method,
      headers: { 'content-type': 'application/json', ...headers },
      body: typeof body === 'string' ? body : JSON.stringify(body)
    });
    const text = await response.text();
    return {
      status: response.status,
      headers: response.headers,
      body: text && JSON.parse(text)
    };
  }

  const register = body => call('POST', '/auth/register', body);
  const login = body => call('POST', '/auth/login', body);
  const refresh = ({ refreshToken }) =>
    call('POST', '/auth/refresh', { refreshToken });

  function device(tokens, credentials = undefined) {
    const self = {
      tokens,
      credentials,
      call: (method, path, body = undefined, headers = {}) =>
        call(method, path, body, {
          authorization: `Bearer ${self.tokens.accessToken}`,
          ...headers
        }),
      push: (...changes) => self.call('POST', '/sync/push', { changes }),
      pull: (since = '') =>
        self.call('GET', `/sync/pull${since && `?since=${since}`}`),
      changes: async (since = '') => (await self.pull(since)).body.changes,
      remove: () => self.call('DELETE', '/account'),
      async refresh() {
        const { status, body } = await refresh(self.tokens);
        assert.equal(status, 200);
        self.tokens = body;
      }
    };
    return self;
  }

  async function signUp(credentials = newCredentials()) {
    const { status, body } = await register(credentials);
    assert.equal(status, 201);
    return device(body, credentials);
  }

  async function signIn({ credentials }) {
    const { status, body } = await login(credentials);
    assert.equal(status, 200);
    return device(body, credentials);
  }

  return { call, register, login, refresh, device, signUp, signIn };
}
