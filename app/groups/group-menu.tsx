import { showErrorToast } from '@/components/error-toast';
import { confirmAction, type SheetAction, showActionSheet } from '@/components/ui/dialogs';
import { IconButton } from '@/components/ui/icon-button';
import { useGoBack } from '@/components/ui/screen-header';
import { showToast } from '@/components/ui/toast';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSafetyActions } from '@/hooks/use-safety-actions';
import { deleteGroup, type Group } from '@/lib/api/generated';
import { discardCachedContent } from '@/lib/query/visibility-change';

import { isGroupMember } from './group-rules';

export function GroupMenu({ group }: { group: Group }) {
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const params = { groupId: group.id };
  const safetyActions = useSafetyActions({ subjectType: 'group', subjectId: group.id, author: group.owner });

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete ${group.name}?`,
      message: "Every member's posts in it are deleted too. This can't be undone.",
      confirmLabel: 'Delete group',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteGroup({ path: params });
    showToast('Group deleted.');
    goBack();
    await discardCachedContent();
  }

  const memberActions: SheetAction[] = [
    {
      label: 'Post a reel',
      icon: 'videocam-outline',
      onPress: () => navigation.navigate('ReelComposer', params),
    },
  ];
  const ownerActions: SheetAction[] = [
    {
      label: 'Manage members',
      description: 'To leave, first make someone else the owner.',
      icon: 'people-outline',
      onPress: () => navigation.push('GroupMembers', params),
    },
    {
      label: 'Delete group',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => void confirmAndDelete().catch(showErrorToast),
    },
  ];
  const actions = [
    ...(isGroupMember(group) ? memberActions : []),
    ...(group.membership === 'owner' ? ownerActions : safetyActions),
  ];

  return (
    <IconButton
      icon="ellipsis-horizontal"
      accessibilityLabel="Group options"
      onPress={() => showActionSheet({ actions })}
    />
  );
}
