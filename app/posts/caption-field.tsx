import { View } from 'react-native';

import type { InputBinding } from '@/components/form/form-field';
import { useMentionAutocomplete } from '@/components/posts/use-mention-autocomplete';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';
import { MAX_CAPTION_LENGTH } from '@/lib/posts/post-rules';

type CaptionFieldProps = InputBinding<string> & Pick<TextFieldProps, 'label' | 'placeholder' | 'autoFocus'>;

export function CaptionField({ value, onChange, ...fieldProps }: CaptionFieldProps) {
  const { onSelectionChange, suggestions } = useMentionAutocomplete(value, onChange);
  return (
    <View className="gap-2">
      <TextField
        {...fieldProps}
        isLabelHidden
        multiline
        hint="Use # for tags and @ to mention people."
        maxCharacters={MAX_CAPTION_LENGTH}
        value={value}
        onChangeText={onChange}
        onSelectionChange={onSelectionChange}
      />
      {suggestions}
    </View>
  );
}
