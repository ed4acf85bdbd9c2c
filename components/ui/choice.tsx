import { clsx } from 'clsx';
import { View } from 'react-native';

import { Field, type FieldProps } from './field';
import { Icon } from './icon';
import type { Option } from './option';
import { Pressable } from './pressable';
import { Text } from './text';

function ChoiceLabel({ label, description }: { label: string; description?: string }) {
  return (
    <View className="flex-1">
      <Text weight="medium">{label}</Text>
      {description ? (
        <Text variant="secondary" tone="muted">
          {description}
        </Text>
      ) : null}
    </View>
  );
}

/** The box of a Checkbox, for a row or tile that is itself the control. */
export function CheckMark({ isChecked }: { isChecked: boolean }) {
  return (
    <View
      className={clsx(
        'h-6 w-6 items-center justify-center rounded-[7px] border-2',
        isChecked ? 'border-primary bg-primary' : 'border-text-muted bg-surface',
      )}
    >
      {isChecked && <Icon name="checkmark" size={18} tone="onPrimary" />}
    </View>
  );
}

type CheckboxProps = Omit<FieldProps, 'isLabelHidden'> & {
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

export function Checkbox({ description, value, onChange, isDisabled, ...fieldProps }: CheckboxProps) {
  return (
    <Field {...fieldProps} isLabelHidden messageClassName="-mt-2 pb-1.5 pl-9">
      <Pressable
        role="checkbox"
        aria-label={fieldProps.label}
        accessibilityHint={description}
        aria-checked={value}
        disabled={isDisabled}
        onPress={() => onChange(!value)}
        className="min-h-11 flex-row items-center gap-3 py-1.5"
      >
        <CheckMark isChecked={value} />
        <ChoiceLabel label={fieldProps.label} description={description} />
      </Pressable>
    </Field>
  );
}

export type SingleChoiceProps<Value> = FieldProps & {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

export function RadioList<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: SingleChoiceProps<Value>) {
  return (
    <Field {...fieldProps}>
      <View
        role="radiogroup"
        aria-label={fieldProps.label}
        className="overflow-hidden rounded-card border border-border bg-surface"
      >
        {options.map((option, index) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-label={option.label}
              accessibilityHint={option.description}
              aria-checked={isSelected}
              disabled={option.isDisabled}
              onPress={() => onChange(option.value)}
              className={clsx(
                'min-h-[52px] flex-row items-center gap-3 border-border px-3.5 py-2.5',
                index > 0 && 'border-t',
              )}
            >
              {option.icon && <Icon name={option.icon} size={22} tone={isSelected ? 'primary' : 'muted'} />}
              <ChoiceLabel label={option.label} description={option.description} />
              <Icon
                name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                size={24}
                tone={isSelected ? 'primary' : 'muted'}
              />
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}
