export const darkColors = {
  background: '#020617',
  surface: '#0f172a',
  raisedSurface: '#1e293b',
  border: 'rgba(255, 255, 255, 0.09)',
  backdrop: 'rgba(2, 6, 23, 0.72)',
  shadow: 'rgba(0, 0, 0, 0.45)',
  text: '#f8fafc',
  secondaryText: '#94a3b8',
  accent: '#22d3ee',
  info: '#60a5fa',
  violet: '#a78bfa',
  success: '#34d399',
  warning: '#fbbf24',
  error: '#f87171',
  onHeader: '#ffffff',
  onHeaderSecondary: '#cffafe',
  onPrimary: '#042f3a',
};

export type ColorName = keyof typeof darkColors;
export type Colors = Record<ColorName, string>;

export const lightColors: Colors = {
  ...darkColors,
  background: '#f1f5f9',
  surface: '#ffffff',
  raisedSurface: '#e2e8f0',
  border: 'rgba(15, 23, 42, 0.1)',
  backdrop: 'rgba(15, 23, 42, 0.5)',
  shadow: 'rgba(15, 23, 42, 0.18)',
  text: '#0f172a',
  secondaryText: '#475569',
  accent: '#155e75',
  info: '#1d4ed8',
  violet: '#6d28d9',
  success: '#065f46',
  warning: '#92400e',
  error: '#b91c1c',
};

export const gradients = {
  header: ['#0e7490', '#0c4a6e'],
  primary: ['#22d3ee', '#06b6d4'],
  ownMessage: ['#4f46e5', '#7c3aed'],
  logo: ['#22d3ee', '#4f46e5'],
} as const;

/** Each has a contrast of at least 4.5 with white text. */
export const avatarColors = [
  '#0f766e',
  '#0369a1',
  '#7e22ce',
  '#15803d',
  '#a21caf',
  '#be185d',
  '#4f46e5',
  '#b45309',
  '#1d4ed8',
] as const;
export const BADGE_COLOR = '#dc2626';

export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type SpacingName = keyof typeof spacing;

export const radii = { small: 10, input: 14, card: 18, tabBar: 24, sheet: 28, pill: 999 } as const;
export const sizes = { control: 52, touchTarget: 44 } as const;

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 41, letterSpacing: -0.8 },
  screenTitle: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  detailTitle: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  cardTitle: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  caption: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
} as const;
export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 1.6;

/** `hexColor` is #rrggbb. The default opacity is that of a chip's background. */
export function addOpacity(hexColor: string, opacity = 0.14): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

/** The background of a chip or an icon. Both themes use the dark theme's colour: the light theme's turns grey. */
export function getTintColor(colorName: ColorName): string {
  return addOpacity(darkColors[colorName]);
}
