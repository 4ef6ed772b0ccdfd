import { BlendMode, PaintStyle, Skia, type SkCanvas } from '@shopify/react-native-skia';
import { itemsNear } from '@/domain/boxes';
import type { Markings } from '@/domain/editor/look';
import { RIVET_RADIUS } from '@/domain/puppet/skeleton';
import type { Box } from '@/types/geometry';
import { disposing } from '../disposing';
import { toSkiaPath } from '../skiaPath';

const NEEDLE_LINE = { color: '#5A2C1088', width: 7 };
const GUIDE_OUTLINE = { color: '#8A5A00A0', tint: '#EBC38440', width: 14, dashes: [56, 44] };
const JOINT_COLOR = '#2B1408';
const JOINT_DOT_RADIUS = 38;

export function paintMarkings(
  canvas: SkCanvas,
  { lines, guideOutline, joints }: Markings,
  box: Box,
): void {
  disposing((temporary) => {
    const fill = temporary(Skia.Paint());
    const stroke = temporary(Skia.Paint());
    stroke.setStyle(PaintStyle.Stroke);

    stroke.setBlendMode(BlendMode.SrcATop);
    stroke.setColor(Skia.Color(NEEDLE_LINE.color));
    stroke.setStrokeWidth(NEEDLE_LINE.width);
    canvas.drawPath(
      temporary(toSkiaPath(itemsNear(lines, box).flatMap(({ shape }) => shape))),
      stroke,
    );

    stroke.setBlendMode(BlendMode.SrcOver);
    fill.setColor(Skia.Color(JOINT_COLOR));
    for (const { x, y } of joints) {
      canvas.drawCircle(x, y, JOINT_DOT_RADIUS, fill);
      canvas.drawCircle(x, y, RIVET_RADIUS, stroke);
    }

    if (!guideOutline) return;
    const guide = temporary(toSkiaPath(guideOutline.shape));
    fill.setBlendMode(BlendMode.DstOver);
    fill.setColor(Skia.Color(GUIDE_OUTLINE.tint));
    canvas.drawPath(guide, fill);
    stroke.setColor(Skia.Color(GUIDE_OUTLINE.color));
    stroke.setStrokeWidth(GUIDE_OUTLINE.width);
    stroke.setPathEffect(temporary(Skia.PathEffect.MakeDash(GUIDE_OUTLINE.dashes)));
    canvas.drawPath(guide, stroke);
  });
}
