import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useThemeColors } from '@/hooks/use-theme';

import { Pressable } from './pressable';
import { ThemeScope } from './theme-provider';

type CardProps = {
  onPress?: () => void;
  accessibilityLabel?: string;
  /** Set to false for edge-to-edge content such as a photo or list rows. */
  isPadded?: boolean;
  className?: string;
  testID?: string;
  children: ReactNode;
};

export function Card({ onPress, accessibilityLabel, isPadded = true, className, ...props }: CardProps) {
  const cardClassName = clsx(
    'overflow-hidden rounded-card border border-border bg-surface',
    isPadded && 'p-3.5',
    className,
  );
  if (!onPress) return <View className={cardClassName} {...props} />;
  return (
    <Pressable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={cardClassName}
      {...props}
    />
  );
}

/** A dark blue card. Its content uses the dark palette in both themes. */
export function GradientCard({ className, children }: Pick<CardProps, 'className' | 'children'>) {
  const colors = useThemeColors();
  return (
    <ThemeScope scheme="dark" className={clsx('overflow-hidden rounded-[20px] p-5', className)}>
      <LinearGradient
        colors={[colors.gradientStart, colors.gradientEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </ThemeScope>
  );
}
