import type { SkPicture } from '@shopify/react-native-skia';
import { useEffect, useEffectEvent } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { PixelRatio } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { Staging } from '@/domain/stage/layout';
import { looksAlike } from '@/domain/stage/mixPoses';
import { recordPicture } from '@/drawing/recordPicture';
import { createStagePainter } from '@/drawing/stagePainter';
import type { Size } from '@/types/geometry';
import type { StagedFigure } from '@/types/stage';

/** After a longer pause, such as a spell in the background, motion carries on from where it was. */
const LONGEST_FRAME_MS = 250;

export interface StageFrame {
  backdrop: Uint8Array | null;
  figures: StagedFigure[];
}

function isStill(before: StagedFigure[], after: StagedFigure[]): boolean {
  return (
    before.length === after.length &&
    before.every(
      ({ parts, pose }, index) =>
        parts === after[index].parts && looksAlike(pose, after[index].pose),
    )
  );
}

/** Asks what is on stage at every display frame, and paints it if it has moved. React sees none of it. */
export function useStagePicture(
  { width, height }: Size,
  staging: Staging,
  frameAt: (elapsedMs: number, nowMs: number) => StageFrame,
): SharedValue<SkPicture> {
  const picture = useSharedValue(() => recordPicture());
  const { showBoundary } = useErrorBoundary();
  const nextFrame = useEffectEvent(frameAt);

  useEffect(() => {
    const painter = createStagePainter({ width, height }, staging, PixelRatio.get());
    let shown: StagedFigure[] = [];
    let lastMs = performance.now();

    function showFrame(nowMs: number): void {
      const { backdrop, figures } = nextFrame(Math.min(nowMs - lastMs, LONGEST_FRAME_MS), nowMs);
      lastMs = nowMs;
      if (!painter.prepare(backdrop, figures) && isStill(shown, figures)) return;
      picture.set(recordPicture((canvas) => painter.paint(canvas, figures)));
      shown = figures;
    }

    let request = requestAnimationFrame(function tick() {
      try {
        showFrame(performance.now());
        request = requestAnimationFrame(tick);
      } catch (error) {
        showBoundary(error);
      }
    });

    return () => {
      cancelAnimationFrame(request);
      painter.dispose();
    };
  }, [width, height, staging, picture, showBoundary]);

  return picture;
}
