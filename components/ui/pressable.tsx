import { clsx } from 'clsx';
import { Pressable as NativePressable, type PressableProps as NativePressableProps } from 'react-native';

export type PressableProps = NativePressableProps & { className?: string };

/** The base of every control: a button by default, dimmed while pressed or disabled. */
export function Pressable({ className, disabled, ...props }: PressableProps) {
  return (
    <NativePressable
      role={props.accessibilityRole ? undefined : 'button'}
      disabled={disabled}
      className={clsx('active:opacity-60', disabled && !props['aria-busy'] && 'opacity-40', className)}
      {...props}
    />
  );
}
