import { BlendMode, Skia, StrokeCap, TileMode, type SkPaint } from '@shopify/react-native-skia';
import { disposing } from './disposing';

export const ROD_LENGTH_UNITS = 8500;

const HIDE_OPACITY = 0.96;
const RIVET_COLOR = '#2B1408';
const ROD_FADE = ['#3A1E0C80', '#3A1E0C38', '#3A1E0C00'];
const ROD_FADE_STOPS = [0, 0.3, 1];

export type FigurePaints = Record<'hide' | 'rivet' | 'wire' | 'handle', SkPaint>;

/** For a rod that runs down from the origin. It fades as it leans away from the cloth. */
function createRodPaint(widthUnits: number): SkPaint {
  return disposing((temporary) => {
    const fade = Skia.Shader.MakeLinearGradient(
      { x: 0, y: 0 },
      { x: 0, y: ROD_LENGTH_UNITS },
      ROD_FADE.map((color) => Skia.Color(color)),
      ROD_FADE_STOPS,
      TileMode.Clamp,
    );
    const paint = Skia.Paint();
    paint.setShader(temporary(fade));
    paint.setStrokeWidth(widthUnits);
    paint.setStrokeCap(StrokeCap.Round);
    return paint;
  });
}

export function createFigurePaints(): FigurePaints {
  // Hide filters the light behind it, so two layers are darker than one.
  const hide = Skia.Paint();
  hide.setBlendMode(BlendMode.Multiply);
  hide.setAlphaf(HIDE_OPACITY);

  const rivet = Skia.Paint();
  rivet.setColor(Skia.Color(RIVET_COLOR));

  return { hide, rivet, wire: createRodPaint(20), handle: createRodPaint(58) };
}
