import { FlatList, View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { VerifiedBadge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrentUser } from '@/hooks/use-current-user';
import type { StoryAuthor, UserSummary } from '@/lib/api/generated';
import { flattenPages } from '@/lib/query/pagination';

import { useStoryAuthorsQuery } from './story-queries';

const AVATAR_SIZE = 66;
const SKELETON_COUNT = 4;

type StoryCircleProps = {
  user: UserSummary;
  label: string;
  accessibilityLabel: string;
  isUnseen: boolean;
  isVerified?: boolean;
  onPress: () => void;
};

function StoryCircle({ user, label, accessibilityLabel, isUnseen, isVerified, onPress }: StoryCircleProps) {
  return (
    <Pressable aria-label={accessibilityLabel} onPress={onPress} className="w-[76px] items-center gap-1">
      <Avatar
        name={user.displayName}
        photo={user.avatar}
        size={AVATAR_SIZE}
        ring={isUnseen ? 'unseen' : 'seen'}
      />
      <View className="max-w-full flex-row items-center gap-0.5 px-0.5">
        <Text
          variant="small"
          tone={isUnseen ? 'default' : 'muted'}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          className="shrink"
        >
          {label}
        </Text>
        {isVerified && <VerifiedBadge size={12} />}
      </View>
    </Pressable>
  );
}

/** `ownAuthor` is absent while the user has no active story. */
function OwnStoryCircle({ ownAuthor }: { ownAuthor: StoryAuthor | undefined }) {
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const openComposer = (): void => navigation.navigate('StoryComposer');
  const addBadge = (
    <View className="h-6 w-6 items-center justify-center rounded-full border-2 border-background bg-primary">
      <Icon name="add" size={16} tone="onPrimary" />
    </View>
  );
  return (
    <View>
      <StoryCircle
        user={user}
        label="Your story"
        accessibilityLabel={ownAuthor ? 'View your story' : 'Add to your story'}
        isUnseen={ownAuthor?.hasUnseenStory ?? false}
        onPress={ownAuthor ? () => navigation.navigate('StoryViewer', { userId: user.id }) : openComposer}
      />
      {ownAuthor ? (
        <Pressable
          aria-label="Add to your story"
          onPress={openComposer}
          className="absolute right-0 top-10 h-11 w-11 items-end pr-1 pt-1"
        >
          {addBadge}
        </Pressable>
      ) : (
        <View className="pointer-events-none absolute right-1 top-11">{addBadge}</View>
      )}
    </View>
  );
}

function StripSkeleton() {
  return (
    <SkeletonGroup className="flex-row gap-2.5 pl-[5px]">
      {Array.from({ length: SKELETON_COUNT }, (_, index) => (
        <Skeleton key={index} shape="circle" className="h-[66px] w-[66px]" />
      ))}
    </SkeletonGroup>
  );
}

/** The user's own story, then those of followed users and connections. `refreshStories` reloads it. */
export function StoriesStrip() {
  const navigation = useAppNavigation();
  const currentUserId = useCurrentUser().id;
  const authorsQuery = useStoryAuthorsQuery();
  const authors = flattenPages(authorsQuery.data);

  function loadNextPage(): void {
    if (authorsQuery.hasNextPage && !authorsQuery.isFetching) void authorsQuery.fetchNextPage();
  }

  return (
    <FlatList
      horizontal
      testID="stories-strip"
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="px-[11px] pb-1"
      className="grow-0"
      data={authors.filter(({ id }) => id !== currentUserId)}
      keyExtractor={({ id }) => id}
      onEndReached={loadNextPage}
      ListHeaderComponent={<OwnStoryCircle ownAuthor={authors.find(({ id }) => id === currentUserId)} />}
      ListFooterComponent={authorsQuery.isLoading ? <StripSkeleton /> : undefined}
      renderItem={({ item: author }) => (
        <StoryCircle
          user={author}
          label={author.handle}
          accessibilityLabel={`${author.displayName}'s story, ${author.hasUnseenStory ? 'new' : 'seen'}`}
          isUnseen={author.hasUnseenStory}
          isVerified={author.verified}
          onPress={() => navigation.navigate('StoryViewer', { userId: author.id })}
        />
      )}
    />
  );
}
