import type { ReactElement } from 'react';
import type { SeatEnding } from '@/api/rooms/seat';
import { AppText } from '@/components/common/AppText';
import { ButtonRow } from '@/components/common/ButtonRow';
import { FieldError } from '@/components/common/FieldError';
import { Overlay } from '@/components/common/Overlay';
import { PillButton } from '@/components/common/PillButton';
import { useStores } from '@/context/AppContext';
import { useAttempt } from '@/hooks/common/useAttempt';
import { END_MESSAGES } from '@/protocol/rooms';

const MESSAGES: Record<SeatEnding, string> = {
  ...END_MESSAGES,
  link_lost: 'This phone has lost its connection to the room.',
  gone: 'The room closed while this phone was away.',
};

interface RoomEndedDialogProps {
  ending: SeatEnding;
  /** False for the host of a show, which does not outlast their link. */
  canRejoin: boolean;
  onLeave: () => void;
}

export function RoomEndedDialog({
  ending,
  canRejoin,
  onLeave,
}: RoomEndedDialogProps): ReactElement {
  const { rejoin } = useStores().room.getState();
  const attempt = useAttempt();
  const isRejoinOffered = canRejoin && ending === 'link_lost';
  return (
    <Overlay kind="dialog" title="Performance ended">
      <AppText tone="quiet">{MESSAGES[ending]}</AppText>
      <FieldError message={attempt.failure ?? undefined} />
      <ButtonRow>
        <PillButton
          label="Done"
          kind={isRejoinOffered ? 'secondary' : 'primary'}
          onPress={onLeave}
        />
        {isRejoinOffered && (
          <PillButton label="Rejoin" isBusy={attempt.isBusy} onPress={() => attempt.run(rejoin)} />
        )}
      </ButtonRow>
    </Overlay>
  );
}
