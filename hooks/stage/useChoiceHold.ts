import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { useEffect, useEffectEvent } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { type Hold, watchChoices } from '@/domain/stage/choiceHold';
import type { Point } from '@/types/geometry';
import type { HandCursor } from './useHandControl';

const TICKS_A_HOLD = 5;

interface ChoiceHold {
  /** Where the hand was last seen. */
  point: SharedValue<Point>;
  isHandSeen: SharedValue<boolean>;
  hold: SharedValue<Hold | null>;
}

const ticksOf = (hold: Hold | null): number => Math.ceil((hold?.share ?? 0) * TICKS_A_HOLD);

/** Chooses the card that the hand stays over, with a haptic tick at each step of the way. */
export function useChoiceHold(
  cursor: HandCursor | null,
  cardCount: number,
  onChoose: (card: number) => void,
): ChoiceHold {
  const point = useSharedValue<Point>({ x: 0.5, y: 0.5 });
  const isHandSeen = useSharedValue(false);
  const hold = useSharedValue<Hold | null>(null);
  const choose = useEffectEvent(onChoose);

  useEffect(() => {
    if (!cursor) return;
    let holdAt = watchChoices(cardCount);
    let ticks = 0;

    const unsubscribe = cursor.subscribe((seen) => {
      const held = holdAt(seen.point, seen.timeMs);
      if (seen.point) point.set(seen.point);
      isHandSeen.set(seen.point !== null);
      hold.set(held);
      if (ticksOf(held) > ticks) void selectionAsync();
      ticks = ticksOf(held);
      if (held?.share !== 1) return;
      // The same cards may stay: a choice can lead back to its own scene, and a room answers late.
      holdAt = watchChoices(cardCount);
      void notificationAsync(NotificationFeedbackType.Success);
      choose(held.card);
    });

    return () => {
      unsubscribe();
      isHandSeen.set(false);
      hold.set(null);
    };
  }, [cursor, cardCount, point, isHandSeen, hold]);

  return { point, isHandSeen, hold };
}
