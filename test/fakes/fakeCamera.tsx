import { act } from '@testing-library/react-native';
import { useEffect } from 'react';
import type { CameraAccess, CameraFailure, HandCameraViewProps } from '@/types/hand';
import { FRAME, type HandShape, madeUpHand } from './madeUpHand';

const FRAME_MS = 40;

/** A camera that sees what the test shows it. `answer` is what the user says when asked for it. */
export function createFakeCamera(answer: CameraAccess = 'granted') {
  let access: CameraAccess = 'unasked';
  let view: HandCameraViewProps | null = null;
  let timeMs = 0;

  function View(props: HandCameraViewProps) {
    useEffect(() => {
      view = props;
      return () => {
        view = null;
      };
    });
    return null;
  }

  return {
    View,
    getAccess: async () => access,
    async requestAccess() {
      if (access === 'unasked') access = answer;
      return access;
    },

    /** The user changes their answer in system settings. */
    setAccess(changed: CameraAccess) {
      access = changed;
    },

    isRunning: () => view?.isActive === true,

    /** Shows a hand, or none, for a stretch of the camera's own time. It takes no real time. */
    show(hand: HandShape | null, durationMs = FRAME_MS) {
      const landmarks = hand && madeUpHand(hand);
      for (let shownMs = 0; shownMs < durationMs; shownMs += FRAME_MS) {
        timeMs += FRAME_MS;
        if (view?.isActive) act(() => view?.onSighting({ landmarks, frame: FRAME, timeMs }));
      }
    },

    fail(failure: CameraFailure) {
      act(() => view?.onFailure(failure));
    },
  };
}
