export const ROOM_CODE_LENGTH = 6;

/** Leaves out the characters that pass for one another: 0 O, 1 I L, 2 Z, 5 S, 8 B and U V. */
export const ROOM_CODE_ALPHABET = 'ACDEFGHJKMNPQRTWXY34679';

/**
 * Reads a code as people type or paste it: in lower case, full-width, with spaces or a dash, or
 * after the colon of a whole invitation.
 */
export function tidyRoomCode(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/^.*:/s, '')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
}
