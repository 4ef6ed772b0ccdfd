import type { ReactElement, ReactNode } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, space } from '@/styles/theme';
import { AppText } from './AppText';
import { RoundButton } from './RoundButton';
import { TopLayer } from './TopLayer';

export interface OverlayProps {
  /** A dialog stands in the middle; a sheet rests on the bottom edge. */
  kind: 'dialog' | 'sheet';
  title: string;
  /** Called by the scrim and Android's back button. Leave it out for work that cannot be stopped. */
  onClose?: () => void;
  /** A stray tap on the scrim must not drop what has been typed. */
  hasForm?: boolean;
  children: ReactNode;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
}

/** A white card over a scrim. It is open for as long as it is rendered. */
export function Overlay({
  kind,
  title,
  onClose,
  hasForm,
  children,
  footer,
}: OverlayProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isSheet = kind === 'sheet';

  return (
    <TopLayer onEscape={() => onClose?.()}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.room, isSheet && styles.roomForSheet, { paddingTop: insets.top + space.lg }]}
      >
        <Pressable
          accessible={false}
          focusable={false}
          onPress={hasForm ? Keyboard.dismiss : onClose}
          style={styles.scrim}
        />
        <View style={[styles.card, isSheet ? { paddingBottom: insets.bottom } : styles.dialog]}>
          <View style={styles.header}>
            <AppText role="heading" variant="title" style={styles.title}>
              {title}
            </AppText>
            {isSheet && onClose && <RoundButton icon="close" label="Close" onPress={onClose} />}
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </TopLayer>
  );
}

const styles = StyleSheet.create({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  room: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  roomForSheet: { justifyContent: 'flex-end' },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.paper,
  },
  dialog: { width: '88%', marginBottom: space.lg, borderRadius: radii.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingTop: space.xl,
  },
  title: { flex: 1 },
  footer: { paddingHorizontal: space.xl, paddingBottom: space.lg },
  content: { gap: space.md, padding: space.xl, paddingTop: space.md },
});
