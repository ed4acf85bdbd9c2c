import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ScreenProps } from '@/app/navigation/routes';
import { QueryView } from '@/components/query-view';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { BackButton, useGoBack } from '@/components/ui/screen-header';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { DarkTheme } from '@/components/ui/theme-provider';
import type { Story } from '@/lib/api/generated';
import { listUserStoriesOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/lib/query/query-client';

import { StoryPage } from './story-page';
import { getCachedStoryAuthors } from './story-queries';
import { SwipeArea } from './swipe-area';
import { type StoryPause, useStoryPause } from './use-story-pause';

type AuthorStoriesProps = {
  initialStoryId: string | undefined;
  pause: StoryPause;
  /** Moves by `offset` authors. */
  onAuthorChange: (offset: 1 | -1) => void;
};

function findInitialIndex(stories: Story[], storyId: string | undefined): number {
  const requestedIndex = stories.findIndex(({ id }) => id === storyId);
  return requestedIndex >= 0
    ? requestedIndex
    : Math.max(
        stories.findIndex(({ isSeen }) => !isSeen),
        0,
      );
}

function StorySequence({
  stories,
  initialStoryId,
  pause,
  onAuthorChange,
}: AuthorStoriesProps & { stories: Story[] }) {
  const [currentStory, setCurrentStory] = useState(() => stories[findInitialIndex(stories, initialStoryId)]);
  // When the current story is deleted or expires, the one after it follows, or else the last.
  const story =
    stories.find(({ id }) => id === currentStory?.id) ??
    stories.find(({ createdAt }) => Date.parse(createdAt) > Date.parse(currentStory?.createdAt ?? '')) ??
    stories.at(-1);
  if (!story) return null;
  const index = stories.indexOf(story);

  function showAdjacentStory(offset: 1 | -1): void {
    const adjacentStory = stories[index + offset];
    if (adjacentStory) setCurrentStory(adjacentStory);
    else onAuthorChange(offset);
  }

  return (
    <StoryPage
      key={story.id}
      story={story}
      index={index}
      storyCount={stories.length}
      pause={pause}
      onMove={showAdjacentStory}
    />
  );
}

function StorySkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton shape="block" aspectRatio={9 / 16} />
    </SkeletonGroup>
  );
}

function AuthorStories({
  userId,
  hasNextAuthor,
  ...props
}: AuthorStoriesProps & { userId: string; hasNextAuthor: boolean }) {
  const storiesQuery = useQuery(listUserStoriesOptions({ path: { userId } }));
  const stories = storiesQuery.data?.items ?? [];
  if (stories.length > 0) return <StorySequence stories={stories} {...props} />;

  const action = { label: hasNextAuthor ? 'Next story' : 'Go back', onPress: () => props.onAuthorChange(1) };
  return (
    <View className="flex-1">
      <QueryView query={storiesQuery} skeleton={<StorySkeleton />}>
        {() => (
          <EmptyState
            icon="time-outline"
            title="This story has ended"
            message="Stories last 24 hours."
            action={action}
          />
        )}
      </QueryView>
      <View className="absolute right-1 top-4">
        <BackButton kind="close" />
      </View>
    </View>
  );
}

/** The strip's order when the viewer opened. A user who is not in the strip is shown alone. */
function listAuthorIds(userId: string): string[] {
  const authorIds = getCachedStoryAuthors().map(({ id }) => id);
  return authorIds.includes(userId) ? authorIds : [userId];
}

export function StoryViewerScreen({ route }: ScreenProps<'StoryViewer'>) {
  const goBack = useGoBack();
  const { top } = useSafeAreaInsets();
  const pause = useStoryPause();
  const [authorIds] = useState(() => listAuthorIds(route.params.userId));
  const [userId, setUserId] = useState(route.params.userId);
  const authorIndex = authorIds.indexOf(userId);
  const nextUserId = authorIds[authorIndex + 1];

  useEffect(() => {
    if (nextUserId) void queryClient.prefetchQuery(listUserStoriesOptions({ path: { userId: nextUserId } }));
  }, [nextUserId]);

  function changeAuthor(offset: 1 | -1): void {
    const adjacentUserId = authorIds[authorIndex + offset];
    if (adjacentUserId) setUserId(adjacentUserId);
    else if (offset === 1) goBack();
  }

  return (
    <DarkTheme>
      <Screen header="none">
        <SwipeArea
          isEnabled={!pause.isViewersOpen}
          onSwipeDown={goBack}
          onSwipeSideways={changeAuthor}
          onDragChange={pause.setIsDragged}
        >
          <View style={{ paddingTop: top }} className="flex-1">
            <AuthorStories
              key={userId}
              userId={userId}
              initialStoryId={route.params.storyId}
              hasNextAuthor={nextUserId !== undefined}
              pause={pause}
              onAuthorChange={changeAuthor}
            />
          </View>
        </SwipeArea>
      </Screen>
    </DarkTheme>
  );
}
