import { clsx } from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';

import { normalizeText } from '@/lib/format/text';

import { Chip, ChipWrap } from './chip';
import type { FieldProps } from './field';
import { TextField } from './text-field';

const MAX_SUGGESTION_COUNT = 8;
const SEPARATOR_PATTERN = /[,，、\n]/;

type TagFieldProps = FieldProps & {
  value: readonly string[];
  onChange: (tags: string[]) => void;
  suggestions?: readonly string[];
  maxTagCount?: number;
  placeholder?: string;
};

function includesTag(tags: readonly string[], tag: string): boolean {
  return tags.some((other) => other.toLowerCase() === tag.toLowerCase());
}

function appendTags(tags: readonly string[], text: string): string[] {
  const result = [...tags];
  for (const part of text.split(SEPARATOR_PATTERN)) {
    const tag = normalizeText(part).replace(/^#+\s*/, '');
    if (tag && !includesTag(result, tag)) result.push(tag);
  }
  return result;
}

/**
 * Text that is still being typed is already part of `value`, because pressing a submit button does not blur the
 * input. Return, a comma or a blur turns it into a chip.
 */
export function TagField({
  value,
  onChange,
  suggestions = [],
  maxTagCount = Infinity,
  placeholder = 'Type and press return',
  className,
  hint,
  ...fieldProps
}: TagFieldProps) {
  const [draft, setDraft] = useState<{ text: string; tag?: string }>({ text: '' });
  if (draft.tag !== undefined && !value.includes(draft.tag)) setDraft({ text: '' });
  const tags = value.filter((tag) => tag !== draft.tag);
  const isFull = tags.length >= maxTagCount;
  const query = normalizeText(draft.text).toLowerCase();
  const matchingSuggestions = suggestions
    .filter((suggestion) => !includesTag(tags, suggestion) && suggestion.toLowerCase().includes(query))
    .slice(0, MAX_SUGGESTION_COUNT);

  function commitText(text: string): void {
    setDraft({ text: '' });
    onChange(appendTags(tags, text));
  }

  function handleChangeText(text: string): void {
    if (SEPARATOR_PATTERN.test(text)) {
      commitText(text);
      return;
    }
    const nextTags = appendTags(tags, text);
    setDraft({ text, tag: nextTags[tags.length] });
    onChange(nextTags);
  }

  return (
    <View className={clsx('gap-1', className)}>
      <TextField
        {...fieldProps}
        hint={isFull ? `You can add up to ${maxTagCount}. Remove one to add another.` : hint}
        value={draft.text}
        placeholder={placeholder}
        editable={!isFull}
        autoCapitalize="none"
        returnKeyType="done"
        submitBehavior={draft.text ? 'submit' : 'blurAndSubmit'}
        onChangeText={handleChangeText}
        onSubmitEditing={() => commitText(draft.text)}
        onEndEditing={() => setDraft({ text: '' })}
      />
      <ChipWrap>
        {tags.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            accessibilityLabel={`Remove ${tag}`}
            trailingIcon="close"
            isSelected
            onPress={() => onChange(value.filter((other) => other !== tag))}
          />
        ))}
        {!isFull &&
          matchingSuggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              accessibilityLabel={`Add ${suggestion}`}
              icon="add"
              onPress={() => commitText(suggestion)}
            />
          ))}
      </ChipWrap>
    </View>
  );
}
