import { randomBytes } from 'node:crypto';
import { Client } from 'pg';

/** A PostgreSQL server on which databases may be made. `.ci/with-postgres` starts one. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function administer(statement: string) {
  if (!POSTGRES_URL) throw new Error('Set TEST_DATABASE_URL.');
  const client = new Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createScratchDatabase() {
  const name = `scratch_${randomBytes(8).toString('hex')}`;
  await administer(`create database ${name}`);
  const url = new URL(POSTGRES_URL!);
  url.pathname = name;
  return {
    databaseUrl: url.href,
    drop: () => administer(`drop database ${name} with (force)`)
  };
}
