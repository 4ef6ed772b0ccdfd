import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '@/components/common/Banner';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { FailureBanner } from '@/components/common/FailureBanner';
import type { RoomView } from '@/hooks/room/useRoom';
import { RoomEndedDialog } from './RoomEndedDialog';

const HOST_LEAVING = {
  title: 'Close the room?',
  message: 'It ends for everyone, and its code stops working.',
  confirmLabel: 'Close the room',
};
const GUEST_LEAVING = {
  title: 'Leave the room?',
  message: 'You can come back with the code while it is open.',
  confirmLabel: 'Leave the room',
};

interface RoomNewsProps {
  view: RoomView;
  isAskingToLeave: boolean;
  onStay: () => void;
  onLeave: () => void;
}

/** What a room has to say over the lobby or the show, the weightiest first. */
export function RoomNews({
  view,
  isAskingToLeave,
  onStay,
  onLeave,
}: RoomNewsProps): ReactElement | null {
  if (!useIsFocused()) return null;
  if (view.ending)
    return (
      <RoomEndedDialog
        ending={view.ending}
        canRejoin={!view.isHost || view.room.state === 'lobby'}
        onLeave={onLeave}
      />
    );
  if (isAskingToLeave) {
    return (
      <ConfirmDialog
        {...(view.isHost ? HOST_LEAVING : GUEST_LEAVING)}
        isDestructive
        onConfirm={onLeave}
        onCancel={onStay}
      />
    );
  }
  if (view.isReconnecting) return <Banner message="Reconnecting" isBusy />;
  return <FailureBanner failure={view.attempt.failure} onClose={view.attempt.forget} />;
}
