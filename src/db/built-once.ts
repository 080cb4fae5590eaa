import type { Reader } from '@/db/store.types';

/** For a query on the path of logging a set: Drizzle takes longer to build one than SQLite to run it. */
export function builtOnce<Query>(
  build: (db: Reader['db']) => Query
): (reader: Reader) => Query {
  const built = new WeakMap<Reader['db'], Query>();
  return ({ db }) => {
    const query = built.get(db) ?? build(db);
    built.set(db, query);
    return query;
  };
}
