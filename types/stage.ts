import type { Pose } from './pose';
import type { PartArt } from './puppet';
import type { Branch } from './script';

export interface StagedFigure {
  /** The figure is baked again whenever this is another array, so keep it while it is unchanged. */
  parts: PartArt[];
  pose: Pose;
}

export interface CastMember {
  roleId: string;
  name: string;
  /** Undefined until the puppet has loaded. Its place on the stage is kept meanwhile. */
  parts: PartArt[] | undefined;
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
  onNext: () => void;
  onChoose: (targetSceneId: string) => void;
  onPlayAgain: () => void;
}

/** Someone else's pose at a time on `performance.now()`, or null while their role rests. */
export type PoseReader = (roleId: string, nowMs: number) => Pose | null;

/** The other players in a room. Both functions are called at every display frame. */
export interface Company {
  offerPose: (pose: Pose) => void;
  readPose: PoseReader;
}

export interface Show {
  /** Names the show's takes. */
  title: string;
  /** The roles stand on the stage in this order. */
  cast: CastMember[];
  myRoleId: string | null;
  scene: StageScene;
  isOver: boolean;
  /** Null for a guest, who watches the host choose. */
  direction: Direction | null;
  company?: Company;
}
