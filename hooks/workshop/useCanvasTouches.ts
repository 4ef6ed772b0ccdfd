import { useCallback, useEffect, useMemo, useState } from 'react';
import { Gesture, type GestureTouchEvent, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { land, lift, move, noTouches, type Touches } from '@/domain/editor/touches';
import type { Framing } from '@/domain/editor/viewport';
import type { Stroke, Viewport } from '@/types/editor';

interface LiftedStroke extends Stroke {
  serial: number;
}

interface CanvasTouches {
  gesture: PanGesture;
  touches: SharedValue<Touches>;
  /** Strokes that have ended, and stay on show until their result has been painted. */
  lifted: SharedValue<LiftedStroke[]>;
}

/**
 * Follows fingers on the UI thread. React hears of them only when one lifts.
 * Call it after the hook that paints a stroke's result, so that there is no frame with neither.
 */
export function useCanvasTouches(
  framing: Framing,
  viewport: Viewport,
  onStroke: (stroke: Stroke) => void,
  onViewport: (viewport: Viewport) => void,
): CanvasTouches {
  const touches = useSharedValue(noTouches(viewport));
  const lifted = useSharedValue<LiftedStroke[]>([]);
  const lastSerial = useSharedValue(0);
  const [doneSerial, setDoneSerial] = useState(0);

  useEffect(() => {
    touches.modify((now) => {
      'worklet';
      return now.fingers.length > 0 ? now : { ...now, viewport };
    });
  }, [touches, viewport]);

  useEffect(() => {
    lifted.modify((strokes) => {
      'worklet';
      while (strokes.length > 0 && strokes[0].serial <= doneSerial) strokes.shift();
      return strokes;
    });
  }, [lifted, doneSerial]);

  const workOut = useCallback(
    (stroke: LiftedStroke) => {
      onStroke(stroke);
      setDoneSerial(stroke.serial);
    },
    [onStroke],
  );

  const gesture = useMemo(() => {
    const release = ({ changedTouches }: GestureTouchEvent): void => {
      'worklet';
      const before = touches.get();
      touches.set(lift(before, changedTouches));
      if (before.fingers.length > 1) scheduleOnRN(onViewport, before.viewport);
    };

    return Gesture.Pan()
      .withTestId('workbench')
      .onTouchesDown(({ allTouches }) => touches.set(land(touches.get(), allTouches)))
      .onTouchesMove(({ changedTouches }) =>
        touches.set(move(touches.get(), changedTouches, framing)),
      )
      .onTouchesUp((event) => {
        const before = touches.get();
        release(event);
        if (before.line.length === 0) return;
        lastSerial.set(lastSerial.get() + 1);
        const stroke = {
          points: before.line,
          scale: before.viewport.scale,
          serial: lastSerial.get(),
        };
        lifted.set([...lifted.get(), stroke]);
        scheduleOnRN(workOut, stroke);
      })
      .onTouchesCancelled(release);
  }, [framing, touches, lifted, lastSerial, workOut, onViewport]);

  return { gesture, touches, lifted };
}
