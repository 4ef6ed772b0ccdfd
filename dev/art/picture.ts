import { paintCloth } from '@/drawing/cloth';
import type { Box, Size } from '@/types/geometry';
import { ClipOp, Skia, type SkCanvas } from '@shopify/react-native-skia';

/** Paints its subject as large as fits in a frame. */
export type Painter = (canvas: SkCanvas, frame: Box) => void;

export interface Picture {
  file: string;
  size: Size;
  paint: Painter;
}

/** Shows one box of figure space. `paint` is told how many pixels a unit has become. */
export function showing(view: Box, paint: (canvas: SkCanvas, scale: number) => void): Painter {
  return (canvas, frame) => {
    const scale = Math.min(frame.width / view.width, frame.height / view.height);
    canvas.save();
    canvas.translate(frame.x + frame.width / 2, frame.y + frame.height / 2);
    canvas.scale(scale, scale);
    canvas.translate(-view.x - view.width / 2, -view.y - view.height / 2);
    paint(canvas, scale);
    canvas.restore();
  };
}

/** Leaves a share of the frame's height free on every side. */
export function padded(share: number, paint: Painter): Painter {
  return (canvas, { x, y, width, height }) => {
    const gap = share * height;
    paint(canvas, { x: x + gap, y: y + gap, width: width - 2 * gap, height: height - 2 * gap });
  };
}

export function grid(...rows: Painter[][]): Painter {
  return (canvas, frame) => {
    const height = frame.height / rows.length;
    rows.forEach((cells, row) => {
      const width = frame.width / cells.length;
      cells.forEach((paint, column) =>
        paint(canvas, { x: frame.x + column * width, y: frame.y + row * height, width, height }),
      );
    });
  };
}

export function onCloth(paint: Painter): Painter {
  return (canvas, frame) => {
    canvas.save();
    canvas.translate(frame.x, frame.y);
    paintCloth(canvas, frame);
    canvas.restore();
    paint(canvas, frame);
  };
}

/** Leaves the corners of a square frame clear. */
export function inDisc(paint: Painter): Painter {
  return (canvas, frame) => {
    canvas.save();
    canvas.clipRRect(
      Skia.RRectXY(frame, frame.width / 2, frame.height / 2),
      ClipOp.Intersect,
      true,
    );
    paint(canvas, frame);
    canvas.restore();
  };
}
