import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** The room for one page: its width in multiples of the font size, and its lines. */
export interface SubtitleRoom {
  widthEm: number;
  lines: number;
}

/** A run of text that a line never breaks inside, with any spaces after it. */
interface Word {
  text: string;
  widthEm: number;
}

// Chinese, Japanese, Korean, symbols and emoji: square, and a line may break between any two.
const SQUARE = /^[\u1100-\u11ff\u2014\u2026\u2190-\uffff]/;
const EMOJI = /[\ud800-\udfff\u2600-\u27bf\ufe0f]/;
const NEVER_STARTS_A_LINE = /^[\s,.;:!?)”’，。、；：！？）」』》]/;
const ENDS_A_SENTENCE = /([.!?…。！？]["”’」』]?|\n)\s*$/;

const READING_MS_AN_EM = 220;
const SHORTEST_READING_MS = 3000;

/** A little more than any phone's own font takes, so that a page never overflows. */
function widthEmOf(character: string): number {
  if (EMOJI.test(character)) return 1.4;
  if (SQUARE.test(character) || /[mwMW@%]/.test(character)) return 1;
  if (/[\sfijlt.,;:!'’]/.test(character)) return 0.33;
  return /[a-z]/.test(character) ? 0.59 : 0.74;
}

function splitWords(text: string, lineWidthEm: number): Word[] {
  const words: Word[] = [];
  let mayBreak = true;
  for (const character of splitGraphemes(text)) {
    const last = words.at(-1);
    const widthEm = widthEmOf(character);
    const startsWord = (mayBreak || SQUARE.test(character)) && !NEVER_STARTS_A_LINE.test(character);
    if (last && !startsWord && last.widthEm + widthEm <= lineWidthEm) {
      last.text += character;
      last.widthEm += widthEm;
    } else {
      words.push({ text: character, widthEm });
    }
    mayBreak = SQUARE.test(character) || /\s/.test(character);
  }
  return words;
}

function countThatFit(words: Word[], room: SubtitleRoom): number {
  let line = 1;
  let usedEm = 0;
  for (const [index, { text, widthEm }] of words.entries()) {
    if (index > 0 && usedEm + widthEm > room.widthEm) {
      line += 1;
      usedEm = 0;
    }
    if (line > room.lines) return index;
    usedEm = text.includes('\n') ? room.widthEm : usedEm + widthEm;
  }
  return words.length;
}

/** As many words as fit, or fewer where that ends the page on a sentence and leaves it a third full. */
function countForPage(words: Word[], room: SubtitleRoom): number {
  const fitting = countThatFit(words, room);
  if (fitting === words.length) return fitting;
  const toSentenceEnd =
    words.slice(0, fitting).findLastIndex(({ text }) => ENDS_A_SENTENCE.test(text)) + 1;
  return toSentenceEnd > fitting / 3 ? toSentenceEnd : fitting;
}

/** Splits narration into pages that fit. There is always at least one, which may be empty. */
export function pageNarration(narration: string, room: SubtitleRoom): string[] {
  const tidy = narration.trim().replace(/\s+/g, (gap) => (gap.includes('\n') ? '\n' : ' '));
  const words = splitWords(tidy, room.widthEm);
  const pages: string[] = [];
  while (words.length > 0) {
    const page = words.splice(0, countForPage(words, room)).map(({ text }) => text);
    pages.push(page.join('').trim());
  }
  return tidy ? pages.filter(Boolean) : [''];
}

/** Long enough to read a page aloud without hurry. */
export function readingMs(page: string): number {
  const widthEm = [...splitGraphemes(page)].reduce((sum, each) => sum + widthEmOf(each), 0);
  return Math.max(SHORTEST_READING_MS, widthEm * READING_MS_AN_EM);
}
