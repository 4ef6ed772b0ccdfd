import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Overlay } from './Overlay';
import { Tappable } from './Tappable';

export interface MenuItem {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onChoose: () => void;
}

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  /** Also called just before an item is chosen. */
  onClose: () => void;
}

export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactElement {
  return (
    <Overlay kind="sheet" title={title} onClose={onClose}>
      {items.map(({ label, icon, isDestructive, onChoose }) => {
        const tone = isDestructive ? 'danger' : 'ink';
        return (
          <Tappable
            key={label}
            label={label}
            style={styles.item}
            onPress={() => {
              onClose();
              onChoose();
            }}
          >
            <Icon name={icon} tone={tone} />
            <AppText variant="strong" tone={tone} style={styles.label}>
              {label}
            </AppText>
          </Tappable>
        );
      })}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  label: { flex: 1 },
});
