import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type PanGestureHandlerEventPayload,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Icon } from '@/components/common/Icon';
import { GRIPS, type Grip } from '@/domain/stage/drag';
import type { Grips } from '@/hooks/stage/useGrips';
import { colors, radii, TOUCH_SIZE } from '@/styles/theme';

const LABELS: Record<Grip, string> = {
  body: 'Move the body',
  nearArm: 'Move the near arm',
  farArm: 'Move the far arm',
};
/** How far a screen reader's swipe moves a handle. */
const NUDGE_POINTS = 24;
const KNOB_SIZE = 22;
/** A handle hangs this far down its rod, so that it does not hide the hand. */
const HANG_POINTS = 26;

function DragHandle({
  grip,
  grips: { points, grab, drag },
}: {
  grip: Grip;
  grips: Grips;
}): ReactElement {
  const handleDrag = ({ translationX: x, translationY: y }: PanGestureHandlerEventPayload): void =>
    drag(grip, { x, y });
  const pan = Gesture.Pan()
    .withTestId(grip)
    .minDistance(0)
    .runOnJS(true)
    .onStart(grab)
    .onUpdate(handleDrag)
    .onEnd(handleDrag);

  const place = useAnimatedStyle(() => {
    const point = points.get()?.[grip];
    return {
      opacity: point ? 1 : 0,
      transform: [{ translateX: point?.x ?? 0 }, { translateY: point?.y ?? 0 }],
    };
  });

  function handleNudge({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? NUDGE_POINTS : -NUDGE_POINTS;
    grab();
    drag(grip, grip === 'body' ? { x: step, y: 0 } : { x: 0, y: -step });
  }

  return (
    <GestureDetector gesture={pan}>
      <Animated.View
        accessible
        accessibilityRole="adjustable"
        aria-label={LABELS[grip]}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={handleNudge}
        style={[styles.target, place]}
      >
        <View style={styles.knob}>
          <Icon name={grip === 'body' ? 'arrow-all' : 'arrow-up-down'} size={14} />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

export function DragHandles({ grips }: { grips: Grips }): ReactElement[] {
  return GRIPS.map((grip) => <DragHandle key={grip} grip={grip} grips={grips} />);
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    top: HANG_POINTS - TOUCH_SIZE / 2,
    left: -TOUCH_SIZE / 2,
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.accentInk,
    backgroundColor: colors.panel,
  },
});
