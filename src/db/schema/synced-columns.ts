import { integer, text } from 'drizzle-orm/sqlite-core';

/** What every row of the lifter's data carries, so that devices can merge it. */
export const syncedColumns = {
  id: text().primaryKey(),
  updatedAt: integer().notNull(),
  /** The number of the commit that last wrote the row on this device. */
  changeNumber: integer().notNull(),
  deleted: integer({ mode: 'boolean' }).notNull().default(false)
};
