import { clsx } from 'clsx';
import { setStringAsync } from 'expo-clipboard';
import { View } from 'react-native';

import { type SheetAction, showActionSheet } from '@/components/ui/dialogs';
import { getAspectRatio, Photo } from '@/components/ui/photo';
import { Pressable } from '@/components/ui/pressable';
import { TextAction } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useSafetyActions } from '@/hooks/use-safety-actions';
import type { UserSummary } from '@/lib/api/generated';
import { removeQueuedMessage, retryQueuedMessage } from '@/lib/chat/message-queue';
import { formatDateTime } from '@/lib/format/dates';

import type { MessageRow } from './message-rows';
import { SharedCardView } from './shared-card-view';

type MessageBubbleProps = {
  row: MessageRow;
  otherUser: UserSummary;
  onOpenPhoto: (photoKey: string) => void;
};

function FailureNotice({ messageId, reason }: { messageId: string; reason: string }) {
  return (
    <View className="items-end">
      <Text variant="caption" tone="danger" role="alert" className="text-right">
        Not sent. {reason}
      </Text>
      <View className="flex-row gap-4">
        <TextAction label="Delete" onPress={() => removeQueuedMessage(messageId)} />
        <TextAction label="Retry" onPress={() => retryQueuedMessage(messageId)} />
      </View>
    </View>
  );
}

export function MessageBubble({ row, otherUser, onOpenPhoto }: MessageBubbleProps) {
  const { id, isOwn, text, photo, sharedSubject, failureReason } = row;
  const safetyActions = useSafetyActions({ subjectType: 'message', subjectId: id, author: otherUser });
  const senderName = isOwn ? 'You' : otherUser.displayName;

  function showMenu(): void {
    const copyAction: SheetAction = {
      label: 'Copy text',
      icon: 'copy-outline',
      onPress: () => void setStringAsync(text).then(() => showToast('Copied.')),
    };
    const actions = [...(text ? [copyAction] : []), ...(isOwn ? [] : safetyActions)];
    if (actions.length > 0) showActionSheet({ title: formatDateTime(row.createdAt), actions });
  }

  return (
    <View className="px-4 pb-1">
      {row.dayLabel && (
        <Text
          variant="caption"
          weight="semibold"
          tone="muted"
          role="heading"
          className="pb-2.5 pt-4 text-center"
        >
          {row.dayLabel}
        </Text>
      )}
      <View className={clsx('max-w-[80%] gap-1', isOwn ? 'items-end self-end' : 'items-start self-start')}>
        {row.isRemoved && (
          <View className="rounded-[18px] bg-surface-muted px-3.5 py-2.5">
            <Text tone="muted">This message was removed.</Text>
          </View>
        )}
        {photo && (
          <Pressable
            aria-label={`Photo from ${senderName}`}
            onPress={() => onOpenPhoto(photo.key)}
            onLongPress={showMenu}
          >
            <Photo photo={photo} aspectRatio={getAspectRatio(photo)} className="w-60 rounded-[18px]" />
          </Pressable>
        )}
        {sharedSubject && (
          <SharedCardView
            subject={sharedSubject}
            card={row.sharedCard}
            isQueued={row.sequence === null}
            onLongPress={showMenu}
          />
        )}
        {text !== '' && (
          <Pressable
            aria-label={`${senderName}: ${text}`}
            accessibilityHint="Opens this message's actions"
            onPress={showMenu}
            onLongPress={showMenu}
            className={clsx(
              'max-w-full rounded-[18px] border px-3.5 py-2.5',
              isOwn ? 'rounded-br-md border-primary bg-primary' : 'rounded-bl-md border-border bg-surface',
            )}
          >
            <Text tone={isOwn ? 'onPrimary' : 'default'}>{text}</Text>
          </Pressable>
        )}
        {failureReason && <FailureNotice messageId={id} reason={failureReason} />}
        {!failureReason && row.caption && (
          <Text variant="small" tone="muted" className="px-1 pb-1.5">
            {row.caption}
          </Text>
        )}
      </View>
    </View>
  );
}
