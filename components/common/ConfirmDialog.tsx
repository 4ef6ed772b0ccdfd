import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';
import { Overlay } from './Overlay';
import { PillButton } from './PillButton';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isDestructive,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  return (
    <Overlay kind="dialog" title={title} onClose={onCancel}>
      <AppText tone="quiet">{message}</AppText>
      <ButtonRow>
        <PillButton label="Cancel" kind="secondary" onPress={onCancel} />
        <PillButton
          label={confirmLabel}
          kind={isDestructive ? 'danger' : 'primary'}
          onPress={onConfirm}
        />
      </ButtonRow>
    </Overlay>
  );
}
