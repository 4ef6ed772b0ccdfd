import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Notice } from '@/components/common/Notice';
import { PillButton } from '@/components/common/PillButton';
import { RowCard } from '@/components/common/RowCard';
import { colors } from '@/styles/theme';

interface GenerateControlProps {
  isPending: boolean;
  isOnline: boolean;
  hasPrompt: boolean;
  failure: string | null;
  onGenerate: () => void;
  onCancel: () => void;
}

export function GenerateControl({
  isPending,
  isOnline,
  hasPrompt,
  failure,
  onGenerate,
  onCancel,
}: GenerateControlProps): ReactElement {
  if (isPending) {
    return (
      <RowCard
        name="Painting…"
        detail="Up to a minute. You can go on writing."
        leading={<ActivityIndicator color={colors.accentInk} />}
        trailing={<PillButton label="Cancel" kind="secondary" onPress={onCancel} />}
      />
    );
  }

  if (!isOnline) {
    return (
      <>
        <PillButton
          label="Generate backdrop (offline)"
          icon="wifi-off"
          isDisabled
          onPress={onGenerate}
        />
        <Notice message="You are offline. New backdrops need a connection; those you have still work." />
      </>
    );
  }

  if (failure && hasPrompt) {
    return (
      <Notice isError message={failure}>
        <PillButton label="Retry" icon="refresh" onPress={onGenerate} />
      </Notice>
    );
  }

  return (
    <>
      <PillButton
        label="Generate backdrop"
        icon="creation"
        isDisabled={!hasPrompt}
        onPress={onGenerate}
      />
      {!hasPrompt && (
        <AppText variant="detail" tone="quiet" isCentred>
          Write a scene prompt first.
        </AppText>
      )}
    </>
  );
}
