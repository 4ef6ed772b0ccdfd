import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { useStores } from '@/context/AppContext';
import { createPoseMapper } from '@/domain/hand/poseMapper';
import { clamp } from '@/domain/numbers';
import type { Rods } from '@/domain/stage/rods';
import type { Point } from '@/types/geometry';
import type { HandSighting } from '@/types/hand';
import type { Pose } from '@/types/pose';

const SLOWEST_CAMERA_FRAME_MS = 250;

interface HandState {
  /** Where the hand is on the cloth, from 0 to 1 each way. Null in a frame with no hand. */
  point: Point | null;
  isResting: boolean;
  timeMs: number;
}

/** It changes at every camera frame: subscribe to it, and render only from `isResting`. */
export type HandCursor = StoreApi<HandState>;

export interface HandControl {
  cursor: HandCursor;
  isResting: boolean;
  onSighting: (sighting: HandSighting) => void;
}

/** Puts a puppet's rods in the hand that the camera sees. */
export function useHandControl(rods: Rods, home: Pose): HandControl {
  const smoothing = useStore(useStores().settings, ({ settings }) => settings.smoothing);
  const mapper = useMemo(() => createPoseMapper(smoothing, home), [smoothing, home]);
  const [cursor] = useState(() =>
    createStore<HandState>(() => ({ point: null, isResting: true, timeMs: 0 })),
  );

  // The camera rebuilds its frame processor whenever this is another function.
  const onSighting = useCallback(
    (sighting: HandSighting) => {
      const { pose, isResting, cursor: point } = mapper.step(sighting);
      const gapMs = sighting.timeMs - cursor.getState().timeMs;
      rods.aim(pose, clamp(gapMs, 0, SLOWEST_CAMERA_FRAME_MS));
      if (isResting) rods.face(home.facing);
      cursor.setState({ point, isResting, timeMs: sighting.timeMs });
    },
    [mapper, cursor, rods, home],
  );

  return { cursor, isResting: useStore(cursor, (hand) => hand.isResting), onSighting };
}
