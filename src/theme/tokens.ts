import { Platform, type TextStyle } from 'react-native';

const lightColors = {
  background: '#F5F1E9',
  surface: '#FFFDF9',
  surfaceMuted: '#EBE6DB',
  surfaceRaised: '#FFFDF9',
  border: 'rgba(48,36,12,0.11)',
  text: '#1C1B18',
  textMuted: '#55514A',
  textSubtle: '#69645A',
  accent: '#066A86',
  accentTint: '#DEEDF0',
  onAccent: '#FFFFFF',
  success: '#1B6E3F',
  successTint: '#E0F0E2',
  warning: '#8F5108',
  warningTint: '#FBEBD0',
  danger: '#B0281F',
  dangerTint: '#FAE3DF',
  onDanger: '#FFFFFF',
  onGradient: '#FFFFFF',
  onGradientMuted: '#D3ECF3',
  switchTrack: '#938D80',
  switchThumb: '#FFFFFF',
  scrim: 'rgba(0,0,0,0.5)',
};

export type ColorName = keyof typeof lightColors;
export type Palette = Readonly<Record<ColorName, string>>;

const darkColors: Palette = {
  ...lightColors,
  background: '#151618',
  surface: '#212326',
  surfaceMuted: '#2D3034',
  surfaceRaised: '#45494F',
  border: 'rgba(255,255,255,0.09)',
  text: '#F4F3F0',
  textMuted: '#BBBDC0',
  textSubtle: '#9C9FA4',
  accent: '#3CCFF0',
  accentTint: '#16363F',
  onAccent: '#04232B',
  success: '#62D48A',
  successTint: '#1A3525',
  warning: '#F5BE58',
  warningTint: '#3B2F15',
  danger: '#FF8A80',
  dangerTint: '#42211F',
  onDanger: '#2B0704',
  switchTrack: '#6B7078',
  scrim: 'rgba(0,0,0,0.66)',
};

export const palettes: Readonly<Record<'light' | 'dark', Palette>> = {
  light: lightColors,
  dark: darkColors,
};

export const gradient = { start: '#0B3446', end: '#0A6F8A', logoEnd: '#0A7C99' } as const;

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export const toneColors: Readonly<Record<Tone, { foreground: ColorName; background: ColorName }>> =
  {
    neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
    accent: { foreground: 'accent', background: 'accentTint' },
    success: { foreground: 'success', background: 'successTint' },
    warning: { foreground: 'warning', background: 'warningTint' },
    danger: { foreground: 'danger', background: 'dangerTint' },
  };

export const spacing = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  card: 14,
  screen: 18,
  xl: 24,
  xxl: 32,
} as const;

export type SpacingName = keyof typeof spacing;

export const radius = {
  small: 8,
  input: 12,
  button: 14,
  card: 16,
  hero: 20,
  sheet: 26,
  pill: 999,
} as const;

export const sizes = {
  border: 1,
  dot: 7,
  progressBar: 8,
  chip: 34,
  iconTile: 38,
  touchTarget: 44,
  input: 48,
  button: 52,
  row: 52,
  tabBar: 56,
  heroTile: 64,
  multilineInput: 112,
  rail: 88,
  listPane: 364,
  dialog: 560,
  dialogHeight: 780,
  content: 800,
} as const;

export const iconSizes = { small: 13, medium: 17, regular: 20, large: 24, hero: 30 } as const;

/** Window sizes at which the layout changes. */
export const breakpoints = { twoPane: 600, rail: 900, shortHeight: 500 } as const;

export const motion = { durationMs: 200, pressedOpacity: 0.6 } as const;

/** Caps the font scale of text in controls whose width is fixed, such as tabs and badges. */
export const COMPACT_FONT_SCALE = 1.3;

export const typography = {
  display: {
    fontSize: 44,
    lineHeight: 50,
    fontWeight: '700',
    letterSpacing: -1,
    fontVariant: ['tabular-nums'],
  },
  title: { fontSize: 30, lineHeight: 36, fontWeight: '700', letterSpacing: -0.6 },
  figure: {
    fontSize: 28,
    lineHeight: 32,
    fontWeight: '700',
    letterSpacing: -0.5,
    fontVariant: ['tabular-nums'],
  },
  heading: { fontSize: 21, lineHeight: 27, fontWeight: '700', letterSpacing: -0.4 },
  lead: { fontSize: 18, lineHeight: 25, letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 22, letterSpacing: -0.15 },
  secondary: { fontSize: 14, lineHeight: 19, letterSpacing: -0.1 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
  navigationTitle: { fontSize: 17, fontWeight: '600' },
  mono: {
    fontSize: 13,
    lineHeight: 19,
    fontFamily: Platform.select({
      ios: 'Menlo',
      android: 'monospace',
      default: 'Menlo, monospace',
    }),
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
