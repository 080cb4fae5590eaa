import { and, eq, gt, lte, sql } from 'drizzle-orm';

import { SYNC_LIMITS } from '@/sync-protocol/limits';
import { signedOut } from '@server/accounts/tokens.repository';
import type { Database } from '@server/db/open-database';
import { accounts, records } from '@server/db/schema';
import { changeJson, mergePush, type Version } from '@server/sync/push-rules';

export function push(
  db: Database,
  accountId: string,
  pushed: Version[],
  now: number
) {
  return db.transaction(async tx => {
    // The row stays locked until the commit, so an account's sequence numbers
    // become visible in order and a cursor can't pass one that commits late.
    const [account] = await tx
      .update(accounts)
      .set({ lastSequence: sql`${accounts.lastSequence} + ${pushed.length}` })
      .where(eq(accounts.id, accountId))
      .returning();
    if (!account) throw signedOut();

    // The limit keeps the lookup on the ids: a planner without statistics scans the whole account.
    const sameIds = tx
      .select()
      .from(records)
      .where(
        sql`${records.id} = any(string_to_array(${pushed.map(({ id }) => id).join()}, ','))`
      )
      .limit(Number.MAX_SAFE_INTEGER)
      .as('same_ids');
    const stored = await tx
      .select()
      .from(sameIds)
      .where(eq(sameIds.accountId, accountId));
    const { writes, reply } = mergePush(pushed, stored, now);

    // One line a row: JSON holds no raw line break, and this spares escaping it again.
    const column = (field: keyof Version) =>
      sql`string_to_array(${writes.map(row => row[field] ?? '-').join('\n')}, chr(10), '-')`;
    const ids = sql`string_to_array(${writes.map(({ id }) => id).join()}, ',')`;
    await tx.execute(sql`
      insert into records (account_id, entity, id, sequence, updated_at, clamped_from, json)
      select ${accountId}::uuid, entity, id, ${account.lastSequence - pushed.length}::bigint + place, at, claimed, body
      from unnest(${column('entity')}, ${ids}, ${column('updatedAt')}::bigint[], ${column('clampedFrom')}::bigint[], ${column('json')})
        with ordinality as given(entity, id, at, claimed, body, place)
      on conflict (id, entity, account_id) do update set sequence = excluded.sequence,
        updated_at = excluded.updated_at, clamped_from = excluded.clamped_from, json = excluded.json`);
    return reply;
  });
}

/** The reply as JSON text, which the payloads join without being parsed. */
export async function pull(db: Database, accountId: string, since: number) {
  const { entity, id, sequence, updatedAt, clampedFrom, json } = records;
  const order = sql`over (order by ${sequence})`;
  const page = db
    .select({
      entity,
      id,
      sequence,
      updatedAt,
      clampedFrom,
      json,
      bytes: sql`sum(octet_length(${json})) ${order}`.as('bytes'),
      hasMore: sql<boolean>`lead(true, 1, false) ${order}`.as('has_more')
    })
    .from(records)
    .where(and(eq(records.accountId, accountId), gt(sequence, since)))
    .orderBy(sequence)
    .limit(SYNC_LIMITS.changes)
    .as('page');
  const rows = await db
    .select()
    .from(page)
    .where(lte(page.bytes, SYNC_LIMITS.bodyBytes))
    .orderBy(page.sequence);
  const last = rows.at(-1);
  return `{"changes":[${rows.map(changeJson).join()}],"cursor":"${last?.sequence ?? since}","hasMore":${last?.hasMore ?? false}}`;
}
