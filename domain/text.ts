import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

/** The most characters that each piece of text may hold. */
export const TEXT_LIMITS = {
  puppetName: 40,
  scriptTitle: 60,
  premise: 500,
  roleName: 30,
  narration: 1000,
  scenePrompt: 300,
  branchLabel: 20,
  nickname: 20,
} as const;

// The longest emoji has 15 code units. Without a bound, stacked accents could be of any size.
const MAX_CODE_UNITS_A_CHARACTER = 16;

/** Counts as a reader would: 影 is one character, and so is a family emoji. */
export function countCharacters(text: string): number {
  return Math.max(countGraphemes(text), Math.ceil(text.length / MAX_CODE_UNITS_A_CHARACTER));
}

/** The one rule for limited text, shared by forms, stored records and the server. */
export function limitedText(limit: number): z.ZodString {
  return z
    .string()
    .refine(
      (text) => text.length <= limit || countCharacters(text) <= limit,
      `Use at most ${limit} characters.`,
    );
}

/** A name or label in a form: the spaces round it are dropped, and something must be left. */
export function requiredText(limit: number, whenMissing: string): z.ZodType<string, string> {
  return z.string().trim().min(1, whenMissing).pipe(limitedText(limit));
}

/** As much of the text as fits the limit, in whole characters. */
export function clipText(text: string, limit: number): string {
  if (countCharacters(text) <= limit) return text;
  const kept = [...splitGraphemes(text)].slice(0, limit).join('');
  return kept.slice(0, limit * MAX_CODE_UNITS_A_CHARACTER);
}

/** "1 scene", "3 scenes". */
export function countOf(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
