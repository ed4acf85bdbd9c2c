import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';

import { MessagesButton } from '@/app/chat/messages-button';
import { NotificationsButton } from '@/app/notifications/notifications-button';
import { UploadBanner } from '@/app/reels/uploads/upload-banner';
import { StoriesStrip } from '@/app/stories/stories-strip';
import { refreshStories } from '@/app/stories/story-queries';
import { CardList } from '@/components/posts/post-list';
import { Button } from '@/components/ui/button';
import { ActionBar, Screen } from '@/components/ui/screen';
import { Wordmark } from '@/components/ui/wordmark';
import { flattenPages } from '@/lib/query/pagination';

import { type FeedItem, getFeedItemLayout, getFeedItemPost, renderFeedItem } from './feed-items';
import { FeedShortcuts } from './feed-shortcuts';
import { FollowPrompt } from './follow-prompt';
import { NewPostsPrompt } from './new-posts-prompt';
import { dropLaterFeedPages, refreshFeed, useFeedQuery } from './use-feed-query';
import { useImpressionReporter } from './use-impression-reporter';

export function FeedScreen() {
  const feedQuery = useFeedQuery();
  const reportImpressions = useImpressionReporter();
  const listRef = useRef<FlashListRef<FeedItem>>(null);
  const items = flattenPages(feedQuery.data);
  const isEmpty = feedQuery.data !== undefined && items.length === 0;

  // The prompt outlasts the empty feed, so that the first follow does not take the other suggestions away.
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  if (isEmpty && !isPromptOpen && !feedQuery.isFetching) setIsPromptOpen(true);

  function scrollToTop(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function closePrompt(): void {
    setIsPromptOpen(false);
    scrollToTop();
    void refreshStories();
  }

  function showNewPosts(): void {
    scrollToTop();
    void refreshFeed();
  }

  function refreshHeader(): Promise<void> {
    setIsPromptOpen(false);
    return refreshStories();
  }

  return (
    <Screen
      header="large"
      title={<Wordmark />}
      footer={
        isPromptOpen &&
        !isEmpty && (
          <ActionBar>
            <Button
              label="Show my feed"
              variant="accent"
              size="medium"
              onPress={closePrompt}
              className="flex-1"
            />
          </ActionBar>
        )
      }
      actions={
        <>
          <NotificationsButton />
          <MessagesButton />
        </>
      }
    >
      <CardList
        testID="feed"
        listRef={listRef}
        query={{
          ...feedQuery,
          refetch() {
            dropLaterFeedPages();
            return feedQuery.refetch();
          },
        }}
        getPost={getFeedItemPost}
        getItemType={getFeedItemLayout}
        renderItem={renderFeedItem}
        onViewableItemsChanged={reportImpressions}
        onRefresh={refreshHeader}
        emptyState={null}
        header={
          <>
            <StoriesStrip />
            <FeedShortcuts />
            <UploadBanner />
            {(isEmpty || isPromptOpen) && <FollowPrompt />}
          </>
        }
      />
      {feedQuery.data && (
        <NewPostsPrompt
          items={items}
          isHidden={feedQuery.isRefetching || isPromptOpen}
          onPress={showNewPosts}
        />
      )}
    </Screen>
  );
}
