import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/common/ScreenFrame';

export function RoomLobbyScreen(): ReactElement {
  return <ScreenFrame title="RoomLobby">{null}</ScreenFrame>;
}
