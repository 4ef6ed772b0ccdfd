import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { PillButton } from '@/components/common/PillButton';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import type { RoomView } from '@/hooks/room/useRoom';
import { ERROR_MESSAGES } from '@/protocol/errors';
import { MIN_MEMBERS } from '@/protocol/limits';

function Reason({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="detail" tone="quiet" isCentred>
      {text}
    </AppText>
  );
}

/** The way on to the stage, or the reason to wait. */
export function LobbyAction({
  view: { visit, room, isHost, ending, attempt },
}: {
  view: RoomView;
}): ReactElement {
  const navigation = useAppNavigation();
  const [isWarning, setIsWarning] = useState(false);
  const present = room.members.filter(({ connected }) => connected);
  const loading = present.filter(({ ready }) => !ready).map(({ nickname }) => nickname);
  const areTooFew = present.length < MIN_MEMBERS;
  const headcount = `${present.length} here, ${present.length - loading.length} ready.`;

  function start(): void {
    setIsWarning(false);
    void attempt.run(() => visit.request('room:start', {}));
  }

  if (room.state === 'performing') {
    return (
      <PillButton
        label="Go to the show"
        icon="play"
        isLarge
        onPress={() => navigation.navigate('RoomShow')}
      />
    );
  }
  if (!isHost) return <Reason text={`${headcount} The host starts the show.`} />;

  return (
    <>
      <Reason text={areTooFew ? ERROR_MESSAGES.too_few_members : headcount} />
      <PillButton
        label="Start the show"
        icon="play"
        isLarge
        isDisabled={areTooFew}
        onPress={loading.length > 0 ? () => setIsWarning(true) : start}
      />
      {isWarning && !ending && (
        <ConfirmDialog
          title="Start now?"
          message={
            loading.length > 0
              ? `Still loading: ${loading.join(', ')}. They will see each puppet and backdrop as it arrives.`
              : 'Everyone has finished loading.'
          }
          confirmLabel="Start"
          onConfirm={start}
          onCancel={() => setIsWarning(false)}
        />
      )}
    </>
  );
}
