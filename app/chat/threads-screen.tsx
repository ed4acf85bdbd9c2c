import { useState } from 'react';

import { PaginatedList } from '@/components/paginated-list';
import { Chip, ChipRow } from '@/components/ui/chip';
import { DebouncedSearchField } from '@/components/ui/debounced-search-field';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { SkeletonRows } from '@/components/ui/skeleton';
import { useAppNavigation } from '@/hooks/use-app-navigation';

import { useThreadsQuery } from './queries';
import { ThreadRow } from './thread-row';

export function ThreadsScreen() {
  const navigation = useAppNavigation();
  const [query, setQuery] = useState('');
  const [isArchived, setIsArchived] = useState(false);
  const threadsQuery = useThreadsQuery({ query, isArchived });
  const openNewMessage = (): void => navigation.navigate('NewMessage');

  function renderEmptyState() {
    const action = { label: 'New message', onPress: openNewMessage };
    if (query) {
      return (
        <EmptyState
          artwork="search"
          title="No conversations found"
          message="Try another name, or start a new one."
          action={action}
        />
      );
    }
    if (isArchived) {
      return (
        <EmptyState
          icon="archive-outline"
          title="Nothing archived"
          message="Swipe a conversation left to move it here."
        />
      );
    }
    return (
      <EmptyState
        artwork="messages"
        title="No messages yet"
        message="Talk to artists, crew and vendors about your next shoot."
        action={action}
      />
    );
  }

  return (
    <Screen
      title="Messages"
      actions={
        <IconButton icon="create-outline" accessibilityLabel="Write a new message" onPress={openNewMessage} />
      }
    >
      <DebouncedSearchField
        label="Search conversations"
        query={query}
        onQueryChange={setQuery}
        className="mx-4 mb-2"
      />
      <ChipRow className="pb-1">
        <Chip label="Inbox" role="radio" isSelected={!isArchived} onPress={() => setIsArchived(false)} />
        <Chip label="Archived" role="radio" isSelected={isArchived} onPress={() => setIsArchived(true)} />
      </ChipRow>
      <PaginatedList
        query={threadsQuery}
        getKey={(thread) => thread.user.id}
        // The key keeps a recycled row from inheriting another thread's swipe position.
        renderItem={(thread) => <ThreadRow key={thread.user.id} thread={thread} />}
        skeleton={<SkeletonRows />}
        emptyState={renderEmptyState()}
      />
    </Screen>
  );
}
