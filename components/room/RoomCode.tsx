import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { PillButton } from '@/components/common/PillButton';
import { useServices } from '@/context/AppContext';
import type { Attempt } from '@/hooks/common/useAttempt';
import { space } from '@/styles/theme';

const NOT_PASSED_ON = 'The code could not be passed on. Read it out instead.';

interface RoomCodeProps {
  code: string;
  attempt: Attempt;
}

export function RoomCode({ code, attempt }: RoomCodeProps): ReactElement {
  const { sharing } = useServices();
  const [isCopied, setIsCopied] = useState(false);
  const handleCopy = (): Promise<void> =>
    attempt.run(() => setStringAsync(code).then(setIsCopied), NOT_PASSED_ON);
  const handleShare = (): Promise<void> =>
    attempt.run(
      () => sharing.shareText(`Join my shadow play in Lamphide. Room code: ${code}`),
      NOT_PASSED_ON,
    );

  return (
    <View style={styles.hero}>
      <AppText variant="label" tone="quiet">
        Room code
      </AppText>
      <AppText
        variant="hero"
        aria-label={[...code].join(' ')}
        selectable
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.code}
      >
        {code}
      </AppText>
      <View style={styles.actions}>
        <PillButton
          label={isCopied ? 'Copied' : 'Copy'}
          icon={isCopied ? 'check' : 'content-copy'}
          kind="soft"
          onPress={handleCopy}
        />
        <PillButton label="Share" icon="share-variant" kind="soft" onPress={handleShare} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center' },
  code: { letterSpacing: space.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.sm,
    marginTop: space.sm,
  },
});
