// Hands hang from a wrist at (0, 0), fingers down and thumb to the front. Place one with `put`.

/** Relaxed, with the fingers a little apart. */
export const OPEN_HAND = `M-9 -8 L9 -8 C7 4 10 10 16 16 C22 22 23 31 31 37 C31 41 26 41 23 38
  C18 34 16 29 12 28 C10 40 13 54 19 68 C19 73 15 73 13 69 C8 60 5 51 4 43
  C3 54 4 65 7 77 C6 81 3 81 1 77 C-2 66 -4 54 -3.5 44 C-6 53 -6 63 -5 73 C-7 77 -10 76 -10.5 72
  C-13 61 -12 51 -10 41 C-14 47 -15 54 -20 62 C-23 64 -25 62 -24 59 C-20 50 -19 40 -16 30
  C-13 17 -8 8 -9 -8 Z`;

/** The opera's orchid hand: thumb and forefinger meet, as if on a stem, and the others fan out. */
export const ORCHID_HAND = `M-8 -8 L8 -8 C6 3 9 9 15 15 C22 22 24 32 29 43 C29 47 25 47 23 44
  C19 38 17 31 12 28 C8 31 8 38 10 44 C13 49 19 49 25 49 C28 51 27 54 24 54.5 C16 56 7 54 3 46
  C3 55 6 65 11 74 C11 78 7 78 5 75 C0 66 -3 56 -4 45 C-6 54 -6 63 -9 73 C-11 76 -14 75 -14 71
  C-12 61 -13 51 -11 40 C-16 44 -19 52 -27 57 C-31 57 -31 54 -29 52 C-23 46 -21 38 -17 30
  C-13 18 -7 8 -8 -8 Z`;
