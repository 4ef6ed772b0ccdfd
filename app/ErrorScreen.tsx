import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { EmptyState } from '@/components/common/EmptyState';
import { PillButton } from '@/components/common/PillButton';
import { Wash } from '@/components/common/Wash';

export function ErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <SafeAreaView style={styles.screen}>
      <Wash />
      <EmptyState
        art="candle"
        title="The lamp flickered"
        message="Something went wrong, but your puppets and plays are safe."
      >
        <PillButton label="Back to the start" isLarge onPress={resetErrorBoundary} />
      </EmptyState>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
