import type { TextStyle, ViewStyle } from 'react-native';

export const colors = {
  accent: '#FFC53D',
  accentSoft: '#FFF4D6',
  /** The accent, dark enough for text and icons on white. */
  accentInk: '#8A5A00',
  wash: '#FFF0E6',
  paper: '#FFFFFF',
  panel: 'rgba(255, 255, 255, 0.9)',
  field: '#F6F4F1',
  line: '#ECECEC',
  fieldLine: '#8E8A85',
  ink: '#1C1C1E',
  quiet: '#666666',
  danger: '#CE2B2B',
  dangerSoft: '#FFF5F4',
  success: '#23713F',
  scrim: 'rgba(20, 12, 8, 0.55)',
  /** The dimmed room: around the backlight and the stage. */
  night: '#1A100B',
  nightRaised: '#3A2A20',
  nightPanel: 'rgba(26, 16, 11, 0.82)',
  onNight: '#FFF6E5',
  onNightQuiet: '#CDBBA5',
  curtain: '#8E1D12',
  curtainFold: '#4A120B',
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 30 } as const;

export const radii = { sm: 10, md: 14, lg: 20, round: 999 } as const;

/** The least width and height of anything that can be tapped. */
export const TOUCH_SIZE = 44;

/**
 * Only one of the two landscapes is used. A camera frame does not say which of them the screen is
 * in, and a wrong guess would read every hand upside down.
 */
export const ORIENTATIONS = { upright: 'portrait_up', sideways: 'landscape_right' } as const;

export const DISPLAY_FONT = 'Fraunces_700Bold';

export const typeScale = {
  hero: { fontFamily: DISPLAY_FONT, fontSize: 48, lineHeight: 58 },
  display: { fontFamily: DISPLAY_FONT, fontSize: 30, lineHeight: 38 },
  title: { fontFamily: DISPLAY_FONT, fontSize: 22, lineHeight: 28 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 23 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 19 },
  caption: { fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export const effects = {
  card: { boxShadow: '0 2px 8px rgba(60, 35, 10, 0.1)' },
  floating: { boxShadow: '0 4px 14px rgba(60, 35, 10, 0.2)' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
} as const satisfies Record<string, ViewStyle>;
