import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import {
  Camera,
  createFrameProcessor,
  useCameraDevice,
  useCameraFormat,
} from 'react-native-vision-camera';
import { useRunOnJS } from 'react-native-worklets-core';
import { useResizePlugin } from 'vision-camera-resize-plugin';
import { TRACKED_FRAME } from '@/domain/hand/tracker/frameSize';
import type { HandCameraViewProps, HandModels, HandSighting } from '@/types/hand';
import { createFrameReader } from './frameReader';
import { loadHandModels, type BoxedModel } from './handModels';

const FORMAT_WISHES = [{ videoResolution: TRACKED_FRAME }, { fps: 30 }];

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
  const { resize } = useResizePlugin();
  const report = useRunOnJS((sighting: HandSighting) => onSighting(sighting), [onSighting]);
  const [models, setModels] = useState<HandModels<BoxedModel> | null>(null);

  useEffect(() => {
    loadHandModels().then(setModels, () => onFailure('no-model'));
  }, [onFailure]);

  useEffect(() => {
    if (models && !device) onFailure('no-camera');
  }, [models, device, onFailure]);

  const frameProcessor = useMemo(() => {
    const mounting = { platform: Platform.OS === 'ios' ? 'ios' : 'android', isLandscape } as const;
    return (
      models &&
      createFrameProcessor(createFrameReader({ models, resize, mounting, handedness, report }))
    );
  }, [models, resize, isLandscape, handedness, report]);

  if (!device || !frameProcessor) return null;
  return (
    <Camera
      // Android labels frames for the screen as it was at the start, so a turn starts afresh.
      key={String(isLandscape)}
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
      onError={() => onFailure('no-camera')}
      style={style}
    />
  );
}
