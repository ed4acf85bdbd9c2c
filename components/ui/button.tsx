import { clsx } from 'clsx';
import { ActivityIndicator, View } from 'react-native';

import type { Tone } from '@/constants/theme';
import { useToneColor } from '@/hooks/use-theme';

import { playHaptic } from './haptics';
import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';
import { COMPACT_FONT_SCALE, Text } from './text';

const VARIANTS = {
  primary: { className: 'bg-primary', tone: 'onPrimary' },
  accent: { className: 'bg-accent', tone: 'onAccent' },
  secondary: { className: 'border border-border bg-surface', tone: 'default' },
  ghost: { className: '', tone: 'primary' },
  danger: { className: 'bg-danger/12', tone: 'danger' },
  onPhoto: { className: 'bg-on-photo/15', tone: 'onPhoto' },
} satisfies Record<string, { className: string; tone: Tone }>;

const SIZE_CLASSES = {
  large: 'min-h-[52px] rounded-button px-4 py-2',
  medium: 'min-h-11 rounded-button px-3 py-1.5',
  small: 'min-h-9 rounded-input px-3.5 py-1',
};

export type ButtonVariant = keyof typeof VARIANTS;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** 52, 44 or 36 high. A small button keeps a 44 pt touch target. */
  size?: keyof typeof SIZE_CLASSES;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
  testID?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  className,
  testID,
}: ButtonProps) {
  const { className: variantClassName, tone } = VARIANTS[variant];
  const spinnerColor = useToneColor(tone);

  function handlePress(): void {
    if (variant === 'accent') playHaptic();
    onPress();
  }

  const isSmall = size === 'small';
  const boxClassName = clsx('items-center justify-center', SIZE_CLASSES[size], variantClassName);
  const content = (
    <>
      <View className={clsx('max-w-full flex-row items-center gap-2', isLoading && 'opacity-0')}>
        {icon && <Icon name={icon} size={isSmall ? 16 : 18} tone={tone} />}
        <Text
          variant={isSmall ? 'label' : 'body'}
          weight={isSmall ? 'semibold' : 'bold'}
          tone={tone}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          className="shrink text-center"
        >
          {label}
        </Text>
      </View>
      {isLoading && (
        <View className="absolute inset-0 items-center justify-center">
          <ActivityIndicator color={spinnerColor} aria-hidden />
        </View>
      )}
    </>
  );

  // The Pressable is the visible box, so that the buttons of a row have one height when a label wraps. An inner
  // box with `grow` would fill the screen on a phone, where Yoga expands a parent around a growing child.
  return (
    <Pressable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={handlePress}
      testID={testID}
      className={clsx(isSmall ? 'min-h-11 justify-center' : boxClassName, className)}
    >
      {isSmall ? <View className={boxClassName}>{content}</View> : content}
    </Pressable>
  );
}
