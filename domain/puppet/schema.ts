import { z } from 'zod';
import { limitedText, TEXT_LIMITS } from '@/domain/text';
import { PART_KINDS, PUPPET_STAGES, type PartArt, type PuppetSummary } from '@/types/puppet';
import { FIGURE_SIZE, PARENT_KINDS } from './skeleton';

/** Android cannot read back a stored record of more than about 2 MB. */
export const MAX_PART_BYTES = 1_500_000;

// What JSON adds round each path: quotes, a comma and, for a fill, its keys and colour.
const BYTES_ROUND_A_CUT = 3;
const BYTES_ROUND_A_FILL = 30;

/** The room that a part's geometry takes when stored. Paths are ASCII: one byte a character. */
export function partBytes(part: Pick<PartArt, 'outlinePath' | 'cutPaths' | 'fills'>): number {
  let bytes = part.outlinePath.length;
  for (const path of part.cutPaths) bytes += path.length + BYTES_ROUND_A_CUT;
  for (const { path } of part.fills) bytes += path.length + BYTES_ROUND_A_FILL;
  return bytes;
}

const ENCODED_RINGS = /^(?:M-?\d+[ -]\d+l[\d -]*z)*$/;
const NUMBER_FAR_OUTSIDE_THE_FIGURE = /\d{6}/;

const pathSchema = z
  .string()
  .refine((path) => ENCODED_RINGS.test(path) && !NUMBER_FAR_OUTSIDE_THE_FIGURE.test(path));

const coordinateSchema = z.number().min(0).max(FIGURE_SIZE);

export const partArtSchema = z
  .object({
    kind: z.enum(PART_KINDS),
    outlinePath: pathSchema,
    cutPaths: z.array(pathSchema),
    fills: z.array(z.object({ path: pathSchema, color: z.string().regex(/^#[\da-f]{6}$/i) })),
    pivotX: coordinateSchema,
    pivotY: coordinateSchema,
    parentKind: z.enum(PART_KINDS).nullable(),
  })
  .refine((part) => part.parentKind === PARENT_KINDS[part.kind], 'It hangs from the wrong part.')
  .refine(
    (part) => partBytes(part) <= MAX_PART_BYTES,
    'It is too large.',
  ) satisfies z.ZodType<PartArt>;

/** A figure that can be drawn: each of the seven parts once, with an outline. */
export const figureSchema = z
  .array(partArtSchema)
  .length(PART_KINDS.length)
  .refine(
    (parts) =>
      PART_KINDS.every((kind) => parts.some((part) => part.kind === kind && part.outlinePath)),
    'A part is missing.',
  );

export const puppetNameSchema = limitedText(TEXT_LIMITS.puppetName);

export const puppetSummarySchema = z.object({
  id: z.uuid(),
  name: puppetNameSchema,
  templateId: z.string().nullable(),
  stage: z.enum(PUPPET_STAGES),
  thumbnailPath: z.string().nullable(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
}) satisfies z.ZodType<PuppetSummary>;
