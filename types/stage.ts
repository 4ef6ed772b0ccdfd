import type { Pose } from './pose';
import type { PartArt } from './puppet';
import type { Branch } from './script';

export interface CastMember {
  roleId: string;
  name: string;
  /** The figure is baked again whenever this is another array, so keep it while it is unchanged. */
  parts: PartArt[];
}

export interface StageScene {
  id: string;
  narration: string;
  /** An encoded picture, or null for the bare cloth. Keep the same array while it is unchanged. */
  backdrop: Uint8Array | null;
  branches: Branch[];
}

/** What the person who moves the story on can do. */
export interface Direction {
  /** No scene follows this one, so `onNext` ends the play. */
  isLastScene: boolean;
  onNext: () => void;
  onChoose: (targetSceneId: string) => void;
}

/** Someone else's pose at a time on `performance.now()`, or null while their role rests. */
export type PoseReader = (roleId: string, nowMs: number) => Pose | null;
