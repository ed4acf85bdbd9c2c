import { getAccountQueryKey, getConfigQueryKey } from '@/lib/api/generated/@tanstack/react-query.gen';
import { invalidateOperations, removeCachedEntity, updateCachedEntity } from '@/lib/query/cache-updates';
import { queryClient } from '@/lib/query/query-client';

const buildList = (items) => ({ pages: [{ items, nextCursor: null }], pageParams: [null] });

test('an update reaches the entity in lists and details', () => {
  queryClient.setQueryData(
    ['feed'],
    buildList([
      { id: 'a', likeCount: 1 },
      { id: 'b', likeCount: 1 },
    ]),
  );
  queryClient.setQueryData(['detail'], { id: 'a', likeCount: 1 });

  updateCachedEntity('a', { likeCount: 2 });

  expect(queryClient.getQueryData(['feed'])).toEqual(
    buildList([
      { id: 'a', likeCount: 2 },
      { id: 'b', likeCount: 1 },
    ]),
  );
  expect(queryClient.getQueryData(['detail'])).toEqual({ id: 'a', likeCount: 2 });
});

test('a nested copy takes only the fields that it has', () => {
  queryClient.setQueryData(['detail'], { id: 'post', author: { id: 'user', handle: 'old' } });

  updateCachedEntity('user', { handle: 'new', followerCount: 3 });

  expect(queryClient.getQueryData(['detail'])).toEqual({ id: 'post', author: { id: 'user', handle: 'new' } });
});

test('an update leaves an invalidated query stale', async () => {
  queryClient.setQueryData(['detail'], { id: 'a', likeCount: 1 });
  await queryClient.invalidateQueries();

  updateCachedEntity('a', { likeCount: 2 });

  expect(queryClient.getQueryState(['detail']).isInvalidated).toBe(true);
});

test('a removal drops the entity and the items that wrap it', () => {
  queryClient.setQueryData(['feed'], buildList([{ id: 'a' }, { post: { id: 'a' } }, { id: 'b' }]));

  removeCachedEntity('a', 'post');

  expect(queryClient.getQueryData(['feed'])).toEqual(buildList([{ id: 'b' }]));
});

test("invalidating an operation leaves other operations' queries fresh", async () => {
  queryClient.setQueryData(getAccountQueryKey(), {});
  queryClient.setQueryData(getConfigQueryKey(), {});

  await invalidateOperations('getAccount');

  expect(queryClient.getQueryState(getAccountQueryKey()).isInvalidated).toBe(true);
  expect(queryClient.getQueryState(getConfigQueryKey()).isInvalidated).toBe(false);
});
