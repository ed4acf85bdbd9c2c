import { clsx } from 'clsx';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';

export type FieldProps = {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  className?: string;
};

/** The label above an input, and the hint or error below it. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  counter,
  messageClassName,
  className,
  children,
}: FieldProps & { counter?: ReactNode; messageClassName?: string; children: ReactNode }) {
  const message = error || hint;
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);
  return (
    <View className={clsx('gap-1.5', className)}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      {children}
      {message || counter ? (
        <View className={clsx('flex-row items-start gap-1.5', messageClassName)}>
          {error ? <Icon name="alert-circle" size={17} tone="danger" /> : null}
          <Text
            variant="secondary"
            tone={error ? 'danger' : 'muted'}
            role={error ? 'alert' : undefined}
            className="flex-1 pr-2"
          >
            {message}
          </Text>
          {counter}
        </View>
      ) : null}
    </View>
  );
}

/** Returns the classes of the filled box that every input shares. */
export function getInputBoxClassName({ hasError = false, isFocused = false }): string {
  const borderClassName = isFocused ? 'border-primary' : 'border-transparent';
  return clsx(
    'min-h-12 flex-row items-center rounded-input border bg-surface-muted',
    hasError ? 'border-danger' : borderClassName,
  );
}
