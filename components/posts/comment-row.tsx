import { memo } from 'react';
import { View } from 'react-native';

import { showErrorToast } from '@/components/error-toast';
import { Avatar } from '@/components/ui/avatar';
import { confirmAction, type SheetAction, showActionSheet } from '@/components/ui/dialogs';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { UserName } from '@/components/user-name';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSafetyActions } from '@/hooks/use-safety-actions';
import { type Comment, deleteComment } from '@/lib/api/generated';
import { formatRelativeTime } from '@/lib/format/dates';
import { parseMarkup } from '@/lib/posts/markup';
import { changeCachedCommentCount } from '@/lib/posts/post-cache';
import { removeCachedEntity } from '@/lib/query/cache-updates';

import { MarkupText } from './markup-text';

async function confirmCommentDeletion(comment: Comment): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Delete this comment?',
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await deleteComment({ path: { commentId: comment.id } });
  removeCachedEntity(comment.id);
  changeCachedCommentCount(comment.postId, -1);
}

export const CommentRow = memo(function CommentRow({ comment }: { comment: Comment }) {
  const { author } = comment;
  const navigation = useAppNavigation();
  const safetyActions = useSafetyActions({ subjectType: 'comment', subjectId: comment.id, author });
  const deleteAction: SheetAction = {
    label: 'Delete comment',
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => void confirmCommentDeletion(comment).catch(showErrorToast),
  };
  const actions = comment.canDelete ? [...safetyActions, deleteAction] : safetyActions;

  return (
    <View className="flex-row py-1.5 pl-3 pr-1">
      <Pressable
        aria-label={`${author.displayName}'s profile`}
        onPress={() => navigation.push('Profile', { userId: author.id })}
        className="h-11 w-11 items-center justify-center"
      >
        <Avatar name={author.displayName} photo={author.avatar} size={36} />
      </Pressable>
      <View className="flex-1 gap-0.5 pl-2 pt-0.5">
        <View className="flex-row items-center gap-1.5">
          <UserName user={author} variant="label" badgeSize={13} />
          <Text variant="secondary" tone="muted">
            {formatRelativeTime(comment.createdAt)}
          </Text>
        </View>
        <Text>
          <MarkupText segments={parseMarkup(comment.text)} />
        </Text>
      </View>
      <Pressable
        aria-label={`Options for ${author.displayName}'s comment`}
        onPress={() => showActionSheet({ title: `Comment by ${author.displayName}`, actions })}
        className="h-11 w-11 items-center justify-center"
      >
        <Icon name="ellipsis-horizontal" size={16} tone="muted" />
      </Pressable>
    </View>
  );
});
