import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, effects, radii, space } from '@/styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const TAB_ICONS: Record<string, IconName> = {
  Learn: 'book-open-page-variant-outline',
  Workshop: 'box-cutter',
  Scripts: 'script-text-outline',
  Stage: 'drama-masks',
};

// Four names share the width, so they grow less than other text does.
const MAX_LABEL_SCALE = 1.4;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const tone = isSelected ? 'ink' : 'quiet';
        return (
          <Pressable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={({ pressed }) => [styles.tab, pressed && effects.pressed]}
          >
            <View style={[styles.iconGround, isSelected && styles.selected]}>
              <Icon name={TAB_ICONS[name]} tone={tone} />
            </View>
            <AppText
              variant="caption"
              tone={tone}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              style={styles.name}
            >
              {name}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.paper,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
  iconGround: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radii.lg,
    backgroundColor: colors.paper,
  },
  selected: { backgroundColor: colors.accent },
  name: { fontWeight: '600' },
});
