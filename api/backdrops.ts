import { isAxiosError } from 'axios';
import { backdropAnswerSchema, backdropPathOf } from '@/protocol/backdrops';
import { ERROR_MESSAGES, refusalSchema } from '@/protocol/errors';
import { SignInError, type ServerClient } from './serverClient';

/** Has a backdrop painted from the prompt, and downloads its JPEG. */
export async function requestBackdrop(
  server: ServerClient,
  prompt: string,
  signal: AbortSignal,
): Promise<Uint8Array> {
  const answer = await server.request({
    method: 'post',
    url: '/backdrops',
    data: { prompt },
    signal,
  });
  const url = backdropPathOf(backdropAnswerSchema.parse(answer.data).imageUrl);
  const image = await server.request<ArrayBuffer>({ url, responseType: 'arraybuffer', signal });
  return new Uint8Array(image.data);
}

export function explainBackdropFailure(error: unknown): string {
  if (error instanceof SignInError) return error.message;
  if (!isAxiosError(error)) return ERROR_MESSAGES.generator_failed;
  const refusal = refusalSchema.safeParse(error.response?.data);
  return ERROR_MESSAGES[refusal.data?.error ?? 'unavailable'];
}
