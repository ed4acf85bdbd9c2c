import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { showErrorToast } from '@/components/error-toast';
import { PaginatedList } from '@/components/paginated-list';
import { Button } from '@/components/ui/button';
import { confirmAction, showActionSheet } from '@/components/ui/dialogs';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Pressable } from '@/components/ui/pressable';
import { useBottomInset } from '@/components/ui/screen';
import { useGoBack } from '@/components/ui/screen-header';
import { Sheet } from '@/components/ui/sheet';
import { SkeletonRows } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { UserRow } from '@/components/user-row';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSafetyActions } from '@/hooks/use-safety-actions';
import { deletePost, type Story } from '@/lib/api/generated';
import { listStoryViewersInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { pluralize } from '@/lib/format/counts';
import { removeCachedEntity } from '@/lib/query/cache-updates';
import { cursorPagination } from '@/lib/query/pagination';

import { refreshStories } from './story-queries';

function ViewerList({ storyId }: { storyId: string }) {
  const viewersQuery = useInfiniteQuery({
    ...listStoryViewersInfiniteOptions({ path: { storyId } }),
    ...cursorPagination,
  });
  return (
    <PaginatedList
      query={viewersQuery}
      renderItem={(viewer) => <UserRow user={viewer} />}
      skeleton={<SkeletonRows />}
      emptyState={
        <EmptyState
          icon="eye-outline"
          title="No views yet"
          message="People who watch this story appear here. Only you can see the list."
        />
      }
    />
  );
}

type StoryFooterProps = {
  story: Story;
  /** Deleting the only story closes the viewer. */
  isLastStory: boolean;
  isViewersOpen: boolean;
  onViewersOpenChange: (isOpen: boolean) => void;
};

function AuthorControls({ story, isLastStory, isViewersOpen, onViewersOpenChange }: StoryFooterProps) {
  const goBack = useGoBack();
  const isFocused = useIsFocused();

  async function confirmDeletion(): Promise<void> {
    if (!(await confirmAction({ title: 'Delete this story?', confirmLabel: 'Delete', isDestructive: true })))
      return;
    await deletePost({ path: { postId: story.id } });
    if (isLastStory) goBack();
    removeCachedEntity(story.id);
    void refreshStories();
    showToast('Story deleted');
  }

  return (
    <>
      <View className="flex-1 items-start">
        <Button
          label={pluralize(story.viewCount ?? 0, 'view')}
          icon="eye-outline"
          variant="onPhoto"
          size="medium"
          onPress={() => onViewersOpenChange(true)}
        />
      </View>
      <IconButton
        icon="trash-outline"
        accessibilityLabel="Delete story"
        variant="plain"
        onPress={() => void confirmDeletion().catch(showErrorToast)}
      />
      <Sheet
        title="Viewers"
        isOpen={isViewersOpen && isFocused}
        onClose={() => onViewersOpenChange(false)}
        isFullHeight
        isScrollable={false}
        className="basis-0"
      >
        <ViewerList storyId={story.id} />
      </Sheet>
    </>
  );
}

function ViewerControls({ story: { id, author } }: { story: Story }) {
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const actions = useSafetyActions({ subjectType: 'post', subjectId: id, author, onBlocked: goBack });
  return (
    <>
      <Pressable
        onPress={() => navigation.navigate('Thread', { userId: author.id })}
        className="mr-1 min-h-11 flex-1 justify-center rounded-full border border-text-muted px-4"
      >
        <Text numberOfLines={1}>Message {author.displayName}</Text>
      </Pressable>
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel="Story options"
        variant="plain"
        onPress={() => showActionSheet({ actions })}
      />
    </>
  );
}

export function StoryFooter(props: StoryFooterProps) {
  const navigation = useAppNavigation();
  const { story } = props;
  return (
    <View style={{ marginBottom: useBottomInset() }} className="flex-row items-center py-2.5 pl-3 pr-1">
      {story.viewCount === null ? <ViewerControls story={story} /> : <AuthorControls {...props} />}
      <IconButton
        icon="paper-plane-outline"
        accessibilityLabel="Share"
        variant="plain"
        onPress={() => navigation.navigate('Share', { subjectType: 'post', subjectId: story.id })}
      />
    </View>
  );
}
