import type { ReactElement } from 'react';
import type { LeaveQuestion } from '@/hooks/common/useSelfSavingForm';
import { ConfirmDialog } from './ConfirmDialog';

export function OverLimitDialog(question: LeaveQuestion): ReactElement {
  return (
    <ConfirmDialog
      title="Some text is too long"
      message="What fits is saved. If you leave now, the words that took it past the limit are dropped."
      confirmLabel="Leave"
      {...question}
    />
  );
}
