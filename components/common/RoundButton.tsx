import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, effects, radii } from '@/styles/theme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface RoundButtonProps extends Omit<TappableProps, 'children'> {
  icon: IconName;
  isOnNight?: boolean;
}

export function RoundButton({
  icon,
  isOnNight,
  style,
  ...control
}: RoundButtonProps): ReactElement {
  return (
    <Tappable
      {...control}
      style={[
        styles.round,
        isOnNight && styles.night,
        control.isSelected && styles.selected,
        style,
      ]}
    >
      <Icon name={icon} tone={isOnNight && !control.isSelected ? 'onNight' : 'ink'} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  round: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.paper,
    ...effects.card,
  },
  night: { backgroundColor: colors.nightRaised },
  selected: { backgroundColor: colors.accent },
});
