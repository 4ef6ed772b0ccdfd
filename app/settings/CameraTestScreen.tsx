import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/common/ScreenFrame';

export function CameraTestScreen(): ReactElement {
  return <ScreenFrame title="CameraTest">{null}</ScreenFrame>;
}
