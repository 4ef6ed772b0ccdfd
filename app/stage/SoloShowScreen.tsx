import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/common/ScreenFrame';

export function SoloShowScreen(): ReactElement {
  return <ScreenFrame title="SoloShow">{null}</ScreenFrame>;
}
