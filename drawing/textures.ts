import {
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkShader,
} from '@shopify/react-native-skia';
import { once } from '@/domain/remember';
import { disposing } from './disposing';
import { renderImage } from './renderImage';

/** Patches of one colour, as thick as a noise is high. */
interface Mottle {
  color: string;
  /** How many patches fit across the tile, and down it. */
  patches: [number, number];
  octaves: number;
  strength: number;
}

function paintMottle(canvas: SkCanvas, mottle: Mottle, tilePx: number, seed: number): void {
  const { color, patches, octaves, strength } = mottle;
  const [across, down] = patches.map((count) => count / tilePx);
  const [red, green, blue] = Skia.Color(color);
  const noiseToOpacity = [
    [0, 0, 0, 0, red],
    [0, 0, 0, 0, green],
    [0, 0, 0, 0, blue],
    [0, 0, 0, strength, -0.45 * strength],
  ].flat();
  disposing((temporary) => {
    const noise = Skia.Shader.MakeFractalNoise(across, down, octaves, seed, tilePx, tilePx);
    const paint = temporary(Skia.Paint());
    paint.setShader(temporary(noise));
    paint.setColorFilter(temporary(Skia.ColorFilter.MakeMatrix(noiseToOpacity)));
    canvas.drawPaint(paint);
  });
}

function bakeTexture(mottles: Mottle[], tilePx: number, unitsPerPx: number): SkShader {
  return disposing((temporary) => {
    const tile = renderImage({ width: tilePx, height: tilePx }, (canvas) =>
      mottles.forEach((mottle, index) => paintMottle(canvas, mottle, tilePx, index + 1)),
    );
    return temporary(tile).makeShaderOptions(
      TileMode.Repeat,
      TileMode.Repeat,
      FilterMode.Linear,
      MipmapMode.None,
      temporary(Skia.Matrix()).scale(unitsPerPx, unitsPerPx),
    );
  });
}

/** Noise is slow to work out, so a small tile is baked on first use, kept and repeated. */
function texture(mottles: Mottle[], tilePx: number, unitsPerPx: number): () => SkShader {
  return once(() => bakeTexture(mottles, tilePx, unitsPerPx));
}

const THIN_HIDE: Mottle = { color: '#FFD27A', patches: [6, 4], octaves: 3, strength: 0.55 };
const THICK_HIDE: Mottle = { color: '#5A1E06', patches: [5, 7], octaves: 3, strength: 0.34 };
const PORES: Mottle = { color: '#4A2008', patches: [80, 48], octaves: 1, strength: 0.25 };

/** A see-through grain to lay over hide and dye, in figure space. */
export const hideGrain = texture([THIN_HIDE, THICK_HIDE, PORES], 192, 11);

const WARP: Mottle = { color: '#9A5A1E', patches: [44, 5], octaves: 1, strength: 0.2 };
const WEFT: Mottle = { ...WARP, patches: [5, 44] };

/** See-through threads to lay over the lamp's glow, about two units apart. */
export const clothWeave = texture([WARP, WEFT], 96, 1);
