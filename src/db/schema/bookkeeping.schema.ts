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
