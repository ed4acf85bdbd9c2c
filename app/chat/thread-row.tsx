import { clsx } from 'clsx';
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';

import { showErrorToast } from '@/components/error-toast';
import { Avatar } from '@/components/ui/avatar';
import { CountBadge } from '@/components/ui/count-badge';
import { showActionSheet } from '@/components/ui/dialogs';
import { Icon, type IconName } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { UserName } from '@/components/user-name';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { Message, ThreadSummary } from '@/lib/api/generated';
import { useMessageQueue } from '@/lib/chat/message-queue';
import { markThreadRead } from '@/lib/chat/socket-store';
import { formatRelativeTime } from '@/lib/format/dates';

import { useSetThreadArchived } from './queries';
import { SHARED_SUBJECTS } from './shared-subjects';

const ACTION_WIDTH = 92;
const SWIPE_START_DISTANCE = 12;

declare module 'react-native-swipe-list-view' {
  // The library's types omit the two children that SwipeRow requires. Merging needs the same type parameter.
  // eslint-disable-next-line @typescript-eslint/no-unused-vars
  interface IPropsSwipeRow<T> {
    children: ReactNode;
  }
}

type RowAction = { label: string; icon: IconName; className: string; onPress: () => void };

function summarizeMessage({ isRemoved, text, sharedSubject }: Message): string {
  if (isRemoved) return 'Message removed';
  return text || (sharedSubject ? SHARED_SUBJECTS[sharedSubject.subjectType].summary : 'Sent a photo');
}

function useRowActions({ user, isArchived, unreadCount, lastMessage }: ThreadSummary): RowAction[] {
  const setThreadArchived = useSetThreadArchived();
  const archiveAction: RowAction = {
    label: isArchived ? 'Unarchive' : 'Archive',
    icon: 'archive-outline',
    className: 'bg-text-muted',
    onPress: () => setThreadArchived(user.id, !isArchived),
  };
  const readAction: RowAction = {
    label: 'Mark read',
    icon: 'checkmark-done',
    className: 'bg-info',
    onPress: () => void markThreadRead(user.id, lastMessage.sequence).catch(showErrorToast),
  };
  return unreadCount > 0 ? [readAction, archiveAction] : [archiveAction];
}

function ThreadPreview({ thread: { user, lastMessage, unreadCount } }: { thread: ThreadSummary }) {
  const unsentMessage = useMessageQueue(({ messages }) =>
    messages.find(({ recipientId }) => recipientId === user.id),
  );
  const isUnread = unreadCount > 0;
  const prefix = lastMessage.senderId === user.id ? '' : 'You: ';
  const unsentStatus = unsentMessage && (unsentMessage.failureReason ? 'Message not sent' : 'Sending…');
  const summaryTone = isUnread ? 'default' : 'muted';
  return (
    <View className="flex-1 gap-0.5">
      <View className="flex-row items-center justify-between gap-2">
        <UserName user={user} weight={isUnread ? 'bold' : 'semibold'} />
        <Text variant="caption" tone="muted">
          {formatRelativeTime(lastMessage.createdAt)}
        </Text>
      </View>
      <View className="flex-row items-center gap-2">
        <Text
          variant="label"
          weight={isUnread ? 'semibold' : 'regular'}
          tone={unsentMessage?.failureReason ? 'danger' : summaryTone}
          numberOfLines={1}
          className="flex-1"
        >
          {unsentStatus ?? prefix + summarizeMessage(lastMessage)}
        </Text>
        <CountBadge count={unreadCount} />
      </View>
    </View>
  );
}

/** A swipe reveals the row's actions. A long press and the screen reader's actions offer the same ones. */
export function ThreadRow({ thread }: { thread: ThreadSummary }) {
  const { user } = thread;
  const navigation = useAppNavigation();
  const swipeRowRef = useRef<SwipeRow<unknown>>(null);
  const actions = useRowActions(thread);

  function handlePress(): void {
    if (swipeRowRef.current?.isOpen) swipeRowRef.current.closeRow();
    else navigation.navigate('Thread', { userId: user.id });
  }

  function runSwipeAction(action: RowAction): void {
    swipeRowRef.current?.closeRow();
    action.onPress();
  }

  return (
    <SwipeRow
      ref={swipeRowRef}
      rightOpenValue={-ACTION_WIDTH * actions.length}
      stopRightSwipe={-ACTION_WIDTH * actions.length}
      directionalDistanceChangeThreshold={SWIPE_START_DISTANCE}
      disableRightSwipe
      disableHiddenLayoutCalculation
      closeOnRowPress={false}
    >
      <View aria-hidden className="flex-1 flex-row justify-end py-px pr-px">
        {actions.map((action) => (
          <Pressable
            key={action.label}
            focusable={false}
            onPress={() => runSwipeAction(action)}
            style={{ width: ACTION_WIDTH }}
            className={clsx('items-center justify-center gap-1', action.className)}
          >
            <Icon name={action.icon} tone="onPrimary" />
            <Text
              variant="caption"
              weight="semibold"
              tone="onPrimary"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {action.label}
            </Text>
          </Pressable>
        ))}
      </View>
      <View className="bg-background">
        <Pressable
          onPress={handlePress}
          onLongPress={() => showActionSheet({ title: user.displayName, actions })}
          accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
          }
          className="flex-row items-center gap-3 px-4 py-2.5"
        >
          <Avatar name={user.displayName} photo={user.avatar} size={52} />
          <ThreadPreview thread={thread} />
        </Pressable>
      </View>
    </SwipeRow>
  );
}
