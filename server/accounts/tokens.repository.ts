import { and, eq, gt, lte, or, sql } from 'drizzle-orm';
import { createHash, randomBytes } from 'node:crypto';

import type { Tokens } from '@/sync-protocol/auth.schema';
import { REFRESH_RETRY_MS, TOKEN_LIFE_MS } from '@server/accounts/policy';
import type { Database } from '@server/db/open-database';
import { accounts, tokens } from '@server/db/schema';
import { Refusal } from '@server/refusal';

export const digest = (text: string) =>
  createHash('sha256').update(text).digest('base64url');
export const signedOut = () => new Refusal('unauthorized', 'Sign in again.');

const randomToken = () => randomBytes(32).toString('base64url');
const live = (kind: 'access' | 'refresh', token: string, now: number) =>
  and(
    eq(tokens.hash, digest(token)),
    eq(tokens.kind, kind),
    gt(tokens.expiresAt, now)
  );

export async function issueTokens(
  db: Database,
  accountId: string,
  now: number,
  parentHash?: string
): Promise<Tokens> {
  const pair = { accessToken: randomToken(), refreshToken: randomToken() };
  await db.insert(tokens).values(
    (['access', 'refresh'] as const).map(kind => ({
      hash: digest(pair[`${kind}Token`]),
      accountId,
      kind,
      parentHash,
      expiresAt: now + TOKEN_LIFE_MS[kind]
    }))
  );
  return pair;
}

/** A retry ends the pair that its first try gave, so only one line of tokens lives on. */
export function rotateTokens(db: Database, refreshToken: string, now: number) {
  return db.transaction(async tx => {
    const [used] = await tx
      .update(tokens)
      .set({
        expiresAt: sql`least(${tokens.expiresAt}, ${now + REFRESH_RETRY_MS})`
      })
      .where(live('refresh', refreshToken, now))
      .returning();
    if (!used) throw signedOut();
    await tx
      .delete(tokens)
      .where(
        and(
          eq(tokens.accountId, used.accountId),
          or(
            lte(tokens.expiresAt, now),
            eq(tokens.parentHash, used.hash),
            eq(tokens.hash, used.parentHash ?? '')
          )
        )
      );
    return issueTokens(tx, used.accountId, now, used.hash);
  });
}

export async function accountOf(
  db: Database,
  accessToken: string,
  now: number
) {
  const [row] = await db
    .select()
    .from(tokens)
    .innerJoin(accounts, eq(accounts.id, tokens.accountId))
    .where(live('access', accessToken, now));
  if (!row) throw signedOut();
  return row.accounts;
}
