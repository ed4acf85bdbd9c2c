export type ColorScheme = 'light' | 'dark';

/** Colours that are equal in both schemes, because they are drawn over photos or the brand gradient. */
const FIXED_COLORS = {
  scrim: '#0A0F1C',
  onPhoto: '#FFFFFF',
  gradientStart: '#1D3770',
  gradientEnd: '#0E1933',
};

const LIGHT_COLORS = {
  background: '#F6F7FA',
  surface: '#FFFFFF',
  surfaceMuted: '#ECEFF5',
  surfaceRaised: '#FFFFFF',
  border: '#DCE1EA',
  text: '#121D35',
  textMuted: '#55627A',
  primary: '#172B54',
  onPrimary: '#FFFFFF',
  accent: '#E2AE48',
  onAccent: '#121D35',
  accentText: '#835C0D',
  success: '#14703F',
  warning: '#8F5400',
  danger: '#BC2630',
  info: '#1A5BBF',
  ...FIXED_COLORS,
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorToken, string>;

const DARK_COLORS: ThemeColors = {
  background: '#0A0F1C',
  surface: '#131B2E',
  surfaceMuted: '#1C263D',
  surfaceRaised: '#2F3C5A',
  border: '#27324B',
  text: '#EEF2F9',
  textMuted: '#9CA9C0',
  primary: '#A9C4F7',
  onPrimary: '#0A0F1C',
  accent: '#EBBC5E',
  onAccent: '#0A0F1C',
  accentText: '#EBBC5E',
  success: '#5BCB8C',
  warning: '#F2AE55',
  danger: '#FF8389',
  info: '#82B3FF',
  ...FIXED_COLORS,
};

export const COLOR_PALETTES: Record<ColorScheme, ThemeColors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** The foreground colour of text and icons. */
export const TONE_TOKENS = {
  default: 'text',
  muted: 'textMuted',
  primary: 'primary',
  accent: 'accentText',
  gold: 'accent',
  success: 'success',
  warning: 'warning',
  danger: 'danger',
  info: 'info',
  onPrimary: 'onPrimary',
  onAccent: 'onAccent',
  onPhoto: 'onPhoto',
} as const satisfies Record<string, ColorToken>;

export type Tone = keyof typeof TONE_TOKENS;

export const RADII = { card: 16, button: 14, input: 12, sheet: 24 };

/** Android ignores fontWeight for a bundled font, so each weight is a family. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

/** Converts a token name to its Tailwind spelling: `surfaceMuted` becomes `surface-muted`. */
export function toKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

/** Appends `opacity` (0 to 1) to a `#RRGGBB` colour. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}
