import { randomUUID } from 'node:crypto';
import type { Script } from '@/types/script';

export interface SceneSketch {
  narration: string;
  prompt?: string;
  backdropPath?: string;
  /** Each choice's label, and the index of the scene that it leads to. */
  choices?: Record<string, number>;
}

export interface ScriptSketch {
  title?: string;
  premise?: string;
  /** Each role's name, and the id of its puppet. */
  roles?: Record<string, string>;
  scenes?: SceneSketch[];
}

export const BRANCHING_SCENES: SceneSketch[] = [
  {
    narration: 'A scholar comes to a fork in the mountain road.',
    choices: { 'Cross the bridge': 1, 'Enter the forest': 2 },
  },
  { narration: 'On the bridge, a lady waits with an umbrella.' },
  { narration: 'Among the pines, something growls.' },
];

/** Fills a sketch out into a whole script. */
export function sampleScript({
  title = 'The Mountain Road',
  premise = '',
  roles = {},
  scenes = BRANCHING_SCENES,
}: ScriptSketch = {}): Script {
  const scriptId = randomUUID();
  const sceneIds = scenes.map(() => randomUUID());
  const now = new Date().toISOString();
  return {
    id: scriptId,
    title,
    premise,
    createdAt: now,
    updatedAt: now,
    roles: Object.entries(roles).map(([name, puppetId]) => ({
      id: randomUUID(),
      scriptId,
      name,
      puppetId,
    })),
    scenes: scenes.map(({ narration, prompt = '', backdropPath, choices = {} }, order) => ({
      id: sceneIds[order],
      scriptId,
      order,
      narration,
      prompt,
      style: 'ink',
      backdropPaths: backdropPath ? [backdropPath] : [],
      selectedBackdrop: backdropPath ? 0 : null,
      genState: backdropPath ? 'done' : 'idle',
      branches: Object.entries(choices).map(([label, index]) => ({
        label,
        targetSceneId: sceneIds[index],
      })),
    })),
  };
}
