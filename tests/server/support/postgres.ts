import { startServer } from '@server/start-server';
import {
  createScratchDatabase,
  POSTGRES_URL
} from '@tools/node/scratch-database';

export const needsPostgres = {
  skip: !POSTGRES_URL && 'needs PostgreSQL: .ci/with-postgres pnpm test'
};

/** Instances that start at the same moment on one empty database. */
export async function startOnPostgres(count, options = {}) {
  const { databaseUrl, drop } = await createScratchDatabase();
  const instances = await Promise.all(
    Array.from({ length: count }, () =>
      startServer({ ...options, databaseUrl })
    )
  );
  async function close() {
    await Promise.all(instances.map(instance => instance.close()));
    await drop();
  }
  return { instances, databaseUrl, close };
}
