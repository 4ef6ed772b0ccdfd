import { Skia, StrokeCap, type SkCanvas } from '@shopify/react-native-skia';
import { HAND_BONES } from '@/domain/hand/landmarks';
import { colors } from '@/styles/theme';
import type { Size } from '@/types/geometry';
import type { HandSighting } from '@/types/hand';
import { disposing } from './disposing';

const BONE_WIDTH = 3;
const JOINT_RADIUS = 4;

/** A hand's landmarks, over a view in whose middle the camera's picture is fitted. */
export function paintHand(canvas: SkCanvas, view: Size, { landmarks, frame }: HandSighting): void {
  if (!landmarks) return;
  const scale = Math.min(view.width / frame.width, view.height / frame.height);
  const joints = landmarks.map(({ x, y }) => ({
    x: view.width / 2 + (x - frame.width / 2) * scale,
    y: view.height / 2 + (y - frame.height / 2) * scale,
  }));

  disposing((temporary) => {
    const paint = temporary(Skia.Paint());
    paint.setColor(Skia.Color(colors.paper));
    paint.setStrokeWidth(BONE_WIDTH);
    paint.setStrokeCap(StrokeCap.Round);
    for (const [from, to] of HAND_BONES) {
      canvas.drawLine(joints[from].x, joints[from].y, joints[to].x, joints[to].y, paint);
    }
    paint.setColor(Skia.Color(colors.accent));
    for (const { x, y } of joints) canvas.drawCircle(x, y, JOINT_RADIUS, paint);
  });
}
