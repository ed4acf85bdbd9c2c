import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { listFeedOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

import type { FeedItem } from './feed-items';

const POLL_INTERVAL_MS = 60_000;
const NEWEST_POST_COUNT = 3;

type NewPostsPromptProps = { items: FeedItem[]; isHidden: boolean; onPress: () => void };

/** Floats over the feed when the server has posts that `items` lacks. The list changes only when it is pressed. */
export function NewPostsPrompt({ items, isHidden, onPress }: NewPostsPromptProps) {
  const newestQuery = useQuery({
    ...listFeedOptions({ query: { limit: NEWEST_POST_COUNT } }),
    // The feed's own request has just answered this question.
    initialData: { items: [], placements: [], nextCursor: null },
    staleTime: POLL_INTERVAL_MS,
    refetchInterval: POLL_INTERVAL_MS,
    enabled: useIsFocused(),
  });
  const newPosts = newestQuery.data.items.filter((post) => !items.some((item) => item.id === post.id));
  const authors = [...new Map(newPosts.map(({ author }) => [author.id, author])).values()];
  if (isHidden || authors.length === 0) return null;

  return (
    <Pressable
      aria-label="New posts"
      onPress={onPress}
      className="absolute top-2 min-h-11 flex-row items-center gap-2 self-center rounded-full bg-primary pl-2 pr-4 shadow-md"
    >
      <View className="flex-row pl-2">
        {authors.map((author) => (
          <View key={author.id} className="-ml-2 rounded-full border-2 border-primary bg-surface">
            <Avatar name={author.displayName} photo={author.avatar} size={26} />
          </View>
        ))}
      </View>
      <Text variant="label" tone="onPrimary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        New posts
      </Text>
      <Icon name="arrow-up" size={16} tone="onPrimary" />
    </Pressable>
  );
}
