import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { colors, typeScale } from '@/styles/theme';

// Large type doubles at most, which is what WCAG asks for and what the layouts are made for.
export const MAX_FONT_SCALE = 2;
/** What is large already grows less. */
const MAX_TITLE_SCALES: Record<string, number> = { hero: 1, display: 1.3, title: 1.4 };

export type Tone =
  | 'ink'
  | 'quiet'
  | 'accent'
  | 'accentInk'
  | 'danger'
  | 'success'
  | 'paper'
  | 'onNight'
  | 'onNightQuiet';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typeScale;
  tone?: Tone;
  isCentred?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'ink',
  isCentred,
  style,
  ...text
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_TITLE_SCALES[variant] ?? MAX_FONT_SCALE}
      {...text}
      style={[
        typeScale[variant],
        { color: colors[tone] },
        isCentred && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
