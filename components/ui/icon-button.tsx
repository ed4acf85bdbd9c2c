import { clsx } from 'clsx';

import type { Tone } from '@/constants/theme';

import { CountBadge } from './count-badge';
import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';

const VARIANTS = {
  outlined: { className: 'border border-border bg-surface', tone: 'default', iconSize: 20 },
  plain: { className: '', tone: 'default', iconSize: 24 },
  primary: { className: 'bg-primary', tone: 'onPrimary', iconSize: 20 },
  accent: { className: 'bg-accent', tone: 'onAccent', iconSize: 20 },
  onPhoto: { className: 'bg-scrim/60', tone: 'onPhoto', iconSize: 22 },
} satisfies Record<string, { className: string; tone: Tone; iconSize: number }>;

export type IconButtonVariant = keyof typeof VARIANTS;

type IconButtonProps = {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  tone?: Tone;
  /** Shown in a badge and appended to the accessible name: "Messages, 3". */
  badgeCount?: number;
  isSelected?: boolean;
  isDisabled?: boolean;
  className?: string;
  testID?: string;
};

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'outlined',
  tone,
  badgeCount = 0,
  isSelected,
  isDisabled,
  className,
  testID,
}: IconButtonProps) {
  const appearance = VARIANTS[variant];
  return (
    <Pressable
      aria-label={badgeCount > 0 ? `${accessibilityLabel}, ${badgeCount}` : accessibilityLabel}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      testID={testID}
      className={clsx('h-11 w-11 items-center justify-center rounded-full', appearance.className, className)}
    >
      <Icon name={icon} size={appearance.iconSize} tone={tone ?? appearance.tone} />
      <CountBadge count={badgeCount} className="absolute -right-0.5 -top-0.5" />
    </Pressable>
  );
}
