import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { useStores } from '@/context/AppContext';
import { dropBackdrop, isFullOfBackdrops } from '@/domain/script/backdrops';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import type { Scene } from '@/types/script';

const INTERRUPTED = 'Lamphide was closed before the backdrop came.';

type Question = { kind: 'replace' } | { kind: 'delete'; path: string } | null;

interface SceneBackdrops {
  isOnline: boolean;
  failure: string | null;
  question: Question;
  ask: (question: Question) => void;
  /** Asks which backdrop to replace first, when the scene has no room for another. */
  generate: () => void;
  replace: (index: number) => void;
  cancel: () => void;
  select: (index: number) => void;
  remove: (path: string) => void;
}

export function useSceneBackdrops(scene: Scene): SceneBackdrops {
  const { backdrops, scripts } = useStores();
  const address = { scriptId: scene.scriptId, sceneId: scene.id };
  const isOnline = useIsOnline();
  const failure = useStore(backdrops, (state) => state.failures[scene.id] ?? INTERRUPTED);
  const [question, ask] = useState<Question>(null);

  function request(replacedIndex?: number): void {
    ask(null);
    if (isOnline) void backdrops.getState().generate(address, replacedIndex);
  }

  return {
    isOnline,
    failure: scene.genState === 'failed' ? failure : null,
    question,
    ask,

    generate() {
      Keyboard.dismiss();
      if (isFullOfBackdrops(scene)) ask({ kind: 'replace' });
      else request();
    },
    replace: request,
    cancel: () => backdrops.getState().cancel(address),

    select(selectedBackdrop) {
      scripts.getState().editScene(address, (current) => ({ ...current, selectedBackdrop }));
    },

    remove(path) {
      ask(null);
      scripts.getState().editScene(address, (current) => dropBackdrop(current, path));
    },
  };
}
