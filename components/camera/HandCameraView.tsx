import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices, useStores } from '@/context/AppContext';
import { useIsInFront } from '@/hooks/common/useIsInFront';
import type { HandCameraViewProps } from '@/types/hand';

/** The camera, following the hand chosen in Settings. It runs only while its screen is in front. */
export function HandCameraView(
  view: Omit<HandCameraViewProps, 'isActive' | 'handedness'>,
): ReactElement {
  const { camera } = useServices();
  const handedness = useStore(useStores().settings, ({ settings }) => settings.handedness);
  return <camera.View {...view} isActive={useIsInFront()} handedness={handedness} />;
}
