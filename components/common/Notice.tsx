import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '@/styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  message: string;
  isError?: boolean;
  icon?: IconName;
  /** A button under the message. */
  children?: ReactNode;
}

/** A message in the flow of a page. */
export function Notice({ message, isError, icon, children }: NoticeProps): ReactElement {
  return (
    <View aria-live="polite" style={[styles.notice, isError && styles.error]}>
      <Icon
        name={icon ?? (isError ? 'alert-circle-outline' : 'information-outline')}
        size={20}
        tone={isError ? 'danger' : 'accentInk'}
      />
      <View style={styles.content}>
        <AppText role={isError ? 'alert' : undefined} variant="detail">
          {message}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.md,
    borderRadius: radii.md,
    backgroundColor: colors.accentSoft,
  },
  error: { backgroundColor: colors.dangerSoft },
  content: { flex: 1, alignItems: 'flex-start', gap: space.sm },
});
