import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  markStoryViewed,
  type Post,
  type Story,
  type StoryAuthor,
  type StoryList,
} from '@/lib/api/generated';
import {
  listStoryAuthorsInfiniteOptions,
  listStoryAuthorsInfiniteQueryKey,
  listUserStoriesQueryKey,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { invalidateOperations, updateCachedEntity } from '@/lib/query/cache-updates';
import { cursorPagination, flattenPages, type Page } from '@/lib/query/pagination';
import { queryClient } from '@/lib/query/query-client';

type StoryAuthorPages = InfiniteData<Page<StoryAuthor>>;

export function useStoryAuthorsQuery(): UseInfiniteQueryResult<StoryAuthorPages, unknown> {
  return useInfiniteQuery({
    ...listStoryAuthorsInfiniteOptions(),
    ...cursorPagination,
    meta: { persist: true },
  });
}

export function getCachedStoryAuthors(): StoryAuthor[] {
  return flattenPages(queryClient.getQueryData<StoryAuthorPages>(listStoryAuthorsInfiniteQueryKey()));
}

export function refreshStories(): Promise<void> {
  return invalidateOperations('listStoryAuthors', 'listUserStories');
}

/** Marks `story` as seen, and its author's ring once no story is left. */
async function recordStoryView(story: Story): Promise<void> {
  await markStoryViewed({ path: { storyId: story.id } });
  updateCachedEntity<Story>(story.id, { isSeen: true });
  const stories = queryClient.getQueryData<StoryList>(
    listUserStoriesQueryKey({ path: { userId: story.author.id } }),
  );
  if (stories?.items.every(({ isSeen }) => isSeen)) {
    updateCachedEntity<StoryAuthor>(story.author.id, { hasUnseenStory: false });
  }
}

/** Records the view once. After a failure the story stays unseen, which needs no message. */
export function useRecordStoryView(story: Story): void {
  const { mutate } = useMutation({ mutationFn: () => recordStoryView(story) });
  useEffect(() => {
    if (!story.isSeen) mutate();
  }, [story.isSeen, mutate]);
}

function hasExpired({ expiresAt }: Pick<Post, 'expiresAt'>): boolean {
  return expiresAt !== null && Date.parse(expiresAt) <= Date.now();
}

function dropExpiredItems<List extends Page<Pick<Post, 'expiresAt'>>>(list: List): List {
  return { ...list, items: list.items.filter((item) => !hasExpired(item)) };
}

/** A local edit counts as a fetch, which would hide the stories that were published since. */
function replaceCachedList(queryKey: QueryKey, list: object): void {
  queryClient.setQueryData(queryKey, list);
  void queryClient.invalidateQueries({ queryKey });
}

/** Removes expired stories from the cache, so that they vanish offline too. */
export function dropExpiredStories(): void {
  const authorsKey = listStoryAuthorsInfiniteQueryKey();
  const authors = queryClient.getQueryData<StoryAuthorPages>(authorsKey);
  if (authors && flattenPages(authors).some(hasExpired)) {
    replaceCachedList(authorsKey, { ...authors, pages: authors.pages.map(dropExpiredItems) });
  }
  for (const [queryKey, list] of queryClient.getQueriesData<StoryList>({
    queryKey: [{ _id: 'listUserStories' }],
  })) {
    if (list?.items.some(hasExpired)) replaceCachedList(queryKey, dropExpiredItems(list));
  }
  for (const [queryKey, post] of queryClient.getQueriesData<Post>({ queryKey: [{ _id: 'getPost' }] })) {
    if (post && hasExpired(post)) void queryClient.resetQueries({ queryKey });
  }
}
