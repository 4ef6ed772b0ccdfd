/** Laid on as a dye, this colour takes an area back to bare hide. */
export const BARE_HIDE = '#EBC384';

export const DYES = {
  red: '#D2301A',
  yellow: '#F5B42A',
  green: '#3A8F5C',
  black: '#2A1B16',
  white: '#FBEBC8',
} as const;
