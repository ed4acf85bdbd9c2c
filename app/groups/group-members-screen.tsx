import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { showErrorToast } from '@/components/error-toast';
import { PersonList } from '@/components/people/person-list';
import { StatusPill } from '@/components/ui/badge';
import { confirmAction, showActionSheet } from '@/components/ui/dialogs';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { showToast } from '@/components/ui/toast';
import { type Group, type Person, removeGroupMember, transferGroup } from '@/lib/api/generated';
import { listGroupMembersInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { cursorPagination } from '@/lib/query/pagination';

import { cacheGroup, invalidateGroups, useGroupQuery } from './group-queries';

async function confirmAndTransfer(group: Group, member: Person): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Make ${member.displayName} the owner?`,
    message: 'You stay a member, but can no longer manage the group.',
    confirmLabel: 'Make owner',
  });
  if (!isConfirmed) return;
  cacheGroup((await transferGroup({ path: { groupId: group.id }, body: { userId: member.id } })).data);
  showToast(`${member.displayName} now owns the group.`);
}

async function confirmAndRemove(group: Group, member: Person): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Remove ${member.displayName}?`,
    message:
      group.visibility === 'public'
        ? 'They can join again, because the group is public.'
        : "They aren't notified.",
    confirmLabel: 'Remove',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await removeGroupMember({ path: { groupId: group.id, userId: member.id } });
  await invalidateGroups();
}

function showMemberMenu(group: Group, member: Person): void {
  showActionSheet({
    title: member.displayName,
    actions: [
      {
        label: 'Make owner',
        icon: 'key-outline',
        onPress: () => void confirmAndTransfer(group, member).catch(showErrorToast),
      },
      {
        label: 'Remove from group',
        icon: 'person-remove-outline',
        isDestructive: true,
        onPress: () => void confirmAndRemove(group, member).catch(showErrorToast),
      },
    ],
  });
}

export function GroupMembersScreen({ route }: ScreenProps<'GroupMembers'>) {
  const { data: group } = useGroupQuery(route.params.groupId);
  const membersQuery = useInfiniteQuery({
    ...listGroupMembersInfiniteOptions({ path: route.params }),
    ...cursorPagination,
  });

  function renderTrailing(member: Person): ReactNode {
    if (member.id === group?.owner?.id) return <StatusPill label="Owner" tone="accent" />;
    if (group?.membership !== 'owner') return undefined;
    return (
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel={`Manage ${member.displayName}`}
        variant="plain"
        tone="muted"
        onPress={() => showMemberMenu(group, member)}
      />
    );
  }

  return (
    <Screen title="Members" subtitle={group?.name}>
      <PersonList
        query={membersQuery}
        renderTrailing={renderTrailing}
        emptyState={<EmptyState artwork="people" title="No members to show" />}
      />
    </Screen>
  );
}
