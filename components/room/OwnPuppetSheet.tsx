import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { AppText } from '@/components/common/AppText';
import { Notice } from '@/components/common/Notice';
import { Overlay } from '@/components/common/Overlay';
import { PillButton } from '@/components/common/PillButton';
import { PuppetStrip } from '@/components/scripts/PuppetStrip';
import { useStores } from '@/context/AppContext';

interface OwnPuppetSheetProps {
  chosenId: string;
  /** Called with no id for the script's own puppet. */
  onChoose: (puppetId?: string) => void;
  onClose: () => void;
}

export function OwnPuppetSheet({ chosenId, onChoose, onClose }: OwnPuppetSheetProps): ReactElement {
  const finished = useStore(useStores().puppets, (state) => state.puppets).filter(
    ({ stage }) => stage === 'complete',
  );
  return (
    <Overlay kind="sheet" title="Use my puppet" onClose={onClose}>
      {finished.length === 0 ? (
        <Notice message="You have no finished puppets yet. Make one in the Workshop for next time." />
      ) : (
        <>
          <AppText tone="quiet">Everyone in the room will see it, until the room ends.</AppText>
          <PuppetStrip puppets={finished} chosenId={chosenId} onChoose={({ id }) => onChoose(id)} />
          <PillButton label="Use the script’s puppet" kind="secondary" onPress={onChoose} />
        </>
      )}
    </Overlay>
  );
}
