export const SCENE_STYLES = ['ink', 'lantern-lit', 'folk-paper'] as const;
export type SceneStyle = (typeof SCENE_STYLES)[number];

export const GENERATION_STATES = ['idle', 'pending', 'done', 'failed'] as const;
export type GenerationState = (typeof GENERATION_STATES)[number];

export interface Role {
  id: string;
  scriptId: string;
  name: string;
  /** Stays when the puppet is deleted; the role then needs a puppet. */
  puppetId: string;
}

export interface Branch {
  label: string;
  targetSceneId: string;
}

export interface Scene {
  id: string;
  scriptId: string;
  order: number;
  narration: string;
  prompt: string;
  style: SceneStyle;
  backdropPaths: string[];
  selectedBackdrop: number | null;
  genState: GenerationState;
  branches: Branch[];
}

export interface Script {
  id: string;
  title: string;
  premise: string;
  createdAt: string;
  updatedAt: string;
  roles: Role[];
  /** Sorted by `order`, which counts from 0. */
  scenes: Scene[];
}

export interface SceneAddress {
  scriptId: string;
  sceneId: string;
}
