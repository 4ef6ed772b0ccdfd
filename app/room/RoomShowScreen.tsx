import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/common/ScreenFrame';

export function RoomShowScreen(): ReactElement {
  return <ScreenFrame title="RoomShow">{null}</ScreenFrame>;
}
