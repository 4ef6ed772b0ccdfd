import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/common/ScreenFrame';

export function RoomEntryScreen(): ReactElement {
  return <ScreenFrame title="RoomEntry">{null}</ScreenFrame>;
}
