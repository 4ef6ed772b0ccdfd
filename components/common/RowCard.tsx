import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '@/styles/theme';
import { AppText, type Tone } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface RowCardProps {
  name: string;
  detail?: string;
  detailTone?: Tone;
  /** A small picture or icon at the left. */
  leading?: ReactNode;
  /** A control of its own at the right. */
  trailing?: ReactNode;
  /** Without it the row only shows. */
  onPress?: () => void;
  /** Makes the row one of several options. */
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function RowCard({
  name,
  detail,
  detailTone = 'quiet',
  leading,
  trailing,
  onPress,
  isSelected,
  isDisabled,
}: RowCardProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.words}>
        <AppText variant="strong">{name}</AppText>
        {!!detail && (
          <AppText variant="detail" tone={detailTone} numberOfLines={2}>
            {detail}
          </AppText>
        )}
      </View>
      {isSelected && <Icon name="check-circle" />}
      {isDisabled && <Icon name="lock-outline" tone="quiet" />}
    </>
  );

  return (
    <View style={[styles.card, isSelected && styles.selected, isDisabled && styles.locked]}>
      {onPress ? (
        <Tappable
          label={detail ? `${name}, ${detail}` : name}
          role={isSelected === undefined ? 'button' : 'radio'}
          onPress={onPress}
          isSelected={isSelected}
          isDisabled={isDisabled}
          style={styles.content}
        >
          {content}
        </Tappable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.paper,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  locked: { backgroundColor: colors.field },
  content: {
    // A disabled row still has something to say, so it is locked and not faded.
    opacity: 1,
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
  },
  words: { flex: 1 },
  trailing: { paddingRight: space.md },
});
