import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/common/ScreenFrame';

export function SceneScreen(): ReactElement {
  return <ScreenFrame title="Scene">{null}</ScreenFrame>;
}
