import type { Scene } from '@/types/script';
import type { Direction } from '@/types/stage';

type LinkedScene = Pick<Scene, 'id' | 'branches'>;

/** Whether an earlier fork offers this scene, and also one that lies between the two. */
function opensAnotherPath(scenes: LinkedScene[], index: number): boolean {
  const places = new Map(scenes.map(({ id }, place) => [id, place]));
  return scenes.slice(0, index).some((fork, forkIndex) => {
    const targets = fork.branches.map(({ targetSceneId }) => places.get(targetSceneId) ?? -1);
    return targets.includes(index) && targets.some((other) => other > forkIndex && other < index);
  });
}

/**
 * Where Next leads, or null when the play ends there. It leads to the following scene, except that
 * one path of a fork never runs on into another.
 */
export function sceneAfter<Linked extends LinkedScene>(
  scenes: Linked[],
  sceneId: string,
): Linked | null {
  const following = scenes.findIndex(({ id }) => id === sceneId) + 1;
  if (following === scenes.length || opensAnotherPath(scenes, following)) return null;
  return scenes[following];
}

export interface PlaceInPlay {
  sceneId: string;
  isCurtainDown: boolean;
}

export function directionOf(
  scenes: LinkedScene[],
  sceneId: string,
  goTo: (place: PlaceInPlay) => void,
): Direction {
  return {
    onNext() {
      const next = sceneAfter(scenes, sceneId);
      goTo({ sceneId: next?.id ?? sceneId, isCurtainDown: !next });
    },
    onChoose: (targetSceneId) => goTo({ sceneId: targetSceneId, isCurtainDown: false }),
    onPlayAgain: () => goTo({ sceneId: scenes[0].id, isCurtainDown: false }),
  };
}
