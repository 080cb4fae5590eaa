import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row: the number of the latest commit. */
export const changeCounter = sqliteTable('change_counter', {
  id: integer().primaryKey(),
  value: integer().notNull()
});

/** One row: a random token, renewed whenever finished history changes. */
export const historyRevision = sqliteTable('history_revision', {
  id: integer().primaryKey(),
  token: text().notNull()
});

/** Finished sessions packed by period, for quick replays. It is never synced. */
export const historyPacks = sqliteTable('history_packs', {
  period: integer().primaryKey(),
  /** The format and the period's session count when it was packed. */
  stamp: text().notNull(),
  /** The latest commit that the pack is known to reflect. */
  changeNumber: integer().notNull(),
  packed: text().notNull(),
  /** The lift state at the period's end, from which a replay may go on. */
  checkpoint: text()
});
