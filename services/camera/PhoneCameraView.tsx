import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import {
  Camera,
  createFrameProcessor,
  useCameraDevice,
  useCameraFormat,
} from 'react-native-vision-camera';
import { useRunOnJS } from 'react-native-worklets-core';
import { TRACKED_FRAME } from '@/domain/hand/tracker/frameSize';
import type { HandCameraViewProps, HandSighting } from '@/types/hand';
import { createFrameReader } from './frameReader';
import { loadTrackingTools, type TrackingTools } from './trackingTools';

const FORMAT_WISHES = [{ videoResolution: TRACKED_FRAME }, { fps: 30 }];
const SETTLING_MS = 600;

export function PhoneCameraView({
  isActive,
  handedness,
  isPictureShown,
  onSighting,
  onFailure,
  style,
}: HandCameraViewProps): ReactElement | null {
  const device = useCameraDevice('front');
  const format = useCameraFormat(device, FORMAT_WISHES);
  const screen = useWindowDimensions();
  const isLandscape = screen.width > screen.height;
  const report = useRunOnJS((sighting: HandSighting) => onSighting(sighting), [onSighting]);
  const [tools, setTools] = useState<TrackingTools | null>(null);

  useEffect(() => {
    loadTrackingTools().then(setTools, () => onFailure('no-model'));
  }, [onFailure]);

  useEffect(() => {
    if (tools && !device) onFailure('no-camera');
  }, [tools, device, onFailure]);

  // Android labels frames for the screen as it was when the camera started, so it starts afresh
  // after a turn. It waits for the screen to settle, as a camera that goes while starting crashes.
  const [settledAsLandscape, setSettledAsLandscape] = useState<boolean | null>(null);
  useEffect(() => {
    const settling = setTimeout(() => setSettledAsLandscape(isLandscape), SETTLING_MS);
    return () => clearTimeout(settling);
  }, [isLandscape]);

  const frameProcessor = useMemo(() => {
    const mounting = { platform: Platform.OS === 'ios' ? 'ios' : 'android', isLandscape } as const;
    return (
      tools && createFrameProcessor(createFrameReader({ ...tools, mounting, handedness, report }))
    );
  }, [tools, isLandscape, handedness, report]);

  if (!device || !frameProcessor || settledAsLandscape !== isLandscape) return null;
  return (
    <Camera
      device={device}
      format={format}
      isActive={isActive}
      frameProcessor={frameProcessor}
      pixelFormat="yuv"
      enableBufferCompression={false}
      isMirrored={false}
      outputOrientation="preview"
      preview={isPictureShown}
      resizeMode="contain"
      onError={({ code }) => code.endsWith('recoverable-error') || onFailure('no-camera')}
      style={style}
    />
  );
}
