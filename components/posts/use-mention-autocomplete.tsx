import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import type { TextInputProps } from '@/components/ui/text-input';
import { UserName } from '@/components/user-name';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { searchPeopleOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { completeMention, getPartialHandle } from '@/lib/posts/mentions';

const SUGGESTION_COUNT = 8;

type MentionSuggestionsProps = { partialHandle: string; onChoose: (handle: string) => void };

function MentionSuggestions({ partialHandle, onChoose }: MentionSuggestionsProps) {
  const query = useDebouncedValue(partialHandle);
  const peopleQuery = useQuery({
    ...searchPeopleOptions({ query: { query, limit: SUGGESTION_COUNT } }),
    placeholderData: keepPreviousData,
  });
  if (!peopleQuery.data?.items.length) return null;

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerClassName="gap-2"
      >
        {peopleQuery.data.items.map((person) => (
          <Pressable
            key={person.id}
            aria-label={`Mention ${person.displayName}, @${person.handle}`}
            onPress={() => onChoose(person.handle)}
            className="min-h-11 flex-row items-center gap-2 rounded-full border border-border bg-surface py-1 pl-1.5 pr-4"
          >
            <Avatar name={person.displayName} photo={person.avatar} size={32} />
            <View className="max-w-40">
              <UserName user={person} variant="secondary" badgeSize={13} />
              <Text variant="caption" tone="muted" numberOfLines={1}>{`@${person.handle}`}</Text>
            </View>
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}

type MentionAutocomplete = {
  /** Pass it to the input. */
  onSelectionChange: TextInputProps['onSelectionChange'];
  /** Render it beside the input. Null unless a mention is being typed. */
  suggestions: ReactElement | null;
};

export function useMentionAutocomplete(
  text: string,
  onChangeText: (text: string) => void,
): MentionAutocomplete {
  const [cursorIndex, setCursorIndex] = useState(0);
  const partialHandle = getPartialHandle(text, cursorIndex);

  function insertMention(handle: string): void {
    onChangeText(completeMention(text, cursorIndex, handle));
    // A programmatic change reports no selection, and the old index is inside the completed mention.
    setCursorIndex(0);
  }

  return {
    onSelectionChange: ({ nativeEvent }) => setCursorIndex(nativeEvent.selection.end),
    suggestions: partialHandle ? (
      <MentionSuggestions partialHandle={partialHandle} onChoose={insertMention} />
    ) : null,
  };
}
