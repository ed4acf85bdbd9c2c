import { View } from 'react-native';

import { Field, type FieldProps } from './field';
import { Text } from './text';
import { TextField } from './text-field';

export type AgeRange = { min: number | null; max: number | null };

type AgeRangeFieldProps = FieldProps & {
  value: AgeRange;
  onChange: (value: AgeRange) => void;
  onBlur?: () => void;
};

function parseAge(text: string): number | null {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  return digits === '' ? null : Number(digits);
}

export function AgeRangeField({ value, onChange, onBlur, ...fieldProps }: AgeRangeFieldProps) {
  const inputProps = {
    isLabelHidden: true,
    inputMode: 'numeric',
    maxLength: 3,
    className: 'flex-1',
    onBlur,
  } as const;
  return (
    <Field {...fieldProps}>
      <View className="flex-row items-center gap-3">
        <TextField
          {...inputProps}
          label="Minimum age"
          placeholder="Youngest"
          value={String(value.min ?? '')}
          onChangeText={(text) => onChange({ ...value, min: parseAge(text) })}
        />
        <Text tone="muted" aria-hidden>
          to
        </Text>
        <TextField
          {...inputProps}
          label="Maximum age"
          placeholder="Oldest"
          value={String(value.max ?? '')}
          onChangeText={(text) => onChange({ ...value, max: parseAge(text) })}
        />
      </View>
    </Field>
  );
}
