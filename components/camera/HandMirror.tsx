import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { Caption } from '@/components/common/Caption';
import { PictureCanvas } from '@/components/common/PictureCanvas';
import { paintHand } from '@/drawing/paintHand';
import { recordPicture } from '@/drawing/recordPicture';
import type { Size } from '@/types/geometry';
import type { CameraFailure, HandSighting } from '@/types/hand';
import { HandCameraView } from './HandCameraView';

interface HandMirrorProps {
  size: Size;
  onFailure: (failure: CameraFailure) => void;
}

/** The camera's picture, with the landmarks of the hand that it sees. */
export function HandMirror({ size, onFailure }: HandMirrorProps): ReactElement {
  const overlay = useSharedValue(() => recordPicture());
  const [isHandSeen, setIsHandSeen] = useState(false);

  const handleSighting = useCallback(
    (sighting: HandSighting) => {
      overlay.set(recordPicture((canvas) => paintHand(canvas, size, sighting)));
      setIsHandSeen(sighting.landmarks !== null);
    },
    [overlay, size],
  );

  return (
    <>
      <HandCameraView
        isPictureShown
        onSighting={handleSighting}
        onFailure={onFailure}
        style={StyleSheet.absoluteFill}
      />
      <PictureCanvas picture={overlay} />
      <Caption text={isHandSeen ? 'Hand found' : 'No hand seen'} />
    </>
  );
}
