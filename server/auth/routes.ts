import type { FastifyInstance } from 'fastify';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { spendAllowance, type AddressReader } from '../addresses';
import type { ServerLimits } from '../limits';
import type { Tokens } from './tokens';

interface AuthOptions {
  tokens: Tokens;
  addressOf: AddressReader;
  limits: ServerLimits;
}

export async function authRoutes(
  app: FastifyInstance,
  { tokens, addressOf, limits }: AuthOptions,
): Promise<void> {
  const signIns = new RateLimiterMemory({ points: limits.signInsAnHour, duration: 60 * 60 });

  // Signing in reads no body, so an empty one of any type will do.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', async () => undefined);

  app.post('/auth/anonymous', async (request) => {
    await spendAllowance(signIns, addressOf(request.raw));
    return tokens.issue();
  });
}
