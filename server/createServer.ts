import Fastify, { type FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import { createAddressReader } from './addresses';
import { createIdentifier } from './auth/identify';
import { authRoutes } from './auth/routes';
import { createTokens } from './auth/tokens';
import { createPainter, type ImageGenerator } from './backdrops/painter';
import { createQuota } from './backdrops/quota';
import { backdropRoutes } from './backdrops/routes';
import { query } from './db/pool';
import type { ServerLimits } from './limits';
import { Refused, replyWithRefusal } from './refusal';
import { assetRoutes } from './rooms/assetRoutes';
import { createHouse } from './rooms/house';
import { createSocketServer, messengerOf, roomSockets } from './rooms/sockets';

const SWEEP_INTERVAL_MS = 60 * 60_000;
/** Ends an upload that has stalled, which would otherwise hold its share of memory for ever. */
const REQUEST_TIMEOUT_MS = 120_000;

export interface ServerParts {
  pool: Pool;
  /** Null when the server cannot paint backdrops. */
  generator: ImageGenerator | null;
  /** The time, as `Date.now` gives it. */
  now: () => number;
  limits: ServerLimits;
  trustedProxies: string[];
}

export function createServer({
  pool,
  generator,
  now,
  limits,
  trustedProxies,
}: ServerParts): FastifyInstance {
  const app = Fastify({
    trustProxy: trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    forceCloseConnections: true,
    frameworkErrors: (error, _request, reply) => replyWithRefusal(reply, error),
  });
  const addressOf = createAddressReader(trustedProxies);
  const tokens = createTokens(pool, now);
  const quota = createQuota(pool, now, limits);
  const io = createSocketServer(app);
  const house = createHouse(messengerOf(io), now, limits);
  const identify = createIdentifier(
    tokens,
    (tokenHash) => house.placeOf({ tokenHash })?.seat.connection.memberId,
  );

  app.setErrorHandler((error, _request, reply) => replyWithRefusal(reply, error));
  app.setNotFoundHandler((_request, reply) => replyWithRefusal(reply, new Refused('not_found')));
  // A phone's HTTP cache would keep a room's art on disk after the room has ended.
  app.addHook('onRequest', async (_request, reply) => {
    reply.headers({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
  });

  app.get('/health', () => query(pool, 'SELECT 1').then(() => ({ status: 'ok' })));
  app.register(authRoutes, { tokens, addressOf, limits });
  app.register(roomSockets, { io, house, identify, addressOf, now, limits });
  app.register(assetRoutes, { identify, house });
  app.register(backdropRoutes, {
    identify,
    paint: generator && createPainter(generator, quota, limits),
  });

  // A sweep that finds the database away is made up for by the next.
  async function sweep(): Promise<void> {
    await Promise.allSettled([tokens.sweep(), quota.sweep()]);
  }
  const sweeping = setInterval(sweep, SWEEP_INTERVAL_MS);
  app.addHook('onReady', sweep);
  app.addHook('onClose', async () => clearInterval(sweeping));
  return app;
}
