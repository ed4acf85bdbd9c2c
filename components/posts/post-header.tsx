import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { UserRow } from '@/components/user-row';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { Post, PostGroup } from '@/lib/api/generated';
import { formatRelativeTime } from '@/lib/format/dates';

import { usePostMenu } from './use-post-menu';

export function PostGroupLink({ group }: { group: PostGroup }) {
  const navigation = useAppNavigation();
  return (
    <Pressable
      role="link"
      aria-label={`Posted in ${group.name}`}
      onPress={() => navigation.push('GroupDetail', { groupId: group.id })}
      className="mx-4 min-h-11 flex-row items-center gap-2 border-b border-border"
    >
      <Icon name={group.isPrivate ? 'lock-closed' : 'people'} size={15} tone="muted" />
      <Text variant="secondary" weight="semibold" tone="muted" numberOfLines={1} className="shrink">
        {group.name}
      </Text>
      <Icon name="chevron-forward" size={13} tone="muted" />
    </Pressable>
  );
}

function formatByline({ author, createdAt, isEdited }: Post): string {
  const byline = `${author.role} · ${author.city} · ${formatRelativeTime(createdAt)}`;
  return isEdited ? `${byline} · Edited` : byline;
}

type PostHeaderProps = { post: Post; isPromoted: boolean; onDeleted?: () => void };

export function PostHeader({ post, isPromoted, onDeleted }: PostHeaderProps) {
  const showMenu = usePostMenu(post, onDeleted);
  return (
    <UserRow
      user={post.author}
      subtitle={isPromoted ? 'Promoted' : formatByline(post)}
      avatarSize={40}
      className="py-2 pl-4 pr-1"
      trailing={
        <IconButton
          icon="ellipsis-horizontal"
          accessibilityLabel="Post options"
          variant="plain"
          tone="muted"
          onPress={showMenu}
        />
      }
    />
  );
}
