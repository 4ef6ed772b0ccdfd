import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/context/AppContext';
import type { CameraAccess, CameraFailure, CameraTrouble } from '@/types/hand';

interface CameraAccessState {
  /** The camera is allowed and has not failed: mount its view. */
  isReady: boolean;
  /** Why it cannot run. Null while it can, and while the user is still being asked. */
  trouble: CameraTrouble | null;
  /** For the camera view's `onFailure`. */
  onFailure: (failure: CameraFailure) => void;
  askAgain: () => void;
}

/** Asks for the camera once it is wanted, and looks again whenever the app comes back to the front. */
export function useCameraAccess(isWanted: boolean): CameraAccessState {
  const { camera } = useServices();
  const [state, setState] = useState<CameraAccess | CameraFailure>('unasked');

  const learn = useCallback((access: Promise<CameraAccess>) => {
    access.then(setState, () => setState('no-camera'));
  }, []);

  useEffect(() => {
    if (!isWanted) return;
    learn(camera.requestAccess());
    // Only a look: Android's prompt itself sends the app to the back, so asking here would loop.
    const returns = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') learn(camera.getAccess());
    });
    return () => returns.remove();
  }, [camera, isWanted, learn]);

  return {
    isReady: isWanted && state === 'granted',
    trouble: state === 'granted' || state === 'unasked' ? null : state,
    onFailure: setState,
    askAgain: () => learn(camera.requestAccess()),
  };
}
