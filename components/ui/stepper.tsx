import { View } from 'react-native';

import { Field, type FieldProps } from './field';
import { IconButton } from './icon-button';
import { Text } from './text';

type StepperProps = FieldProps & {
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
};

export function Stepper({
  value,
  onChange,
  min,
  max,
  step = 1,
  formatValue = String,
  ...fieldProps
}: StepperProps) {
  const { label } = fieldProps;
  return (
    <Field {...fieldProps} isLabelHidden>
      <View className="flex-row items-center gap-2">
        {!fieldProps.isLabelHidden && (
          <Text variant="label" className="flex-1">
            {label}
          </Text>
        )}
        <IconButton
          icon="remove"
          accessibilityLabel={`Decrease ${label}`}
          isDisabled={value <= min}
          onPress={() => onChange(Math.max(value - step, min))}
        />
        <Text variant="cardTitle" isTabular aria-live="polite" className="min-w-16 text-center">
          {formatValue(value)}
        </Text>
        <IconButton
          icon="add"
          accessibilityLabel={`Increase ${label}`}
          isDisabled={value >= max}
          onPress={() => onChange(Math.min(value + step, max))}
        />
      </View>
    </Field>
  );
}
