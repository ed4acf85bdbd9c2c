import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { FlatList, RefreshControl, useWindowDimensions, View } from 'react-native';

import { showErrorToast } from '@/components/error-toast';
import { CommentsSheet } from '@/components/posts/comments-sheet';
import { showToast } from '@/components/ui/toast';
import { clampValue } from '@/components/video/use-time-slider';
import { useThemeColors } from '@/hooks/use-theme';
import type { Post } from '@/lib/api/generated';
import { dropLaterPages, type Page } from '@/lib/query/pagination';

import { ReelPage } from './reel-page';

type ReelPagerProps = {
  posts: Post[];
  query: UseInfiniteQueryResult<InfiniteData<Page<Post>>, unknown>;
  onDeleted: (post: Post) => void;
};

/** One reel per screen. The current reel and its two neighbours hold the three players. */
export function ReelPager({ posts, query, onDeleted }: ReelPagerProps) {
  const colors = useThemeColors();
  const listRef = useRef<FlatList<Post>>(null);
  const [pageHeight, setPageHeight] = useState(useWindowDimensions().height);
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [isCommentsOpen, setIsCommentsOpen] = useState(false);
  const lastIndex = posts.length - 1;
  const activeIndex = clampValue(scrolledIndex, 0, lastIndex);
  const activePost = posts[activeIndex];

  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage || query.isFetching) return;
    const { isError } = await query.fetchNextPage();
    if (!isError) return;
    showToast("More reels couldn't be loaded.", {
      tone: 'danger',
      action: { label: 'Retry', onPress: () => void loadNextPage() },
    });
  }

  async function refreshReels(): Promise<void> {
    setIsRefreshing(true);
    if (query.data) dropLaterPages(query.data);
    const { error } = await query.refetch();
    setIsRefreshing(false);
    if (error) showErrorToast(error);
  }

  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height)}>
      <FlatList
        ref={listRef}
        testID="reel-pager"
        data={posts}
        keyExtractor={({ id }) => id}
        extraData={activeIndex}
        pagingEnabled
        showsVerticalScrollIndicator={false}
        contentInsetAdjustmentBehavior="never"
        initialNumToRender={2}
        windowSize={5}
        removeClippedSubviews={false}
        getItemLayout={(_, index) => ({ index, length: pageHeight, offset: index * pageHeight })}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setScrolledIndex(Math.round(nativeEvent.contentOffset.y / pageHeight))}
        onEndReached={() => void loadNextPage()}
        onEndReachedThreshold={3}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={() => void refreshReels()}
            tintColor={colors.onPhoto}
          />
        }
        renderItem={({ item: post, index }) => (
          <ReelPage
            post={post}
            height={pageHeight}
            isActive={index === activeIndex}
            isLoaded={Math.abs(index - activeIndex) <= 1}
            onCommentPress={() => setIsCommentsOpen(true)}
            onDeleted={() => onDeleted(post)}
            onMove={(offset) =>
              listRef.current?.scrollToIndex({ index: clampValue(index + offset, 0, lastIndex) })
            }
          />
        )}
      />
      {activePost && (
        <CommentsSheet
          postId={activePost.id}
          isOpen={isCommentsOpen}
          onClose={() => setIsCommentsOpen(false)}
        />
      )}
    </View>
  );
}
