import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '@/styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Overlay } from './Overlay';
import { Tappable } from './Tappable';

interface BigChoice {
  label: string;
  detail: string;
  icon: IconName;
  onChoose: () => void;
}

interface TwoChoiceSheetProps {
  title: string;
  choices: [BigChoice, BigChoice];
  /** Also called just before a choice is made. */
  onClose: () => void;
}

export function TwoChoiceSheet({ title, choices, onClose }: TwoChoiceSheetProps): ReactElement {
  return (
    <Overlay kind="sheet" title={title} onClose={onClose}>
      <View style={styles.row}>
        {choices.map(({ label, detail, icon, onChoose }) => (
          <Tappable
            key={label}
            label={label}
            style={styles.choice}
            onPress={() => {
              onClose();
              onChoose();
            }}
          >
            <View style={styles.badge}>
              <Icon name={icon} size={32} />
            </View>
            <AppText variant="heading" isCentred>
              {label}
            </AppText>
            <AppText variant="detail" tone="quiet" isCentred>
              {detail}
            </AppText>
          </Tappable>
        ))}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  choice: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xl,
    borderRadius: radii.lg,
    backgroundColor: colors.wash,
  },
  badge: {
    marginBottom: space.sm,
    padding: space.lg,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
});
