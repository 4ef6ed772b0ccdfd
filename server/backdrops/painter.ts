import PQueue from 'p-queue';
import sharp from 'sharp';
import { BACKDROP_SIZE } from '@/protocol/backdrops';
import type { ServerLimits } from '../limits';
import { Refused } from '../refusal';
import type { Quota } from './quota';

/** Gives an encoded picture of the prompt. It stops when the signal is aborted. */
export type ImageGenerator = (prompt: string, signal: AbortSignal) => Promise<Uint8Array>;

/** Gives a JPEG, or refuses. */
export type Paint = (memberId: string, prompt: string, cancelled: AbortSignal) => Promise<Buffer>;

/** Generators write the prompt into the file. Encoding it afresh leaves all that behind. */
function withoutMetadata(image: Uint8Array): Promise<Buffer> {
  return sharp(image)
    .resize({ ...BACKDROP_SIZE, withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer();
}

/** A generator paints one picture at a time, so requests wait in a short queue. */
export function createPainter(generate: ImageGenerator, quota: Quota, limits: ServerLimits): Paint {
  const queue = new PQueue({ concurrency: 1 });

  return async (memberId, prompt, cancelled) => {
    const deadline = AbortSignal.timeout(limits.backdropDeadlineMs);
    const signal = AbortSignal.any([cancelled, deadline]);
    const giveBack = await quota.take(memberId);
    let hasStarted = false;

    function paintNow(): Promise<Uint8Array> {
      hasStarted = true;
      return generate(prompt, signal);
    }

    try {
      if (queue.size >= limits.backdropsWaiting) throw new Refused('generator_busy');
      return await withoutMetadata(await queue.add(paintNow, { signal }));
    } catch (error) {
      // The generator finishes a picture that is cancelled half-way, so that one still counts.
      if (!(hasStarted && cancelled.aborted)) await giveBack();
      if (error instanceof Refused) throw error;
      throw new Refused(deadline.aborted ? 'generator_timeout' : 'generator_failed');
    }
  };
}
