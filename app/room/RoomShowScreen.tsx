import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { PillButton } from '@/components/common/PillButton';
import { RoomNews } from '@/components/room/RoomNews';
import { StageButton } from '@/components/stage/StageButton';
import { Theatre } from '@/components/stage/Theatre';
import { useRoomShow } from '@/hooks/room/useRoomShow';
import type { ScreenProps } from '@/types/navigation';

export function RoomShowScreen({ navigation }: ScreenProps<'RoomShow'>): ReactElement {
  const { show, ...view } = useRoomShow();
  const [isAskingToLeave, setIsAskingToLeave] = useState(false);
  const askToLeave = (): void => setIsAskingToLeave(true);

  const away = view.room.members
    .filter(({ connected }) => !connected)
    .map(({ nickname }) => nickname);
  const ending = show.direction ? (
    <>
      <PillButton
        label="Play again"
        icon="replay"
        kind="secondary"
        onPress={show.direction.onPlayAgain}
      />
      <PillButton label="Done" onPress={askToLeave} />
    </>
  ) : (
    <AppText tone="onNight">The host may start it again.</AppText>
  );

  return (
    <Theatre
      show={show}
      ending={ending}
      news={away.length > 0 ? `Disconnected: ${away.join(', ')}` : view.art.failure}
      button={
        <StageButton icon="account-group-outline" caption="Lobby" onPress={navigation.goBack} />
      }
      onLeave={askToLeave}
    >
      <RoomNews
        view={view}
        isAskingToLeave={isAskingToLeave}
        onStay={() => setIsAskingToLeave(false)}
        onLeave={() => navigation.popTo('Tabs')}
      />
    </Theatre>
  );
}
