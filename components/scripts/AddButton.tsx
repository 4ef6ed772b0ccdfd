import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { PillButton } from '@/components/common/PillButton';
import { countOf } from '@/domain/text';

interface AddButtonProps {
  noun: string;
  count: number;
  limit: number;
  onPress: () => void;
}

/** Adds one more to a list, or says that the list is full. */
export function AddButton({ noun, count, limit, onPress }: AddButtonProps): ReactElement {
  if (count < limit)
    return <PillButton label={`Add ${noun}`} icon="plus" kind="secondary" onPress={onPress} />;
  return (
    <AppText variant="detail" tone="quiet" isCentred>
      {countOf(limit, noun)} is the most there can be.
    </AppText>
  );
}
