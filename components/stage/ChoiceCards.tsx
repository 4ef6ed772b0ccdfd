import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Tappable } from '@/components/common/Tappable';
import { CARD_HEIGHT, type Hold } from '@/domain/stage/choiceHold';
import { useChoiceHold } from '@/hooks/stage/useChoiceHold';
import type { HandCursor } from '@/hooks/stage/useHandControl';
import { colors, effects, radii, space, TOUCH_SIZE } from '@/styles/theme';
import type { Size } from '@/types/geometry';
import type { Branch } from '@/types/script';

/** Bridges the gap between two frames of a slow camera. */
const GLIDE = { duration: 100, easing: Easing.linear };
const CURSOR_SIZE = 34;

interface ChoiceCardProps {
  label: string;
  card: number;
  hold: SharedValue<Hold | null>;
  onPress: (() => void) | undefined;
}

function ChoiceCard({ label, card, hold, onPress }: ChoiceCardProps): ReactElement {
  const sweep = useAnimatedStyle(() => {
    const held = hold.get();
    return { transform: [{ scaleX: withTiming(held?.card === card ? held.share : 0, GLIDE) }] };
  });
  const words = (
    <AppText
      variant="label"
      tone={onPress ? 'ink' : 'onNight'}
      isCentred
      numberOfLines={2}
      adjustsFontSizeToFit
    >
      {label}
    </AppText>
  );
  if (!onPress) return <View style={[styles.card, styles.watched]}>{words}</View>;
  return (
    <Tappable label={label} onPress={onPress} style={styles.card}>
      <Animated.View style={[styles.fill, sweep]} />
      {words}
    </Tappable>
  );
}

interface ChoiceCardsProps {
  branches: Branch[];
  cloth: Size;
  /** Null while no hand may choose. */
  cursor: HandCursor | null;
  /** Left out for a guest, who only sees the cards. */
  onChoose?: (targetSceneId: string) => void;
}

/** A scene's choices, hung along the top of the cloth. */
export function ChoiceCards({ branches, cloth, cursor, onChoose }: ChoiceCardsProps): ReactElement {
  const choose = (card: number): void => onChoose?.(branches[card].targetSceneId);
  const { point, isHandSeen, hold } = useChoiceHold(cursor, branches.length, choose);
  const across = cloth.width - CURSOR_SIZE;
  const down = cloth.height - CURSOR_SIZE;
  const follow = useAnimatedStyle(() => ({
    opacity: withTiming(isHandSeen.get() ? 1 : 0),
    transform: [
      { translateX: withTiming(point.get().x * across, GLIDE) },
      { translateY: withTiming(point.get().y * down, GLIDE) },
    ],
  }));

  return (
    <>
      <View style={[styles.row, { height: cloth.height * CARD_HEIGHT }]}>
        {branches.map(({ label }, card) => (
          <View key={card} style={styles.place}>
            <ChoiceCard
              label={label.trim() || `Choice ${card + 1}`}
              card={card}
              hold={hold}
              onPress={onChoose && (() => choose(card))}
            />
          </View>
        ))}
      </View>
      <Animated.View style={[styles.cursor, follow]}>
        <Icon name="hand-back-right" size={18} tone="accent" />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.xs,
    minHeight: TOUCH_SIZE + space.md,
    paddingHorizontal: space.xs,
    paddingTop: space.xs,
    pointerEvents: 'box-none',
  },
  place: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  card: {
    flex: 1,
    justifyContent: 'center',
    width: '100%',
    maxWidth: 220,
    maxHeight: TOUCH_SIZE,
    paddingHorizontal: space.xs,
    overflow: 'hidden',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.accentInk,
    backgroundColor: colors.onNight,
    ...effects.floating,
  },
  watched: { backgroundColor: colors.nightPanel },
  fill: { ...StyleSheet.absoluteFill, transformOrigin: 'left', backgroundColor: colors.accent },
  cursor: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: CURSOR_SIZE,
    height: CURSOR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.nightPanel,
    pointerEvents: 'none',
  },
});
