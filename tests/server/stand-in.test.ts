import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  apiClient,
  assertRefused,
  note
} from '@tests/server/support/api-client';
import { createSyncStandIn } from '@tests/support/sync-stand-in';

test('the stand-in delays, fails and refuses on demand', async () => {
  const standIn = createSyncStandIn();
  const user = await apiClient(standIn).signUp();
  standIn.faults.push(
    { fail: 'request' },
    { fail: 'reply' },
    { refuse: 'upgrade_needed' },
    { delayMs: 60_000 }
  );

  await assert.rejects(user.push(note('unsent', '', 1)), TypeError);
  await assert.rejects(user.push(note('unanswered', '', 1)), TypeError);
  assertRefused(await user.push(note('refused', '', 1)), 403, 'upgrade_needed');
  await assert.rejects(
    standIn.fetch(`${standIn.url}/sync/pull`, {
      signal: AbortSignal.timeout(1)
    }),
    { name: 'AbortError' }
  );
  assert.deepEqual(await user.changes(), [note('unanswered', '', 1)]);
});
