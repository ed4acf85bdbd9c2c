import { clsx } from 'clsx';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field, getInputBoxClassName, type FieldProps } from './field';
import { Text } from './text';
import { TextInput, type TextInputProps } from './text-input';

const CODE_LENGTH = 6;

type CodeFieldProps = FieldProps &
  Pick<TextInputProps, 'autoFocus' | 'editable' | 'ref'> & {
    value: string;
    onChangeText: (code: string) => void;
    onBlur?: () => void;
    /** Called when an edit yields a new complete code. */
    onComplete?: (code: string) => void;
  };

/** One invisible input over the digit boxes, so that autofill and paste receive the whole code. */
export function CodeField({
  value,
  onChangeText,
  onComplete,
  onBlur,
  autoFocus,
  editable,
  ref,
  ...fieldProps
}: CodeFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);

  function handleChangeText(text: string): void {
    const code = text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
    onChangeText(code);
    if (code.length === CODE_LENGTH && code !== value) onComplete?.(code);
  }

  return (
    <Field {...fieldProps}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={clsx(
                'h-14 flex-1 justify-center',
                getInputBoxClassName({
                  hasError: Boolean(fieldProps.error),
                  isFocused: isFocused && index === activeIndex,
                }),
              )}
            >
              <Text variant="detailTitle" isTabular>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          {...{ ref, value, autoFocus, editable }}
          aria-label={fieldProps.label}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          inputMode="numeric"
          autoComplete="one-time-code"
          caretHidden
          // iOS sends no touches to a view whose opacity is 0.01 or less.
          style={[StyleSheet.absoluteFill, { color: 'transparent', opacity: 0.02 }]}
        />
      </View>
    </Field>
  );
}
