import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useStores } from '@/context/AppContext';
import { homePose } from '@/domain/stage/homePose';
import { createRods, type Rods } from '@/domain/stage/rods';
import { useCameraAccess } from '@/hooks/camera/useCameraAccess';
import type { CameraFailure, CameraTrouble } from '@/types/hand';
import type { CastMember } from '@/types/stage';
import { useHandControl, type HandControl } from './useHandControl';

/** How the person holding this phone moves their puppet. */
export interface Performer {
  /** Undefined for someone who only watches. */
  role: CastMember | undefined;
  rods: Rods;
  control: 'hand' | 'drag' | 'none';
  hand: HandControl;
  /** Why the camera cannot run, until that has been read. */
  trouble: CameraTrouble | null;
  areGesturesShown: boolean;
  switchControl: () => void;
  dismissTrouble: () => void;
  setGesturesShown: (areShown: boolean) => void;
  onCameraFailure: (failure: CameraFailure) => void;
}

export function usePerformer(
  cast: CastMember[],
  roleId: string | null,
  isOver: boolean,
): Performer {
  const { settings, change, prefersDrag, setPrefersDrag } = useStore(useStores().settings);
  const place = cast.findIndex((member) => member.roleId === roleId);
  const home = useMemo(() => homePose(place, cast.length), [place, cast.length]);
  const rods = useMemo(() => createRods(home), [home]);
  const [isTroubleRead, setIsTroubleRead] = useState(false);
  const [wantsGestures, setWantsGestures] = useState(!settings.hasSeenGestures);

  const isPlaying = place >= 0 && !isOver;
  const camera = useCameraAccess(isPlaying && !prefersDrag);
  const control = camera.isReady ? 'hand' : 'drag';

  return {
    role: cast[place],
    rods,
    control: isPlaying ? control : 'none',
    hand: useHandControl(rods, home),
    trouble: isPlaying && !prefersDrag && !isTroubleRead ? camera.trouble : null,
    areGesturesShown: camera.isReady && wantsGestures,
    switchControl() {
      setPrefersDrag(control === 'hand');
      setIsTroubleRead(false);
      if (!prefersDrag && camera.trouble) camera.askAgain();
    },
    dismissTrouble: () => setIsTroubleRead(true),
    setGesturesShown(areShown) {
      setWantsGestures(areShown);
      if (!settings.hasSeenGestures) change({ hasSeenGestures: true });
    },
    onCameraFailure: camera.onFailure,
  };
}
