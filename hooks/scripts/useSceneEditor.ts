import { useStores } from '@/context/AppContext';
import { sceneAfter } from '@/domain/stage/sceneFlow';
import { TEXT_LIMITS } from '@/domain/text';
import { useSelfSavingForm, type SelfSavingForm } from '@/hooks/common/useSelfSavingForm';
import type { Scene, SceneAddress } from '@/types/script';
import { useScript } from './useScript';

const LIMITS = { narration: TEXT_LIMITS.narration, prompt: TEXT_LIMITS.scenePrompt };

interface SceneEditor extends SelfSavingForm {
  scene: Scene;
  otherScenes: Scene[];
  following: Scene | null;
  change: (changes: Partial<Scene>) => void;
}

export function useSceneEditor(address: SceneAddress): SceneEditor {
  const { editScene } = useStores().scripts.getState();
  const { scenes } = useScript(address.scriptId);
  const scene = scenes.find(({ id }) => id === address.sceneId);
  if (!scene) throw new Error('There is no such scene.');

  const change = (changes: Partial<Scene>): void =>
    editScene(address, (current) => ({ ...current, ...changes }));

  return {
    ...useSelfSavingForm(LIMITS, scene, change),
    scene,
    following: sceneAfter(scenes, scene.id),
    otherScenes: scenes.filter((other) => other !== scene),
    change,
  };
}
