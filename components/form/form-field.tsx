import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldPathValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/ui/text-field';

type FormControl<Values extends FieldValues, Output> = Control<Values, unknown, Output>;

export type InputBinding<Value> = {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
};

type FormFieldProps<Values extends FieldValues, Name extends FieldPath<Values>, Output> = {
  control: FormControl<Values, Output>;
  name: Name;
  children: (binding: InputBinding<FieldPathValue<Values, Name>>) => ReactElement;
};

/**
 * Binds any input that takes `value`, `onChange` and `error`.
 *
 * @example
 * <FormField control={form.control} name="city">{(field) => <CityField label="City" {...field} />}</FormField>
 */
export function FormField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  children,
}: FormFieldProps<Values, Name, Output>) {
  const { field, fieldState } = useController({ control, name });
  return children({ value: field.value, onChange: field.onChange, error: fieldState.error?.message });
}

type FormTextFieldProps<Values extends FieldValues, Output> = Omit<
  TextFieldProps,
  'value' | 'onChangeText'
> & {
  control: FormControl<Values, Output>;
  name: FieldPathByValue<Values, string>;
};

/** A bound TextField. It takes the focus when it is the first invalid field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...textFieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      // Leaving an empty field is not yet a mistake.
      onBlur={() => value !== '' && onBlur()}
      error={fieldState.error?.message ?? error}
    />
  );
}
