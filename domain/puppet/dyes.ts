/** Laid on as a dye, this colour takes an area back to bare hide. */
export const BARE_HIDE = '#EBC384';

export const DYES = {
  red: '#D2301A',
  yellow: '#F5B42A',
  green: '#3A8F5C',
  black: '#2A1B16',
  white: '#FBEBC8',
} as const;

/** What each hue says of a face. Meanings vary with the region and the play. */
export const PALETTE = [
  { color: DYES.red, name: 'Red', meaning: 'loyal and brave, like Guan Yu' },
  {
    color: DYES.yellow,
    name: 'Yellow',
    meaning: 'fierce on a face, and the highest rank on a robe',
  },
  { color: DYES.green, name: 'Green', meaning: 'bold and quick-tempered' },
  { color: DYES.black, name: 'Black', meaning: 'honest and blunt, like Judge Bao' },
  { color: DYES.white, name: 'White', meaning: 'sly and scheming, like Cao Cao' },
  { color: BARE_HIDE, name: 'Bare hide', meaning: 'takes the dye off again' },
];
