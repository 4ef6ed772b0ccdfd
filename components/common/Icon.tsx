import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { colors } from '@/styles/theme';
import type { Tone } from './AppText';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 22, tone = 'ink' }: IconProps): ReactElement {
  return <MaterialCommunityIcons name={name} size={size} color={colors[tone]} aria-hidden />;
}
