import { clsx } from 'clsx';
import { Keyboard, View } from 'react-native';

import { Field, getInputBoxClassName, type FieldProps } from './field';
import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';
import { Pressable } from './pressable';
import { Text } from './text';

export type PickerOptions = FieldProps & {
  placeholder?: string;
  isDisabled?: boolean;
  /** Makes the field optional: adds a button that clears the value. */
  onClear?: () => void;
};

type PickerFieldProps = PickerOptions & {
  valueText: string | undefined;
  icon?: IconName;
  onPress: () => void;
};

/** A field that shows its value and opens a sheet or a screen to change it. */
export function PickerField({
  valueText,
  placeholder = 'Choose',
  icon = 'chevron-down',
  isDisabled,
  onPress,
  onClear,
  ...fieldProps
}: PickerFieldProps) {
  const canClear = onClear && valueText;

  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...fieldProps}>
      <View className={getInputBoxClassName({ hasError: Boolean(fieldProps.error) })}>
        <Pressable
          aria-label={`${fieldProps.label}, ${valueText || placeholder}`}
          disabled={isDisabled}
          onPress={handlePress}
          className={clsx('min-h-12 flex-1 flex-row items-center gap-2 py-2 pl-3.5', !canClear && 'pr-3.5')}
        >
          <Text tone={valueText ? 'default' : 'muted'} className="flex-1">
            {valueText || placeholder}
          </Text>
          {!canClear && <Icon name={icon} size={18} tone="muted" />}
        </Pressable>
        {canClear ? (
          <IconButton
            icon="close-circle"
            accessibilityLabel={`Clear ${fieldProps.label}`}
            variant="plain"
            tone="muted"
            isDisabled={isDisabled}
            onPress={onClear}
          />
        ) : null}
      </View>
    </Field>
  );
}
