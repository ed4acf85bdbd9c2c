import { clsx } from 'clsx';
import { ActivityIndicator, View } from 'react-native';

import type { Tone } from '@/constants/theme';
import { useToneColor } from '@/hooks/use-theme';

type ProgressBarProps = {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  tone?: Tone;
  className?: string;
};

export function ProgressBar({ progress, accessibilityLabel, tone = 'primary', className }: ProgressBarProps) {
  const backgroundColor = useToneColor(tone);
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={clsx('h-1.5 overflow-hidden rounded-full bg-text-muted/20', className)}
    >
      <View className="h-full rounded-full" style={{ width: `${percent}%`, backgroundColor }} />
    </View>
  );
}

type SpinnerProps = {
  accessibilityLabel?: string;
  size?: 'small' | 'large';
  tone?: Tone;
  className?: string;
};

export function Spinner({ accessibilityLabel = 'Loading', size, tone = 'muted', className }: SpinnerProps) {
  return (
    <ActivityIndicator
      aria-label={accessibilityLabel}
      size={size}
      color={useToneColor(tone)}
      className={className}
    />
  );
}
