import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid
} from 'drizzle-orm/pg-core';

import type { Entity } from '@/sync-protocol/payloads.schema';

const number = () => bigint({ mode: 'number' });

export const accounts = pgTable('accounts', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  createdAt: number().notNull(),
  entitled: boolean().notNull().default(false),
  lastSequence: number().notNull().default(0)
});

const owner = () =>
  uuid()
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' });

export const tokens = pgTable(
  'tokens',
  {
    hash: text().primaryKey(),
    accountId: owner(),
    kind: text({ enum: ['access', 'refresh'] }).notNull(),
    /** The refresh token that was traded for this one. */
    parentHash: text(),
    expiresAt: number().notNull()
  },
  table => [index('tokens_by_account').on(table.accountId)]
);

/** The records and their change log in one: a write moves its record to the log's end. */
export const records = pgTable(
  'records',
  {
    accountId: owner(),
    entity: text().$type<Entity>().notNull(),
    id: text().notNull(),
    sequence: number().notNull(),
    updatedAt: number().notNull(),
    clampedFrom: number(),
    json: text().notNull()
  },
  table => [
    primaryKey({ columns: [table.id, table.entity, table.accountId] }),
    uniqueIndex('records_by_sequence').on(table.accountId, table.sequence)
  ]
);

export const attempts = pgTable(
  'attempts',
  {
    key: text().primaryKey(),
    count: integer().notNull(),
    expiresAt: number().notNull()
  },
  table => [index('attempts_by_expiry').on(table.expiresAt)]
);
