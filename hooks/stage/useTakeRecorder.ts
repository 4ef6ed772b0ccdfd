import { type RefObject, useEffect, useState } from 'react';
import { AppState, type View } from 'react-native';
import { useServices, useStores } from '@/context/AppContext';
import { MAX_TAKE_FRAMES, TAKE_FRAME_GAP_MS } from '@/domain/stage/takes';
import { countOf } from '@/domain/text';

const OUTCOME_SHOWN_MS = 5000;

type Phase = 'idle' | 'recording' | 'stopped' | 'failed';

export interface TakeRecorder {
  isRecording: boolean;
  /** How the take is going, or for a moment how it went. */
  news: string | null;
  toggle: () => void;
}

function newsOf(phase: Phase, frames: number): string | null {
  const kept = frames > 0 ? `Take saved on the Stage tab: ${countOf(frames, 'frame')}.` : null;
  switch (phase) {
    case 'idle':
      return null;
    case 'recording':
      return `Recording: ${frames} of ${MAX_TAKE_FRAMES} frames`;
    case 'stopped':
      return kept;
    case 'failed':
      return `A frame could not be saved. Free some space and try again. ${kept ?? ''}`.trim();
  }
}

/** Snapshots `stageRef`'s view, which must hold the stage's canvas and nothing else. */
export function useTakeRecorder(
  stageRef: RefObject<View | null>,
  title: string,
  isShowOver: boolean,
): TakeRecorder {
  const { captureView } = useServices();
  const { takes } = useStores();
  const [phase, setPhase] = useState<Phase>('idle');
  const [frames, setFrames] = useState(0);
  const isRecording = phase === 'recording';
  if (isRecording && isShowOver) setPhase('stopped');

  useEffect(() => {
    const stage = stageRef.current;
    if (!isRecording || !stage) return;
    const addFrame = takes.getState().begin(title);
    let isOver = false;

    const record = async (): Promise<void> => {
      while (!isOver) {
        const gap = new Promise((resolve) => setTimeout(resolve, TAKE_FRAME_GAP_MS));
        const count = await addFrame(await captureView(stage));
        setFrames(count);
        if (count === MAX_TAKE_FRAMES) return;
        await gap;
      }
    };
    const end = (outcome: Phase): void => {
      if (!isOver) setPhase(outcome);
    };

    record().then(
      () => end('stopped'),
      () => end('failed'),
    );
    const leaving = AppState.addEventListener('change', () => end('stopped'));
    return () => {
      isOver = true;
      leaving.remove();
    };
  }, [isRecording, stageRef, takes, title, captureView]);

  useEffect(() => {
    if (phase !== 'stopped' && phase !== 'failed') return;
    const timer = setTimeout(() => setPhase('idle'), OUTCOME_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  return {
    isRecording,
    news: newsOf(phase, frames),
    toggle() {
      if (!isRecording) setFrames(0);
      setPhase(isRecording ? 'stopped' : 'recording');
    },
  };
}
