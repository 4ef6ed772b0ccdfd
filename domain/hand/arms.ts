import { clamp } from '@/domain/numbers';
import { rotateAbout } from '@/domain/points';
import { MAX_JOINT_DEGREES } from '@/domain/puppet/skeleton';
import type { Point } from '@/types/geometry';
import { bearing, type Finger, handTilt, INDEX, LITTLE, palmLength, WRIST } from './landmarks';
import { shareOf, type Span } from './span';

interface ArmFinger {
  finger: Finger;
  /** Where the finger points on a relaxed open hand, against the palm. That leaves the arm at rest. */
  relaxedDegrees: number;
  /** A finger swings through only about 20°, so the arm swings further. */
  gain: number;
}

const NEAR_ARM: ArmFinger = { finger: INDEX, relaxedDegrees: -5, gain: 3 };
const FAR_ARM: ArmFinger = { finger: LITTLE, relaxedDegrees: 15, gain: 2 };

/** How far a fingertip stands above its base, from curled to straight. */
const FINGER_RISE_PALMS: Span = { from: 0.15, to: 0.55 };

/** Knuckles that look narrower than this belong to a hand that is turning edge-on. */
const FACE_ON_WIDTH_PALMS = 0.35;

function armAngle(landmarks: Point[], { finger, relaxedDegrees, gain }: ArmFinger): number {
  const tilt = handTilt(landmarks);
  const palm = palmLength(landmarks);
  const [base, tip, indexBase, littleBase] = [finger.base, finger.tip, INDEX.base, LITTLE.base].map(
    (index) => rotateAbout(landmarks[index], landmarks[WRIST], -tilt),
  );
  // 1 with the thumb on the left, -1 on the right: spreading either hand opens the arms.
  const side = clamp((littleBase.x - indexBase.x) / palm / FACE_ON_WIDTH_PALMS, -1, 1);
  const swing = (bearing(base, tip) * Math.sign(side) - relaxedDegrees) * gain;
  // A curled or edge-on finger points anywhere from one frame to the next, so it loses its say.
  const say = shareOf((base.y - tip.y) / palm, FINGER_RISE_PALMS) * Math.abs(side);
  return clamp(swing, -MAX_JOINT_DEGREES, MAX_JOINT_DEGREES) * say;
}

export function nearArmAngle(landmarks: Point[]): number {
  return armAngle(landmarks, NEAR_ARM);
}

export function farArmAngle(landmarks: Point[]): number {
  return armAngle(landmarks, FAR_ARM);
}
