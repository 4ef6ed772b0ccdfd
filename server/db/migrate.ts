import { join } from 'node:path';
import { runner } from 'node-pg-migrate';
import { DATABASE_TIMEOUT_MS } from './pool';

export async function migrate(databaseUrl: string): Promise<void> {
  await runner({
    databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: DATABASE_TIMEOUT_MS },
    dir: join(__dirname, 'migrations'),
    migrationsTable: 'migrations',
    direction: 'up',
    // Two servers that start together take turns.
    advisoryLockMode: 'wait',
    log: () => {},
  });
}
