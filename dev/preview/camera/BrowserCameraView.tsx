import type { HandCameraViewProps } from '@/types/hand';
import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { createAsyncTracker } from '@/dev/litert/asyncTracker';
import { loadBrowserModels } from '@/dev/litert/browserModels';
import { openWebcam, readMirrored, stopWebcam } from './webcam';

/** The models share the page's one thread, so they pause to let it draw. */
const PAUSE_MS = 15;

/** Feeds webcam frames through the phone's own tracker and models. */
export function BrowserCameraView({
  isActive,
  handedness,
  isPictureShown,
  onSighting,
  onFailure,
  style,
}: HandCameraViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    const video = videoRef.current;
    if (!isActive || !video) return;
    let isStopped = false;

    const watch = async (): Promise<void> => {
      const runModel = await loadBrowserModels().catch(() => null);
      if (!runModel) return onFailure('no-model');
      const track = createAsyncTracker(runModel, handedness);
      const stream = await openWebcam();
      try {
        video.srcObject = stream;
        await video.play();
        while (!isStopped) {
          onSighting(await track({ image: readMirrored(video), timeMs: performance.now() }));
          await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
        }
      } finally {
        stopWebcam(stream);
      }
    };
    watch().catch(() => isStopped || onFailure('no-camera'));

    return () => {
      isStopped = true;
    };
  }, [isActive, handedness, onSighting, onFailure]);

  return (
    <View style={style}>
      <video
        ref={videoRef}
        muted
        playsInline
        style={{ width: '100%', height: '100%', scale: '-1 1', opacity: isPictureShown ? 1 : 0 }}
      />
    </View>
  );
}
