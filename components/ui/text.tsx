import { createContext, use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { FONT_FAMILIES, type FontWeight, type Tone } from '@/constants/theme';
import { useToneColor } from '@/hooks/use-theme';

function createTypeStyle(
  fontSize: number,
  lineHeight: number,
  weight: FontWeight,
  letterSpacing = 0,
): TextStyle {
  return { fontSize, lineHeight, letterSpacing, fontFamily: FONT_FAMILIES[weight] };
}

const VARIANT_STYLES = {
  display: createTypeStyle(36, 42, 'extrabold', -0.8),
  screenTitle: createTypeStyle(28, 34, 'extrabold', -0.6),
  detailTitle: createTypeStyle(22, 28, 'extrabold', -0.4),
  header: createTypeStyle(20, 26, 'bold', -0.2),
  cardTitle: createTypeStyle(17, 22, 'bold', -0.1),
  body: createTypeStyle(15, 21, 'regular'),
  label: createTypeStyle(14, 19, 'semibold'),
  secondary: createTypeStyle(13, 18, 'regular'),
  caption: createTypeStyle(12, 16, 'regular'),
  small: createTypeStyle(11, 14, 'medium'),
  overline: { ...createTypeStyle(11, 14, 'bold', 0.5), textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof VARIANT_STYLES;

const TITLE_VARIANTS: readonly TextVariant[] = ['display', 'screenTitle', 'detailTitle', 'header'];
const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

/** The limit on system text scaling for titles and for text in compact controls. */
export const COMPACT_FONT_SCALE = 1.4;

const IsNestedContext = createContext(false);

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  tone?: Tone;
  weight?: FontWeight;
  /** Gives digits equal widths, for money and timers. */
  isTabular?: boolean;
  /** Layout only. Size, weight and colour come from `variant`, `weight` and `tone`. */
  className?: string;
};

/** Text nested in other Text inherits each of `variant`, `weight` and `tone` that it does not set. */
export function Text({ variant, tone, weight, isTabular, style, children, ...props }: TextProps) {
  const isNested = use(IsNestedContext);
  const color = useToneColor(tone ?? 'default');
  const textStyle: TextStyle = {
    ...((variant || !isNested) && VARIANT_STYLES[variant ?? 'body']),
    ...((tone || !isNested) && { color }),
    ...(weight && { fontFamily: FONT_FAMILIES[weight] }),
    ...(isTabular && TABULAR_STYLE),
  };
  return (
    <IsNestedContext value>
      <NativeText
        maxFontSizeMultiplier={variant && TITLE_VARIANTS.includes(variant) ? COMPACT_FONT_SCALE : undefined}
        style={[textStyle, style]}
        {...props}
      >
        {children}
      </NativeText>
    </IsNestedContext>
  );
}
