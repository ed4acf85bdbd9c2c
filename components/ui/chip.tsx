import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { SingleChoiceProps } from './choice';
import { Field, type FieldProps } from './field';
import { Icon, type IconName } from './icon';
import { toggleValue, type Option } from './option';
import { Pressable } from './pressable';
import { COMPACT_FONT_SCALE, Text } from './text';

type ChipProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
  isDisabled?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
};

/** A 34 pt pill inside a 44 pt touch target, so rows of chips need no vertical gap. */
export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  isSelected,
  isDisabled,
  role = 'button',
  accessibilityLabel,
}: ChipProps) {
  const tone = isSelected ? 'onPrimary' : 'default';
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel ?? label}
      {...(role === 'button' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="max-w-full py-[5px]"
    >
      <View
        className={clsx(
          'min-h-[34px] min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5',
          isSelected ? 'border-primary bg-primary' : 'border-border bg-surface',
        )}
      >
        {icon && <Icon name={icon} size={15} tone={tone} />}
        <Text
          variant="secondary"
          weight="semibold"
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          className="shrink"
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} tone={tone} />}
      </View>
    </Pressable>
  );
}

/** A horizontally scrolling row with its own gutter. Inside a padded parent, pass `className="-mx-4"`. */
export function ChipRow({ className, children }: { className?: string; children: ReactNode }) {
  return (
    <View className={className}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="items-center gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}

export function ChipWrap({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
}

type ChipOptionsProps<Value> = FieldProps & {
  options: readonly Option<Value>[];
  role: 'radio' | 'checkbox';
  selectedValues: readonly (Value | null | undefined)[];
  onPress: (value: Value) => void;
};

function ChipOptions<Value extends string | number>({
  options,
  role,
  selectedValues,
  onPress,
  ...fieldProps
}: ChipOptionsProps<Value>) {
  return (
    <Field {...fieldProps}>
      <ChipWrap>
        {options.map(({ value, label, icon, isDisabled }) => (
          <Chip
            key={value}
            {...{ role, label, icon, isDisabled }}
            isSelected={selectedValues.includes(value)}
            onPress={() => onPress(value)}
          />
        ))}
      </ChipWrap>
    </Field>
  );
}

type ChipSelectProps<Value> = SingleChoiceProps<Value> & {
  /** Makes the choice optional: called when the selected chip is pressed again. */
  onClear?: () => void;
};

export function ChipSelect<Value extends string | number>({
  value,
  onChange,
  onClear,
  ...props
}: ChipSelectProps<Value>) {
  return (
    <ChipOptions
      {...props}
      role="radio"
      selectedValues={[value]}
      onPress={(pressedValue) => (onClear && pressedValue === value ? onClear() : onChange(pressedValue))}
    />
  );
}

type ChipMultiSelectProps<Value> = FieldProps & {
  options: readonly Option<Value>[];
  value: readonly Value[];
  onChange: (values: Value[]) => void;
};

export function ChipMultiSelect<Value extends string | number>({
  value,
  onChange,
  ...props
}: ChipMultiSelectProps<Value>) {
  return (
    <ChipOptions
      {...props}
      role="checkbox"
      selectedValues={value}
      onPress={(pressedValue) => onChange(toggleValue(value, pressedValue))}
    />
  );
}
