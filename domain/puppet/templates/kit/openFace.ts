import type { Point } from '@/types/geometry';
import { circle, ribbon, type Area } from './areas';
import { windows } from './cuts';
import type { Panel } from './panels';

const PUPIL_RADIUS = 5.2;

/** Lines run from the nose to the temple, and each must touch the rim, the hair or another line. */
interface Features {
  profile: string;
  brow: Area;
  upperLid: string;
  lowerLid: string;
  pupil: Point;
  nostril: string;
  lips: string;
  /** Anything else that stays when the skin is cut away, such as a fringe. */
  alsoKept?: Area[];
}

/** Yang carving: the skin is cut away, and only the lines of the face are left. */
export function openFace(face: Features): Panel[] {
  const kept = [
    face.brow,
    ribbon(face.upperLid, 1.8, 3.4, 3.6, 2.8, 1.8),
    ribbon(face.lowerLid, 1.9),
    circle(face.pupil, PUPIL_RADIUS),
    ribbon(face.nostril, 2.6, 2.2, 1.2),
    face.lips,
    ...(face.alsoKept ?? []),
  ];
  return [
    { name: 'Face', area: face.profile, dye: 'black', cuts: (skin) => [windows(skin, ...kept)] },
    { name: 'Lips', area: face.lips, dye: 'red', edge: 'wash' },
  ];
}
