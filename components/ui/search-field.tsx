import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextInput, type TextInputProps } from './text-input';

type SearchFieldProps = Omit<TextInputProps, 'value' | 'onChangeText' | 'style'> & {
  /** The accessible name; it is not drawn. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField({ label, className, ...inputProps }: SearchFieldProps) {
  return (
    <View className={clsx('min-h-11 flex-row items-center rounded-input bg-surface-muted pl-3.5', className)}>
      <Icon name="search" size={18} tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        className="min-h-11 min-w-0 flex-1 px-2 py-2"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          accessibilityLabel="Clear search"
          variant="plain"
          tone="muted"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
