import { useCallback, useMemo, useState } from 'react';
import { PixelRatio } from 'react-native';
import { fitViewport, type Framing } from '@/domain/editor/viewport';
import { tileBoxes } from '@/drawing/workbench/tiles';
import { space, TOUCH_SIZE } from '@/styles/theme';
import type { Viewport } from '@/types/editor';
import type { Box, Size } from '@/types/geometry';

const BUTTON_PITCH = TOUCH_SIZE + space.sm;

/** Fits a part between the buttons in the corners: a tall one beside them, a wide one under them. */
function framingOf(part: Box, { width, height }: Size): Framing {
  const [tall, wide] = [
    { x: BUTTON_PITCH, y: space.md },
    { x: space.sm, y: 2 * BUTTON_PITCH },
  ].map(({ x, y }) => ({ part, frame: { x, y, width: width - 2 * x, height: height - 2 * y } }));
  return fitViewport(wide).scale > fitViewport(tall).scale ? wide : tall;
}

interface Zoom {
  framing: Framing;
  /** Where the last pinch left it. */
  viewport: Viewport;
  /** The whole part, which shows while pinching, and then what is in view if that is less. */
  tileBoxes: Box[];
  isFitted: boolean;
  settle: (viewport: Viewport) => void;
  fit: () => void;
}

/** A part starts fitted to the canvas, and is fitted again when either of them changes. */
export function useZoom(part: Box, size: Size): Zoom {
  const fitted = useMemo(() => {
    const framing = framingOf(part, size);
    const viewport = fitViewport(framing);
    return { framing, viewport, tileBoxes: tileBoxes(part, size, viewport, PixelRatio.get()) };
  }, [part, size]);
  const [pinched, setPinched] = useState<typeof fitted | null>(null);

  const settle = useCallback(
    (viewport: Viewport) => {
      const closeUp = tileBoxes(part, size, viewport, PixelRatio.get());
      setPinched({ ...fitted, viewport, tileBoxes: [...fitted.tileBoxes, ...closeUp] });
    },
    [fitted, part, size],
  );

  const shown = pinched?.framing === fitted.framing ? pinched : fitted;
  return { ...shown, isFitted: shown === fitted, settle, fit: () => setPinched(null) };
}
