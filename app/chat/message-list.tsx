import { clsx } from 'clsx';
import { useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import type { PaginatedQuery } from '@/components/paginated-list';
import { hasQueryFailed, QueryErrorState } from '@/components/query-error-state';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { PhotoViewer } from '@/components/ui/photo-viewer';
import { Spinner } from '@/components/ui/progress';
import { useContentBottomPadding } from '@/components/ui/screen';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import type { Message, Thread } from '@/lib/api/generated';
import { useMessageQueue } from '@/lib/chat/message-queue';
import { flattenPages } from '@/lib/query/pagination';

import { MessageBubble } from './message-bubble';
import { buildMessageRows, type MessageRow } from './message-rows';
import { useReadMarker } from './use-read-marker';

/** A new message scrolls into view only when the user is within this distance of the end. */
const FOLLOW_DISTANCE = 120;
const SKELETON_BUBBLE_CLASSES = ['w-52', 'w-36', 'w-56 self-end', 'w-44', 'w-32 self-end'];

export function MessageListSkeleton() {
  return (
    <View className="flex-1 justify-end" style={{ paddingBottom: useContentBottomPadding() }}>
      <SkeletonGroup className="gap-2 px-4">
        {SKELETON_BUBBLE_CLASSES.map((className) => (
          <Skeleton key={className} shape="block" className={clsx('h-11', className)} />
        ))}
      </SkeletonGroup>
    </View>
  );
}

function OlderMessagesStatus({ query }: { query: PaginatedQuery<Message> }) {
  if (query.isFetchingNextPage)
    return <Spinner accessibilityLabel="Loading earlier messages" className="py-4" />;
  if (!query.hasNextPage) return null;
  return (
    <View className="items-center py-4">
      <Button
        label="Load earlier messages"
        variant="secondary"
        size="small"
        onPress={() => void query.fetchNextPage()}
      />
    </View>
  );
}

export function MessageList({ thread, query }: { thread: Thread; query: PaginatedQuery<Message> }) {
  const { user } = thread;
  const listRef = useRef<FlatList<MessageRow>>(null);
  const [openPhotoKey, setOpenPhotoKey] = useState<string>();
  const messages = useMemo(() => flattenPages(query.data), [query.data]);
  const queuedMessages = useMessageQueue(
    useShallow((queue) => queue.messages.filter(({ recipientId }) => recipientId === user.id)),
  );
  const rows = useMemo(
    () => buildMessageRows(thread, messages, queuedMessages),
    [thread, messages, queuedMessages],
  );
  const lastQueuedId = queuedMessages.at(-1)?.id;
  useReadMarker(thread, messages);

  useEffect(() => {
    if (lastQueuedId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [lastQueuedId]);

  function loadOlderMessages(): void {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) void query.fetchNextPage();
  }

  if (rows.length === 0) {
    if (query.data) {
      return (
        <EmptyState
          artwork="messages"
          title="Start the conversation"
          message={`Say hello to ${user.displayName}.`}
        />
      );
    }
    return hasQueryFailed(query) ? <QueryErrorState query={query} /> : <MessageListSkeleton />;
  }

  const photos = rows.flatMap(({ photo }) => photo ?? []).reverse();
  const openPhotoIndex = photos.findIndex(({ key }) => key === openPhotoKey);
  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        data={rows}
        initialNumToRender={20}
        renderItem={({ item }) => <MessageBubble row={item} otherUser={user} onOpenPhoto={setOpenPhotoKey} />}
        ListFooterComponent={<OlderMessagesStatus query={query} />}
        onEndReached={loadOlderMessages}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_DISTANCE }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerClassName="py-2"
      />
      <PhotoViewer
        photos={photos}
        index={openPhotoIndex >= 0 ? openPhotoIndex : null}
        onIndexChange={(index) => setOpenPhotoKey(index === null ? undefined : photos[index]?.key)}
      />
    </>
  );
}
