import type { ComponentRef, Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';

import { FONT_FAMILIES } from '@/constants/theme';
import { useThemeColors, useThemeScheme } from '@/hooks/use-theme';

export type TextInputHandle = ComponentRef<typeof NativeTextInput>;

export type TextInputProps = NativeTextInputProps & { ref?: Ref<TextInputHandle>; className?: string };

/** An input with the theme's type and colours and no box. The caller draws the focus state. */
export function TextInput({ style, ...props }: TextInputProps) {
  const colors = useThemeColors();
  return (
    <NativeTextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      keyboardAppearance={useThemeScheme()}
      style={[
        {
          color: colors.text,
          fontFamily: FONT_FAMILIES.regular,
          fontSize: 16,
          outlineStyle: 'solid',
          outlineWidth: 0,
        },
        style,
      ]}
      {...props}
    />
  );
}
