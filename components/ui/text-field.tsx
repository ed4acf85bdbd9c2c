import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { countCharacters } from '@/lib/format/text';

import { Field, getInputBoxClassName, type FieldProps } from './field';
import { IconButton } from './icon-button';
import { Text } from './text';
import { TextInput, type TextInputProps } from './text-input';

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'value' | 'onChangeText' | 'style' | 'secureTextEntry'> & {
    value: string;
    onChangeText: (text: string) => void;
    /** Shows a counter in code points. Longer text is kept, so that validation can report it. */
    maxCharacters?: number;
    /** Masks the text and adds a button that reveals it. */
    isSecure?: boolean;
    prefix?: string;
    trailing?: ReactNode;
  };

function CharacterCounter({ text, maxCharacters }: { text: string; maxCharacters: number }) {
  const characterCount = countCharacters(text);
  return (
    <Text
      variant="secondary"
      tone={characterCount > maxCharacters ? 'danger' : 'muted'}
      isTabular
      aria-label={`${characterCount} of ${maxCharacters} characters`}
    >
      {`${characterCount}/${maxCharacters}`}
    </Text>
  );
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  className,
  maxCharacters,
  isSecure = false,
  prefix,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const counter = maxCharacters !== undefined && (
    <CharacterCounter text={inputProps.value} maxCharacters={maxCharacters} />
  );
  return (
    <Field {...{ label, isLabelHidden, hint, error, className, counter }}>
      <View
        className={clsx(
          getInputBoxClassName({ hasError: Boolean(error), isFocused }),
          inputProps.editable === false && 'opacity-60',
        )}
      >
        {prefix ? (
          <Text tone="muted" weight="medium" className="pl-3.5">
            {prefix}
          </Text>
        ) : null}
        <TextInput
          aria-label={label}
          accessibilityHint={error || hint}
          secureTextEntry={isSecure && !isRevealed}
          {...(isSecure && { autoCapitalize: 'none', autoCorrect: false })}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={clsx(
            'min-w-0 flex-1 py-3 pr-3.5',
            prefix ? 'pl-1' : 'pl-3.5',
            inputProps.multiline ? 'max-h-60 min-h-28' : 'min-h-12',
          )}
          {...inputProps}
        />
        {isSecure && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            accessibilityLabel={isRevealed ? 'Hide password' : 'Show password'}
            variant="plain"
            tone="muted"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing ? <View className="pr-3">{trailing}</View> : null}
      </View>
    </Field>
  );
}
