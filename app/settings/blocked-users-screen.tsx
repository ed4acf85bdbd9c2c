import { useInfiniteQuery } from '@tanstack/react-query';

import { showErrorToast } from '@/components/error-toast';
import { PaginatedList } from '@/components/paginated-list';
import { Button } from '@/components/ui/button';
import { confirmAction } from '@/components/ui/dialogs';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { SkeletonRows } from '@/components/ui/skeleton';
import { showToast } from '@/components/ui/toast';
import { UserRow } from '@/components/user-row';
import { unblockUser, type UserSummary } from '@/lib/api/generated';
import { listBlockedUsersInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { cursorPagination } from '@/lib/query/pagination';
import { queryClient } from '@/lib/query/query-client';

async function confirmAndUnblock({ id, displayName }: UserSummary): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Unblock ${displayName}?`,
    message: "You can see and message each other again. Follows and your connection don't come back.",
    confirmLabel: 'Unblock',
  });
  if (!isConfirmed) return;
  await unblockUser({ path: { userId: id } });
  showToast(`${displayName} is unblocked.`);
  // The user can return to any list or count.
  await queryClient.invalidateQueries();
}

function BlockedUserRow({ user }: { user: UserSummary }) {
  const handlePress = (): void => void confirmAndUnblock(user).catch(showErrorToast);
  return (
    <UserRow
      user={user}
      subtitle={`@${user.handle}`}
      onPress={handlePress}
      trailing={
        <Button
          label="Unblock"
          accessibilityLabel={`Unblock ${user.displayName}`}
          variant="secondary"
          size="small"
          onPress={handlePress}
        />
      }
    />
  );
}

export function BlockedUsersScreen() {
  const usersQuery = useInfiniteQuery({ ...listBlockedUsersInfiniteOptions(), ...cursorPagination });
  return (
    <Screen title="Blocked users">
      <PaginatedList
        query={usersQuery}
        renderItem={(user) => <BlockedUserRow user={user} />}
        skeleton={<SkeletonRows />}
        emptyState={
          <EmptyState
            artwork="people"
            title="You haven't blocked anyone"
            message="To block someone, open the menu on their profile, post or message."
          />
        }
      />
    </Screen>
  );
}
