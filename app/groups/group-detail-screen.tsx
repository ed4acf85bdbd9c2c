import { useInfiniteQuery } from '@tanstack/react-query';

import type { ScreenProps } from '@/app/navigation/routes';
import type { PaginatedQuery } from '@/components/paginated-list';
import { PostList } from '@/components/posts/post-list';
import { QueryView } from '@/components/query-view';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { SkeletonDetail } from '@/components/ui/skeleton';
import { hasErrorStatus } from '@/lib/api/api-error';
import type { Group, Post } from '@/lib/api/generated';
import { listGroupPostsInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { cursorPagination } from '@/lib/query/pagination';

import { GroupHeader } from './group-header';
import { GroupMenu } from './group-menu';
import { useGroupQuery } from './group-queries';
import { canReadGroup, isGroupMember } from './group-rules';

type GroupBodyProps = { group: Group; onRefresh: () => Promise<unknown> };

function useGroupPostsQuery(groupId: string): PaginatedQuery<Post> {
  return useInfiniteQuery({ ...listGroupPostsInfiniteOptions({ path: { groupId } }), ...cursorPagination });
}

function ReadableGroup({ group, onRefresh }: GroupBodyProps) {
  const postsQuery = useGroupPostsQuery(group.id);
  return (
    <PostList
      query={postsQuery}
      isGroupHidden
      header={<GroupHeader group={group} />}
      onRefresh={onRefresh}
      emptyState={
        <EmptyState
          icon="chatbubbles-outline"
          title="No posts yet"
          message={isGroupMember(group) ? 'Start the conversation.' : 'Join to write the first one.'}
        />
      }
    />
  );
}

function LockedGroup({ group, onRefresh }: GroupBodyProps) {
  return (
    <ScrollBody className="" onRefresh={onRefresh}>
      <GroupHeader group={group} />
      <EmptyState
        icon="lock-closed-outline"
        title="This group is private"
        message={
          group.membership === 'requested'
            ? "You'll get a notification if the owner approves your request."
            : 'Only members see its posts and who is in it.'
        }
      />
    </ScrollBody>
  );
}

export function GroupDetailScreen({ route }: ScreenProps<'GroupDetail'>) {
  const groupQuery = useGroupQuery(route.params.groupId);
  // Starts loading the posts, which would otherwise wait for the group.
  useGroupPostsQuery(route.params.groupId);
  const availableGroup = hasErrorStatus(groupQuery.error, 404) ? undefined : groupQuery.data;
  return (
    <Screen title="Group" actions={availableGroup && <GroupMenu group={availableGroup} />}>
      <QueryView query={groupQuery} skeleton={<SkeletonDetail />} notFoundTitle="This group isn't available">
        {(group) => {
          const Body = canReadGroup(group) ? ReadableGroup : LockedGroup;
          return <Body group={group} onRefresh={groupQuery.refetch} />;
        }}
      </QueryView>
    </Screen>
  );
}
