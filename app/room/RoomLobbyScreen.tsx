import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { ScreenFrame } from '@/components/common/ScreenFrame';
import { ScrollPage } from '@/components/common/ScrollPage';
import { ArtProgress } from '@/components/room/ArtProgress';
import { LobbyAction } from '@/components/room/LobbyAction';
import { MemberList } from '@/components/room/MemberList';
import { RoleList } from '@/components/room/RoleList';
import { RoomCode } from '@/components/room/RoomCode';
import { RoomNews } from '@/components/room/RoomNews';
import { titleOf } from '@/domain/script/display';
import { useLobby } from '@/hooks/room/useLobby';

export function RoomLobbyScreen(): ReactElement {
  const lobby = useLobby();
  return (
    <>
      <ScreenFrame title={titleOf(lobby.visit.script)} footer={<LobbyAction view={lobby} />}>
        <ScrollPage>
          <RoomCode code={lobby.room.code} attempt={lobby.attempt} />
          <AppText variant="caption" tone="quiet" isCentred>
            There is no voice here, so start a call. Nicknames, the script, its art and each
            puppet’s moves are shared until the room ends.
          </AppText>
          <ArtProgress art={lobby.art} onRetry={lobby.visit.retryArt} />
          <RoleList view={lobby} />
          <MemberList view={lobby} />
        </ScrollPage>
      </ScreenFrame>
      <RoomNews
        view={lobby}
        isAskingToLeave={lobby.isAskingToLeave}
        onStay={lobby.stay}
        onLeave={lobby.leave}
      />
    </>
  );
}
