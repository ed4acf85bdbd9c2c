import { clsx } from 'clsx';
import { View } from 'react-native';

import { Pressable } from './pressable';
import { COMPACT_FONT_SCALE, Text } from './text';

export function Divider({ className }: { className?: string }) {
  return <View className={clsx('h-px bg-border', className)} />;
}

type TextActionProps = {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  className?: string;
};

/** A text-only action for a header, without a button's horizontal padding. */
export function TextAction({ label, onPress, accessibilityLabel, isDisabled, className }: TextActionProps) {
  return (
    <Pressable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx('min-h-11 min-w-11 items-center justify-center', className)}
    >
      <Text weight="semibold" tone="primary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </Pressable>
  );
}

type SectionHeaderProps = { title: string; action?: Omit<TextActionProps, 'className'>; className?: string };

export function SectionHeader({ title, action, className }: SectionHeaderProps) {
  return (
    <View className={clsx('flex-row items-center gap-3', className)}>
      <Text variant="cardTitle" role="heading" className="flex-1">
        {title}
      </Text>
      {action && <TextAction {...action} />}
    </View>
  );
}
