import { eq, sql } from 'drizzle-orm';

import { changeCounter } from '@/db/schema/bookkeeping.schema';
import type { Reader, Writer } from '@/db/store.types';
import type { SyncedTable } from '@/db/synced-tables';

export function createWriter(reader: Reader, effects: (() => void)[]): Writer {
  const { db } = reader;
  let counted: Promise<number> | undefined;

  const changeNumber = () =>
    (counted ??= db
      .values<[number]>(
        sql`insert into ${changeCounter} values (1, 1)
            on conflict do update set value = value + 1 returning value`
      )
      .then(([row]) => Number(row?.[0])));

  // An edit must beat the version that it replaces, even if the clock went back.
  const editStamp = async (table: SyncedTable) => ({
    changeNumber: await changeNumber(),
    updatedAt: sql`max(${reader.now()}, ${table.updatedAt} + 1)`
  });

  return {
    ...reader,
    changeNumber,
    async put(table: SyncedTable, row: object) {
      const stamp = await editStamp(table);
      const fresh = {
        deleted: false,
        ...row,
        ...stamp,
        updatedAt: reader.now()
      };
      await db
        .insert(table)
        .values(fresh as SyncedTable['$inferInsert'])
        .onConflictDoUpdate({ target: table.id, set: { ...fresh, ...stamp } });
    },
    async patch(table: SyncedTable, target, changes: object) {
      await db
        .update(table)
        .set({ ...changes, ...(await editStamp(table)) })
        .where(typeof target === 'string' ? eq(table.id, target) : target);
    },
    afterCommit: effect => void effects.push(effect)
  };
}
