import { type ComponentProps, useState } from 'react';

import { PaginatedList } from '@/components/paginated-list';
import type { Post } from '@/lib/api/generated';
import { getPostVideo } from '@/lib/posts/post-rules';

import { ActiveVideoContext, createActiveVideoStore } from './active-video';
import { getPostLayout, PostCard } from './post-card';
import { PostGridSkeleton, PostSkeleton } from './post-skeleton';
import { PostTile } from './post-tile';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 60, minimumViewTime: 150 };

type ListProps<Item> = Omit<ComponentProps<typeof PaginatedList<Item>>, 'skeleton'>;

type CardListProps<Item> = Omit<ListProps<Item>, 'viewabilityConfig'> & {
  /** Returns null for an item that is not a post. */
  getPost: (item: Item) => Post | null;
};

/** A list of full-width cards that tracks which post's video is on screen. */
export function CardList<Item>({ getPost, onViewableItemsChanged, ...listProps }: CardListProps<Item>) {
  const [activeVideoStore] = useState(createActiveVideoStore);
  return (
    <ActiveVideoContext value={activeVideoStore}>
      <PaginatedList
        gap={8}
        skeleton={<PostSkeleton />}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={(change) => {
          const posts = change.viewableItems.flatMap(({ item }) => getPost(item) ?? []);
          activeVideoStore.setState({ postId: posts.find(getPostVideo)?.id ?? null });
          onViewableItemsChanged?.(change);
        }}
        {...listProps}
      />
    </ActiveVideoContext>
  );
}

type PostListProps = Omit<ListProps<Post>, 'renderItem'>;

export function PostList({ isGroupHidden, ...listProps }: PostListProps & { isGroupHidden?: boolean }) {
  return (
    <CardList
      getPost={(post) => post}
      getItemType={getPostLayout}
      renderItem={(post) => <PostCard post={post} isGroupHidden={isGroupHidden} />}
      {...listProps}
    />
  );
}

export function PostGrid(listProps: PostListProps) {
  return (
    <PaginatedList
      columnCount={3}
      gap={2}
      skeleton={<PostGridSkeleton />}
      renderItem={(post) => <PostTile post={post} />}
      {...listProps}
    />
  );
}
