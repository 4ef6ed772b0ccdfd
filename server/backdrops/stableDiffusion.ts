import axios from 'axios';
import { z } from 'zod';
import { BACKDROP_SIZE } from '@/protocol/backdrops';
import { MEGABYTE } from '@/protocol/limits';
import type { ImageGenerator } from './painter';
import { plainPrompt } from './plainPrompt';

const MAX_ANSWER_BYTES = 32 * MEGABYTE;

const SETTINGS = {
  ...BACKDROP_SIZE,
  // A long prompt pushes "no people" far back, where it counts for little.
  negative_prompt: 'people, person, face, figure, text, watermark, nsfw, gore',
  steps: 20,
  cfg_scale: 7,
  seed: -1,
  batch_size: 1,
};

const answerSchema = z.object({ images: z.array(z.string()).min(1) });

export interface StableDiffusionAccess {
  /** May hold a user name and password, which are sent as Basic credentials. */
  url: string;
  /** Sent as a Bearer token. */
  token?: string;
}

/** Speaks the txt2img API of AUTOMATIC1111, Forge and stable-diffusion.cpp. */
export function createStableDiffusion({ url, token }: StableDiffusionAccess): ImageGenerator {
  return async (prompt, signal) => {
    const { data } = await axios.post(
      '/sdapi/v1/txt2img',
      { prompt: plainPrompt(prompt), ...SETTINGS },
      {
        baseURL: url,
        headers: { Authorization: token && `Bearer ${token}` },
        maxContentLength: MAX_ANSWER_BYTES,
        maxRedirects: 0,
        signal,
      },
    );
    return Buffer.from(answerSchema.parse(data).images[0], 'base64');
  };
}
