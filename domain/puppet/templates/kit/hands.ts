// Hands hang from a wrist at (0, 0), fingers down and thumb to the front. Place one with `put`.

/** Relaxed, with the fingers a little apart. */
export const OPEN_HAND = `M-9 -8 L9 -8 C8 4 11 10 17 16 C23 22 26 30 32 36 C33 40 28 41 25 38
  C20 34 17 29 13 28 C12 40 15 54 18 68 C18 73 13 73 12 69 C9 60 7 51 5 43
  C5 54 5 65 6 76 C5 80 1 80 0 76 C-2 65 -2 54 -3 44 C-5 53 -6 63 -7 72 C-9 76 -12 75 -12 71
  C-12 61 -11 51 -10 41 C-14 47 -17 54 -20 60 C-23 63 -25 61 -24 57 C-21 48 -17 39 -16 30
  C-15 17 -9 8 -9 -8 Z`;
