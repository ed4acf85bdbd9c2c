import { useQuery } from '@tanstack/react-query';

import type { ScreenProps } from '@/app/navigation/routes';
import { OfflineBanner } from '@/components/offline-banner';
import { QueryView } from '@/components/query-view';
import { type SheetAction, showActionSheet } from '@/components/ui/dialogs';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useGoBack } from '@/components/ui/screen-header';
import { Divider } from '@/components/ui/section';
import { UserRow } from '@/components/user-row';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSafetyActions } from '@/hooks/use-safety-actions';
import { hasErrorStatus } from '@/lib/api/api-error';
import { OFFLINE_MESSAGE } from '@/lib/api/error-messages';
import type { Thread } from '@/lib/api/generated';
import { getThreadOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

import { MessageComposer } from './message-composer';
import { MessageList, MessageListSkeleton } from './message-list';
import { findListedThread, useMessagesQuery, useSetThreadArchived } from './queries';

function ThreadMenuButton({
  thread: { user, isArchived },
  hasMessages,
}: {
  thread: Thread;
  hasMessages: boolean;
}) {
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const setThreadArchived = useSetThreadArchived();
  const safetyActions = useSafetyActions({
    subjectType: 'user',
    subjectId: user.id,
    author: user,
    onBlocked: goBack,
  });
  const archiveAction: SheetAction = {
    label: isArchived ? 'Unarchive' : 'Archive',
    icon: 'archive-outline',
    onPress: () => setThreadArchived(user.id, !isArchived),
  };
  const actions: SheetAction[] = [
    {
      label: 'View profile',
      icon: 'person-outline',
      onPress: () => navigation.push('Profile', { userId: user.id }),
    },
    ...(hasMessages ? [archiveAction] : []),
    ...safetyActions,
  ];
  return (
    <IconButton
      icon="ellipsis-horizontal"
      variant="plain"
      accessibilityLabel="Conversation options"
      onPress={() => showActionSheet({ title: user.displayName, actions })}
      className="-mr-2"
    />
  );
}

export function ThreadScreen({ route }: ScreenProps<'Thread'>) {
  const { userId } = route.params;
  const threadQuery = useQuery({
    ...getThreadOptions({ path: { userId } }),
    placeholderData: () => findListedThread(userId),
    staleTime: 0,
    meta: { persist: true },
  });
  const messagesQuery = useMessagesQuery(userId);
  const thread = hasErrorStatus(threadQuery.error, 404) ? undefined : threadQuery.data;
  const hasMessages = Boolean(messagesQuery.data?.pages[0]?.items.length);

  return (
    <Screen
      title={thread ? <UserRow user={thread.user} avatarSize={40} className="" /> : 'Messages'}
      actions={thread && <ThreadMenuButton thread={thread} hasMessages={hasMessages} />}
      footer={thread && <MessageComposer key={userId} userId={userId} />}
      resizesForKeyboard
    >
      <Divider />
      <OfflineBanner message={OFFLINE_MESSAGE} />
      <QueryView
        query={threadQuery}
        skeleton={<MessageListSkeleton />}
        notFoundTitle="This conversation isn't available"
      >
        {(loadedThread) => <MessageList key={userId} thread={loadedThread} query={messagesQuery} />}
      </QueryView>
    </Screen>
  );
}
