import { useMutation } from '@tanstack/react-query';

import { showErrorToast } from '@/components/error-toast';
import { Button, type ButtonProps } from '@/components/ui/button';
import { confirmAction, type ConfirmationOptions } from '@/components/ui/dialogs';
import { showToast } from '@/components/ui/toast';
import { type Group, joinGroup, leaveGroup } from '@/lib/api/generated';
import { invalidateOperations, updateCachedEntity } from '@/lib/query/cache-updates';
import { discardCachedContent } from '@/lib/query/visibility-change';

import { cacheGroup, invalidateGroups } from './group-queries';

function getLabel({ membership, visibility }: Group): string {
  if (membership === 'none') return visibility === 'private' ? 'Ask to join' : 'Join';
  return membership === 'requested' ? 'Requested' : 'Joined';
}

function buildLeaveConfirmation({ membership, visibility, name }: Group): ConfirmationOptions {
  if (membership === 'requested') {
    return { title: `Withdraw your request to join ${name}?`, confirmLabel: 'Withdraw', isDestructive: true };
  }
  return {
    title: `Leave ${name}?`,
    message:
      visibility === 'private'
        ? "You won't see its posts, and you'll need approval to join again."
        : undefined,
    confirmLabel: 'Leave',
    isDestructive: true,
  };
}

async function submitJoin(group: Group): Promise<void> {
  const { data } = await joinGroup({ path: { groupId: group.id } });
  cacheGroup(data);
  showToast(data.membership === 'requested' ? 'Request sent to the owner.' : `You joined ${data.name}.`);
  void invalidateGroups();
  void invalidateOperations('listFeed');
}

async function submitLeave(group: Group): Promise<void> {
  await leaveGroup({ path: { groupId: group.id } });
  updateCachedEntity<Group>(group.id, { membership: 'none' });
  void (group.membership === 'requested' ? invalidateGroups() : discardCachedContent());
}

type MembershipButtonProps = Pick<ButtonProps, 'size' | 'className'> & { group: Group };

/** Joins, asks to join, withdraws or leaves. It is not for the owner, who cannot leave. */
export function MembershipButton({ group, ...buttonProps }: MembershipButtonProps) {
  const isJoining = group.membership === 'none';
  const membershipMutation = useMutation({
    mutationFn: () => (isJoining ? submitJoin(group) : submitLeave(group)),
    onError: showErrorToast,
  });

  async function changeMembership(): Promise<void> {
    if (isJoining || (await confirmAction(buildLeaveConfirmation(group)))) membershipMutation.mutate();
  }

  return (
    <Button
      label={getLabel(group)}
      accessibilityLabel={`${getLabel(group)} ${group.name}`}
      variant={isJoining ? 'primary' : 'secondary'}
      isLoading={membershipMutation.isPending}
      onPress={() => void changeMembership()}
      {...buttonProps}
    />
  );
}
