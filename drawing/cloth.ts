import {
  BlendMode,
  ClipOp,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';
import type { Size } from '@/types/geometry';
import { disposing } from './disposing';
import { paintImage } from './paintImage';
import { clothWeave } from './textures';

// The lamp's place and reach are shares of the cloth, so the glow fits a cloth of any shape.
const LAMP_CENTRE = { x: 0.5, y: 0.46 };
const LAMP_REACH = 0.9;
const LAMP_COLORS = ['#FFFDF0', '#FFF1C8', '#F8CB7E', '#C0702C', '#3A180A'];
const LAMP_STOPS = [0, 0.36, 0.6, 0.82, 1];

/** Any stronger, and a night scene swallows the puppets. */
const BACKDROP_STRENGTH = 0.4;

function paintGlow(canvas: SkCanvas, { width, height }: Size): void {
  disposing((temporary) => {
    const glow = Skia.Shader.MakeRadialGradient(
      LAMP_CENTRE,
      LAMP_REACH,
      LAMP_COLORS.map((color) => Skia.Color(color)),
      LAMP_STOPS,
      TileMode.Clamp,
      temporary(Skia.Matrix()).scale(width, height),
    );
    const paint = temporary(Skia.Paint());
    paint.setShader(temporary(glow));
    canvas.drawPaint(paint);
    paint.setShader(clothWeave());
    canvas.drawPaint(paint);
  });
}

function paintBackdrop(canvas: SkCanvas, size: Size, backdrop: SkImage): void {
  const scale = Math.max(size.width / backdrop.width(), size.height / backdrop.height());
  const width = backdrop.width() * scale;
  const height = backdrop.height() * scale;
  const box = { x: (size.width - width) / 2, y: (size.height - height) / 2, width, height };
  disposing((temporary) => {
    const paint = temporary(Skia.Paint());
    paint.setBlendMode(BlendMode.Multiply);
    paint.setAlphaf(BACKDROP_STRENGTH);
    paintImage(canvas, backdrop, box, paint);
  });
}

/** Woven cloth with the lamp behind it. It never moves: paint it once, and keep the picture. */
export function paintCloth(canvas: SkCanvas, size: Size, backdrop?: SkImage): void {
  canvas.save();
  canvas.clipRect({ ...size, x: 0, y: 0 }, ClipOp.Intersect, false);
  paintGlow(canvas, size);
  if (backdrop) paintBackdrop(canvas, size, backdrop);
  canvas.restore();
}
