import { z } from 'zod';
import { limitedText, TEXT_LIMITS } from '@/domain/text';
import type { Take } from '@/types/take';

export const MAX_TAKE_FRAMES = 40;
export const TAKE_FRAME_GAP_MS = 500;

export const takeSchema = z.object({
  id: z.uuid(),
  title: limitedText(TEXT_LIMITS.scriptTitle),
  createdAt: z.iso.datetime(),
  framePaths: z.array(z.string()).min(1).max(MAX_TAKE_FRAMES),
}) satisfies z.ZodType<Take>;

/** Such as "7 Jan, 19:30", in the phone's own language. */
export function whenRecorded({ createdAt }: Take): string {
  return new Date(createdAt).toLocaleString(undefined, {
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
  });
}
