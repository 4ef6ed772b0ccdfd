import { createServer, type ServerParts } from '@/server/createServer';
import { migrate } from '@/server/db/migrate';
import { createPool } from '@/server/db/pool';
import { DEFAULT_LIMITS, type ServerLimits } from '@/server/limits';
import cors from '@fastify/cors';
import type { Pool } from 'pg';
import { createThrowawayDatabase } from './databases';

export const PREVIEW_ACCESS = { methods: ['GET', 'POST', 'PUT'] };

interface ThrowawayOptions extends Partial<
  Pick<ServerParts, 'generator' | 'now' | 'trustedProxies'>
> {
  limits?: Partial<ServerLimits>;
  /** Gives the address by which the server is to reach its database. */
  routeDatabase?: (url: string) => Promise<string>;
}

export interface ThrowawayServer {
  url: string;
  pool: Pool;
  close: () => Promise<void>;
}

/** The real server on loopback, with a database of its own that goes when it does. */
export async function startThrowawayServer({
  limits,
  routeDatabase,
  ...parts
}: ThrowawayOptions = {}): Promise<ThrowawayServer> {
  const database = await createThrowawayDatabase();
  await migrate(database.url);
  const pool = createPool((await routeDatabase?.(database.url)) ?? database.url);
  const app = createServer({
    pool,
    generator: null,
    now: Date.now,
    trustedProxies: [],
    limits: { ...DEFAULT_LIMITS, ...limits },
    ...parts,
  });
  app.register(cors, PREVIEW_ACCESS);
  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    pool,
    async close() {
      await app.close();
      await pool.end();
      await database.drop();
    },
  };
}
