import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { InfiniteData } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, type RefObject, useMemo, useRef, useState } from 'react';
import { RefreshControl, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Spinner } from '@/components/ui/progress';
import { useContentBottomPadding } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useIsOnline } from '@/hooks/use-is-online';
import { useThemeColors } from '@/hooks/use-theme';
import { hasErrorStatus } from '@/lib/api/api-error';
import { getErrorMessage, OFFLINE_MESSAGE } from '@/lib/api/error-messages';
import { dropLaterPages, flattenPages, type Page } from '@/lib/query/pagination';

import { hasQueryFailed, QueryErrorState, type QueryStatus } from './query-error-state';
import { useSharedScrollOffset } from './shared-scroll-offset';

export type PaginatedQuery<Item> = Omit<QueryStatus, 'refetch'> & {
  data: InfiniteData<Page<Item>, unknown> | undefined;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
  refetch: () => Promise<{ error: unknown }>;
};

type PaginatedListProps<Item> = Pick<
  FlashListProps<Item>,
  'getItemType' | 'extraData' | 'onViewableItemsChanged' | 'viewabilityConfig' | 'onScroll' | 'testID'
> & {
  query: PaginatedQuery<Item>;
  /** Rows are recycled: a row's local state must not outlive its item. */
  renderItem: (item: Item, index: number) => ReactElement | null;
  /** The whole list's skeleton, such as SkeletonRows or SkeletonCards. */
  skeleton: ReactNode;
  emptyState: ReactNode;
  /** Scrolls with the list and stays in every state. */
  header?: ReactNode;
  columnCount?: number;
  /** The space between items. */
  gap?: number;
  /** The space at the left and right of the items. Cards use 16; full-width rows use 0. */
  gutter?: number;
  /** Extra space after the last item, for a control that floats over the list. */
  endInset?: number;
  /** Defaults to the item's `id`. */
  getKey?: (item: Item) => string;
  /** Refreshes the header's data along with the list. */
  onRefresh?: () => Promise<unknown>;
  listRef?: RefObject<FlashListRef<Item> | null>;
};

function getItemId(item: unknown): string {
  return (item as { id: string }).id;
}

function ListFooter({ query }: { query: PaginatedQuery<unknown> }) {
  if (query.isFetchingNextPage) return <Spinner accessibilityLabel="Loading more" className="py-6" />;
  if (!query.isFetchNextPageError) return null;
  return (
    <View className="items-center gap-2 px-4 py-6">
      <Text tone="muted">{getErrorMessage(query.error)}</Text>
      <Button label="Retry" variant="secondary" size="small" onPress={() => void query.fetchNextPage()} />
    </View>
  );
}

/** A cursor-paginated list with its loading, empty, error and offline states, pull to refresh and paging. */
export function PaginatedList<Item>({
  query,
  renderItem,
  skeleton,
  emptyState,
  header,
  columnCount = 1,
  gap = 0,
  gutter = 0,
  endInset = 0,
  getKey = getItemId,
  onRefresh,
  listRef,
  ...listProps
}: PaginatedListProps<Item>) {
  const colors = useThemeColors();
  const isOnline = useIsOnline();
  const paddingBottom = useContentBottomPadding() + endInset;
  const [isRefreshing, setIsRefreshing] = useState(false);
  // Cached items must not outlive the user's access to them.
  const data = hasErrorStatus(query.error, 403, 404) ? undefined : query.data;
  const items = useMemo(() => flattenPages(data), [data]);
  const ownRef = useRef<FlashListRef<Item>>(null);
  const ref = listRef ?? ownRef;
  useScrollToTop(ref);
  const { minHeight, ...scrollProps } = useSharedScrollOffset(ref);

  async function refreshList(): Promise<void> {
    if (!isOnline) return showToast(OFFLINE_MESSAGE, { tone: 'danger' });
    setIsRefreshing(true);
    if (data) dropLaterPages(data);
    const [{ error }] = await Promise.all([query.refetch(), onRefresh?.()]).finally(() =>
      setIsRefreshing(false),
    );
    if (error && items.length > 0) showToast(getErrorMessage(error), { tone: 'danger' });
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) void query.fetchNextPage();
  }

  /** Shares the gutter and gaps between the columns so that all items have one width. */
  function getCellStyle(index: number): object {
    const columnIndex = index % columnCount;
    const step = (gap - 2 * gutter) / columnCount;
    return {
      paddingLeft: gutter + columnIndex * step,
      paddingRight: gutter + (columnCount - 1 - columnIndex) * step,
      paddingBottom: gap,
    };
  }

  function renderPlaceholder(): ReactNode {
    if (data) return emptyState;
    if (hasQueryFailed(query)) return <QueryErrorState query={query} />;
    return skeleton;
  }

  return (
    <FlashList
      ref={ref}
      data={items}
      numColumns={columnCount}
      keyExtractor={getKey}
      renderItem={({ item, index }) => <View style={getCellStyle(index)}>{renderItem(item, index)}</View>}
      ListHeaderComponent={<>{header}</>}
      ListEmptyComponent={<>{renderPlaceholder()}</>}
      ListFooterComponent={<ListFooter query={query} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      // FlashList would keep the old first item in place and leave refreshed items above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom, minHeight }}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={() => void refreshList()}
          tintColor={colors.textMuted}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
      {...scrollProps}
      {...listProps}
    />
  );
}
