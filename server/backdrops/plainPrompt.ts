// A generator reads a prompt as a small language: these marks comment out, weigh, switch or load.
const SYNTAX_MARKS = /[#()[\]{}<>|:\\\p{Cc}]/gu;
const SYNTAX_WORDS = /\b(AND|BREAK)\b/g;

/** The same words, with nothing left in them that a generator would obey. */
export function plainPrompt(text: string): string {
  return text
    .normalize('NFKC')
    .replace(SYNTAX_MARKS, ' ')
    .replace(SYNTAX_WORDS, (word) => word.toLowerCase())
    .replace(/\s+/g, ' ')
    .trim();
}
