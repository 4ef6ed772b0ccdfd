import { z } from 'zod';
import { STAGE_ASPECT } from '@/domain/stage/layout';
import type { Size } from '@/types/geometry';

/** The stage's shape, in the multiples of 64 pixels that generators need. */
export const BACKDROP_SIZE: Size = { width: 448 * STAGE_ASPECT, height: 448 };

/** Room for the longest premise and scene prompt, with the style words and the suffix. */
export const MAX_PROMPT_CHARACTERS = 1_200;

/** How long a phone waits. The server gives up a little sooner, so that it can say why. */
export const BACKDROP_TIMEOUT_MS = 60_000;

export const backdropRequestSchema = z.object({ prompt: z.string().trim().min(1) });

/** `imageUrl` is a landscape JPEG that is kept for a few minutes, and needs no token. */
export const backdropAnswerSchema = z.object({ imageUrl: z.string().min(1) });
export type BackdropAnswer = z.infer<typeof backdropAnswerSchema>;

/** The image's path on our own server, whatever host a proxy has led the server to name. */
export function backdropPathOf(imageUrl: string): string {
  return `/backdrops/${imageUrl.slice(imageUrl.lastIndexOf('/') + 1)}`;
}
