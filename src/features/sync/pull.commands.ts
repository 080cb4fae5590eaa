import * as v from 'valibot';

import { requireLink } from '@/features/sync/account/account.store';
import {
  signedInRequest,
  type Connection
} from '@/features/sync/account/signed-in-request';
import { settleTwins } from '@/features/sync/join-account.commands';
import { mergeRows } from '@/features/sync/merge.repository';
import { mergePreferences } from '@/features/sync/queue/preferences.store';
import { storedQueue, updateQueue } from '@/features/sync/queue/queue.store';
import { refusalOf } from '@/features/sync/request';
import { SyncError } from '@/features/sync/sync-error';
import { pullReplySchema } from '@/sync-protocol/changes.schema';

const anyPage = v.object({ changes: v.array(v.unknown()) });

async function fetchPage(connection: Connection, pageSize: number) {
  const { cursor } = storedQueue.read(connection.store);
  const since = cursor === null ? '' : `since=${encodeURIComponent(cursor)}&`;
  const reply = await signedInRequest(connection, {
    method: 'GET',
    path: `/sync/pull?${since}limit=${pageSize}`
  });
  const page = v.safeParse(pullReplySchema, reply.body, { abortEarly: true });
  if (page.success) return page.output;
  // Passing over a record that can't be read would lose it for good, so the cursor waits.
  throw v.is(anyPage, reply.body)
    ? new SyncError('outdated')
    : refusalOf(reply);
}

/** Takes everything that the server has past the cursor, one commit a page. */
export async function pull(
  connection: Connection,
  pageSize: number
): Promise<void> {
  const { store, link } = connection;
  for (let more = true; more;) {
    const { changes, cursor, hasMore } = await fetchPage(connection, pageSize);
    if (changes.length > 0)
      await store.write(async writer => {
        requireLink(store, link);
        await mergeRows(writer, changes);
        requireLink(store, link);
      });
    requireLink(store, link);
    updateQueue(store, ({ heldPreferences }) => ({
      cursor,
      heldPreferences: [
        ...heldPreferences,
        ...changes.filter(({ entity }) => entity === 'preferences')
      ]
    }));
    more = hasMore;
  }

  const { heldPreferences, joining } = storedQueue.read(store);
  mergePreferences(store, heldPreferences);
  if (joining) await store.write(settleTwins);
  requireLink(store, link);
  updateQueue(store, () => ({ heldPreferences: [], joining: false }));
}
