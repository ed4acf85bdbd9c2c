import { useInfiniteQuery } from '@tanstack/react-query';

import type { ScreenProps } from '@/app/navigation/routes';
import { PaginatedList } from '@/components/paginated-list';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { SkeletonRows } from '@/components/ui/skeleton';
import { UserRow } from '@/components/user-row';
import { listPostLikersInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { cursorPagination } from '@/lib/query/pagination';

export function PostLikersScreen({ route }: ScreenProps<'PostLikers'>) {
  const likersQuery = useInfiniteQuery({
    ...listPostLikersInfiniteOptions({ path: route.params }),
    ...cursorPagination,
  });
  return (
    <Screen title="Likes">
      <PaginatedList
        query={likersQuery}
        renderItem={(user) => <UserRow user={user} />}
        skeleton={<SkeletonRows />}
        emptyState={
          <EmptyState
            icon="heart-outline"
            title="No likes yet"
            message="People who like this post will show here."
          />
        }
      />
    </Screen>
  );
}
