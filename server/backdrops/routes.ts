import { randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { LRUCache } from 'lru-cache';
import { countCharacters } from '@/domain/text';
import {
  backdropRequestSchema,
  MAX_PROMPT_CHARACTERS,
  type BackdropAnswer,
} from '@/protocol/backdrops';
import { MEGABYTE } from '@/protocol/limits';
import { bearerTokenOf, type Identify } from '../auth/identify';
import { Refused } from '../refusal';
import type { Paint } from './painter';

const IMAGE_LIFETIME_MS = 5 * 60_000;
const MAX_HELD_BYTES = 64 * MEGABYTE;

interface BackdropOptions {
  identify: Identify;
  paint: Paint | null;
}

export async function backdropRoutes(
  app: FastifyInstance,
  { identify, paint }: BackdropOptions,
): Promise<void> {
  const images = new LRUCache<string, Buffer>({
    ttl: IMAGE_LIFETIME_MS,
    ttlAutopurge: true,
    maxSize: MAX_HELD_BYTES,
    sizeCalculation: (jpeg) => jpeg.length,
  });

  app.post('/backdrops', async (request, reply): Promise<BackdropAnswer> => {
    const hangUp = new AbortController();
    reply.raw.once('close', () => hangUp.abort());

    const { memberId } = await identify(bearerTokenOf(request));
    const { prompt } = backdropRequestSchema.parse(request.body);
    if (countCharacters(prompt) > MAX_PROMPT_CHARACTERS) throw new Refused('prompt_too_long');
    if (!paint) throw new Refused('no_generator');

    const name = `${randomUUID()}.jpg`;
    images.set(name, await paint(memberId, prompt, hangUp.signal));
    return { imageUrl: `${request.protocol}://${request.host}/backdrops/${name}` };
  });

  app.get<{ Params: { name: string } }>('/backdrops/:name', async (request, reply) => {
    const jpeg = images.get(request.params.name);
    if (!jpeg) throw new Refused('not_found');
    return reply.type('image/jpeg').send(jpeg);
  });
}
