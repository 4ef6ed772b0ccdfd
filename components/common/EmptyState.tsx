import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '@/styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  /** A bundled picture, or an icon's name. */
  art: number | IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  children?: ReactNode;
}

export function EmptyState({ art, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      {typeof art === 'string' ? (
        <View style={styles.badge}>
          <Icon name={art} size={44} tone="accentInk" />
        </View>
      ) : (
        <Image source={art} alt="" style={styles.picture} />
      )}
      <AppText role="heading" variant="title" isCentred>
        {title}
      </AppText>
      <AppText tone="quiet" isCentred>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
  badge: { padding: space.xl, borderRadius: radii.round, backgroundColor: colors.accentSoft },
  picture: { width: 220, height: 220, marginBottom: space.sm, borderRadius: 110 },
});
