import type { ReactElement } from 'react';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { PillButton } from '@/components/common/PillButton';
import { useDeleteAllData } from '@/hooks/settings/useDeleteAllData';

export function DeleteAllData(): ReactElement {
  const { step, ask, cancel, confirm, restart } = useDeleteAllData();
  return (
    <>
      <PillButton
        label="Delete all local data"
        icon="trash-can-outline"
        kind="caution"
        isBusy={step === 'deleting'}
        onPress={ask}
      />
      {step === 'asking' && (
        <ConfirmDialog
          title="Delete everything?"
          message="Every puppet, script, backdrop, take and setting is removed from this phone. This cannot be undone."
          confirmLabel="Delete all"
          isDestructive
          onConfirm={confirm}
          onCancel={cancel}
        />
      )}
      {step === 'failed' && (
        <ConfirmDialog
          title="Not everything was deleted"
          message="The phone’s storage did not answer, so some data may still be here."
          confirmLabel="Try again"
          isDestructive
          onConfirm={confirm}
          onCancel={restart}
        />
      )}
    </>
  );
}
