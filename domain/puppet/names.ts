import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { countCharacters, TEXT_LIMITS } from '@/domain/text';

const NUMBER_AT_THE_END = / \d{1,3}$/;

function numbered(name: string, number: number): string {
  const suffix = ` ${number}`;
  const characters = [...splitGraphemes(name.replace(NUMBER_AT_THE_END, ''))];
  while (countCharacters(characters.join('') + suffix) > TEXT_LIMITS.puppetName) characters.pop();
  return characters.join('').trimEnd() + suffix;
}

/** "Scholar", or else "Scholar 2", "Scholar 3" and so on, shortened to fit. */
export function unusedName(wanted: string, taken: string[]): string {
  const names = new Set(taken);
  let name = wanted;
  for (let number = 2; names.has(name); number += 1) name = numbered(wanted, number);
  return name;
}
