import type { Point } from '@/types/geometry';

export const HOLD_MS = 1500;

/** A hand that goes unseen for less than this has not left. */
const DROPOUT_MS = 500;

/**
 * The cards share the top of the cloth, down to this share of its height. That is above a hand held
 * naturally, so acting chooses nothing.
 */
export const CARD_HEIGHT = 0.3;

function cardUnder({ x, y }: Point, count: number): number | null {
  return y <= CARD_HEIGHT ? Math.min(Math.floor(x * count), count - 1) : null;
}

export interface Hold {
  card: number;
  /** From 0 to 1. At 1 the card is chosen. */
  share: number;
}

interface Visit {
  card: number | null;
  arrivedAtMs: number;
  seenAtMs: number;
  /** The hand was here before the cards were. */
  isByChance: boolean;
}

/** Follows a hand over the cards from the moment they appear. The cursor is null with no hand. */
export function watchChoices(count: number): (cursor: Point | null, timeMs: number) => Hold | null {
  let shownAtMs: number | null = null;
  let visit: Visit | null = null;

  return (cursor, timeMs) => {
    shownAtMs ??= timeMs;
    const hasLapsed = visit !== null && timeMs - visit.seenAtMs > DROPOUT_MS;
    if (!cursor && hasLapsed) return null;

    if (cursor) {
      const card = cardUnder(cursor, count);
      const isByChance = visit === null && timeMs - shownAtMs <= DROPOUT_MS;
      visit =
        visit?.card === card && !hasLapsed
          ? { ...visit, seenAtMs: timeMs }
          : { card, arrivedAtMs: timeMs, seenAtMs: timeMs, isByChance };
    }

    if (!visit || visit.card === null || visit.isByChance) return null;
    return { card: visit.card, share: Math.min(1, (visit.seenAtMs - visit.arrivedAtMs) / HOLD_MS) };
  };
}
