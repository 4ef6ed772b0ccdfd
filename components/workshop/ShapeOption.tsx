import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Tappable, type TappableProps } from '@/components/common/Tappable';
import { boxAround } from '@/domain/points';
import { decodePath } from '@/domain/puppet/path';
import { colors, radii } from '@/styles/theme';

const GLYPH_SIZE = 32;

interface ShapeOptionProps extends Omit<TappableProps, 'role'> {
  path: string;
  isOnNight: boolean;
  isFaint?: boolean;
}

/** An option that shows as its own silhouette: a part, a punch or a motif. */
export function ShapeOption({
  path,
  isOnNight,
  isFaint,
  style,
  children,
  ...control
}: ShapeOptionProps): ReactElement {
  const { x, y, width, height } = useMemo(() => boxAround(decodePath(path).flat()), [path]);
  const isOnDark = isOnNight && !control.isSelected;
  return (
    <Tappable
      {...control}
      role="radio"
      style={[styles.option, isOnDark && styles.night, control.isSelected && styles.chosen, style]}
    >
      <Svg
        width={GLYPH_SIZE}
        height={GLYPH_SIZE}
        viewBox={`${x} ${y} ${width} ${height}`}
        aria-hidden
      >
        <Path
          d={path}
          fill={isOnDark ? colors.onNight : colors.nightRaised}
          opacity={isFaint ? 0.3 : 1}
        />
      </Svg>
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.paper,
  },
  night: { borderColor: colors.nightRaised, backgroundColor: colors.nightRaised },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accent },
});
