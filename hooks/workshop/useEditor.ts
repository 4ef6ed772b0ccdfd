import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useCallback, useMemo, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';
import { useStores } from '@/context/AppContext';
import { lookOf, type Look } from '@/domain/editor/look';
import { shortcutFor, type Shortcut } from '@/domain/editor/shortcuts';
import { isDrawn } from '@/domain/puppet/stages';
import { nextFrame } from '@/hooks/common/nextFrame';
import { createEditorStore, type EditorState } from '@/stores/editorStore';
import type { Stroke } from '@/types/editor';
import type { MakingStep, Puppet } from '@/types/puppet';

export interface Editor extends EditorState {
  step: MakingStep;
  look: Look;
  shortcut: Shortcut | null;
  /** A shortcut is going through the parts. */
  isBusy: boolean;
  isBacklit: boolean;
  isFigureShown: boolean;
  takeShortcut: () => void;
  toggleBacklight: () => void;
  showFigure: () => void;
}

export function useEditor(puppet: Puppet, step: MakingStep): Editor {
  const { savePart } = useStores().puppets.getState();
  const { showBoundary } = useErrorBoundary();
  const [store] = useState(() => createEditorStore(puppet, step, savePart));
  const state = useStore(store);
  const [isBusy, setIsBusy] = useState(false);
  const [isBacklit, setIsBacklit] = useState(false);
  const [isFigureShown, setIsFigureShown] = useState(
    step === 'pattern' && puppet.parts.every(isDrawn),
  );

  const piece = state.history.present;
  const shortcut = useMemo(() => shortcutFor(step, piece, state.parts), [step, piece, state.parts]);

  const applyStroke = useCallback(
    (stroke: Stroke) => {
      try {
        store.getState().applyStroke(stroke);
        if (store.getState().refusal) void notificationAsync(NotificationFeedbackType.Warning);
      } catch (error) {
        showBoundary(error);
      }
    },
    [store, showBoundary],
  );

  async function take({ work, kinds }: Shortcut): Promise<void> {
    setIsBusy(true);
    for (const kind of kinds) {
      await nextFrame();
      state.doWork(work, kind);
    }
    setIsBusy(false);
    setIsFigureShown(!kinds.includes(piece.part.kind));
  }

  return {
    ...state,
    step,
    look: useMemo(() => lookOf(step, piece), [step, piece]),
    shortcut,
    isBusy,
    isBacklit,
    isFigureShown,
    applyStroke,
    choosePart(kind) {
      state.choosePart(kind);
      setIsFigureShown(false);
    },
    takeShortcut: () => shortcut && take(shortcut).catch(showBoundary),
    toggleBacklight: () => setIsBacklit(!isBacklit),
    showFigure: () => setIsFigureShown(true),
  };
}
