import type { FastifyInstance } from 'fastify';
import type { ImageGenerator } from './backdrops/painter';
import type { ServerConfig } from './config';
import { createServer } from './createServer';
import { migrate } from './db/migrate';
import { createPool } from './db/pool';

/** Migrates, then serves until SIGTERM or SIGINT. `extend` may add to the app before it listens. */
export async function runServer(
  { databaseUrl, port, trustedProxies, limits }: ServerConfig,
  generator: ImageGenerator | null,
  extend?: (app: FastifyInstance) => void,
): Promise<void> {
  await migrate(databaseUrl).catch((cause) => {
    throw new Error(`The database at DATABASE_URL cannot be used: ${cause.message || cause.code}`);
  });
  const pool = createPool(databaseUrl);
  const app = createServer({ pool, generator, now: Date.now, limits, trustedProxies });
  app.addHook('onClose', () => pool.end());
  extend?.(app);
  const address = await app.listen({ port, host: '0.0.0.0' }).catch((cause) => {
    throw new Error(`PORT ${port} cannot be used: ${cause.message}`);
  });
  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => app.close());
  console.log(`Lamphide's server is listening on port ${new URL(address).port}.`);
}
