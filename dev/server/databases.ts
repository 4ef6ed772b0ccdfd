import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import { DATABASE_TIMEOUT_MS } from '@/server/db/pool';
import { Client, escapeIdentifier } from 'pg';

const ALREADY_EXISTS = '42P04';

function homeUrl(): string {
  const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  return process.env.DATABASE_URL || `postgres://${user}@localhost/postgres`;
}

async function run(statement: string): Promise<void> {
  const client = new Client({
    connectionString: homeUrl(),
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
  });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Makes a database beside the one at DATABASE_URL, or on localhost. Returns its address. */
export async function ensureDatabase(name: string): Promise<string> {
  await run(`CREATE DATABASE ${escapeIdentifier(name)}`).catch((cause) => {
    if (cause.code === ALREADY_EXISTS) return;
    throw new Error(
      `PostgreSQL cannot be used (${cause.message || cause.code}). Start it on localhost, or set DATABASE_URL=postgres://user:password@host/database.`,
    );
  });
  const url = new URL(homeUrl());
  url.pathname = name;
  return url.href;
}

export async function createThrowawayDatabase(): Promise<{
  url: string;
  drop: () => Promise<void>;
}> {
  const name = `lamphide_test_${randomUUID().slice(0, 8)}`;
  return { url: await ensureDatabase(name), drop: () => run(`DROP DATABASE ${name} WITH (FORCE)`) };
}
