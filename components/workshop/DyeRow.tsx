import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Tappable } from '@/components/common/Tappable';
import { BARE_HIDE, PALETTE } from '@/domain/puppet/dyes';
import { colors, radii } from '@/styles/theme';
import { DyeMixer, hexOf, type Mixture } from './DyeMixer';

const INDIGO: Mixture = { hue: 220, strength: 60, lightness: 42 };

interface DyeRowProps {
  chosen: string;
  isOnNight: boolean;
  onChoose: (dye: string) => void;
}

/** The five hues, bare hide, and a dye of the maker's own. */
export function DyeRow({ chosen, isOnNight, onChoose }: DyeRowProps): ReactElement {
  const [mixture, setMixture] = useState(INDIGO);
  const [isMixing, setIsMixing] = useState(false);
  const isOwnDye = !PALETTE.some(({ color }) => color === chosen);

  function renderDish(
    label: string,
    color: string,
    onPress: () => void,
    mark?: ReactNode,
  ): ReactElement {
    const isSelected = color === chosen;
    const ring = isSelected && { borderColor: isOnNight ? colors.onNight : colors.ink };
    return (
      <Tappable
        key={label}
        role="radio"
        label={label}
        isSelected={isSelected}
        onPress={onPress}
        style={[styles.ring, ring]}
      >
        <View style={[styles.dish, { backgroundColor: color }]}>{mark}</View>
      </Tappable>
    );
  }

  function handleMixed(mixed: Mixture): void {
    setMixture(mixed);
    setIsMixing(false);
    onChoose(hexOf(mixed));
  }

  return (
    <View role="radiogroup" aria-label="Dye" style={styles.row}>
      {PALETTE.map(({ name, color }) =>
        renderDish(
          name,
          color,
          () => onChoose(color),
          color === BARE_HIDE && <Icon name="eraser" size={16} />,
        ),
      )}
      {renderDish(
        'Custom colour',
        isOwnDye ? chosen : hexOf(mixture),
        () => setIsMixing(true),
        <Icon name="palette" size={18} tone={mixture.lightness > 55 ? 'ink' : 'paper'} />,
      )}
      {isMixing && (
        <DyeMixer start={mixture} onMixed={handleMixed} onClose={() => setIsMixing(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  ring: { padding: 2, borderRadius: radii.round, borderWidth: 2, borderColor: 'transparent' },
  dish: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.fieldLine,
  },
});
