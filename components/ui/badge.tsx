import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { COMPACT_FONT_SCALE, Text } from './text';

export const TINT_CLASSES = {
  muted: 'bg-text-muted/12',
  primary: 'bg-primary/12',
  accent: 'bg-accent-text/12',
  success: 'bg-success/12',
  warning: 'bg-warning/12',
  danger: 'bg-danger/12',
  info: 'bg-info/12',
} satisfies Partial<Record<Tone, string>>;

export type StatusTone = keyof typeof TINT_CLASSES;

type PillProps = { label: string; icon?: IconName; className?: string };

function Pill({
  label,
  icon,
  tone,
  backgroundClassName,
  className,
}: PillProps & { tone: Tone; backgroundClassName: string }) {
  // The outer row keeps the pill at its content width in a column and centred in a row.
  return (
    <View className={clsx('max-w-full flex-row items-center', className)}>
      <View
        className={clsx('shrink flex-row items-center gap-1 rounded-full px-2.5 py-1', backgroundClassName)}
      >
        {icon && <Icon name={icon} size={12} tone={tone} />}
        <Text
          variant="caption"
          weight="semibold"
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          className="shrink"
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

export function StatusPill({ tone, ...props }: PillProps & { tone: StatusTone }) {
  return <Pill {...props} tone={tone} backgroundClassName={TINT_CLASSES[tone]} />;
}

export function Tag(props: PillProps) {
  return <StatusPill {...props} tone="primary" />;
}

/** Wrapping tags. `children` come first, for example a StatusPill. */
export function TagList({
  labels,
  className,
  children,
}: {
  labels: readonly string[];
  className?: string;
  children?: ReactNode;
}) {
  return (
    <View className={clsx('flex-row flex-wrap gap-1.5', className)}>
      {children}
      {labels.map((label) => (
        <Tag key={label} label={label} />
      ))}
    </View>
  );
}

/** A label over a photo. Position it with `className`, for example `absolute left-2 top-2`. */
export function OverlayBadge(props: PillProps) {
  return <Pill {...props} tone="onPhoto" backgroundClassName="bg-scrim/70" />;
}

/** The badge after a name in running text. Put it inside the Text. */
export function InlineVerifiedBadge() {
  return (
    <Text role="img" aria-label="Verified">
      {'\u00a0'}
      <Icon name="checkmark-circle" size={13} tone="accent" />
    </Text>
  );
}

export function VerifiedBadge({ size = 15 }: { size?: number }) {
  return (
    <View accessible role="img" aria-label="Verified">
      <Icon name="checkmark-circle" size={size} tone="accent" />
    </View>
  );
}
