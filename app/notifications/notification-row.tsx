import { clsx } from 'clsx';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { InlineVerifiedBadge } from '@/components/ui/badge';
import { Icon, type IconName } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import type { Notification, NotificationKind } from '@/lib/api/generated';
import { pluralize } from '@/lib/format/counts';
import { formatRelativeTime } from '@/lib/format/dates';

const KIND_ICONS: Record<NotificationKind, IconName> = {
  like: 'heart',
  comment: 'chatbubble',
  mention: 'at',
  follow: 'person-add',
  connection: 'link',
  group: 'people',
  post: 'film',
  verification: 'checkmark-circle',
  moderation: 'shield',
  listing: 'pricetag',
  order: 'receipt',
  dispute: 'alert-circle',
  review: 'star',
  wallet: 'wallet',
  casting_match: 'megaphone',
  invitation: 'mail',
  application: 'videocam',
  promotion: 'trending-up',
  credit: 'ribbon',
};

function NotificationAvatar({ notification: { actor, kind } }: { notification: Notification }) {
  if (!actor) {
    return (
      <View className="h-12 w-12 items-center justify-center rounded-full bg-primary/12">
        <Icon name={KIND_ICONS[kind]} size={22} tone="primary" />
      </View>
    );
  }
  return (
    <View>
      <Avatar name={actor.displayName} photo={actor.avatar} size={48} />
      <View
        className={clsx(
          'absolute -bottom-1 -right-1 h-6 w-6 items-center justify-center rounded-full border-2 border-background',
          kind === 'like' ? 'bg-danger' : 'bg-primary',
        )}
      >
        <Icon name={KIND_ICONS[kind]} size={11} tone="onPrimary" />
      </View>
    </View>
  );
}

export function NotificationRow({
  notification,
  onPress,
}: {
  notification: Notification;
  onPress: () => void;
}) {
  const { actor, otherActorCount, text, isRead, createdAt } = notification;
  const others = otherActorCount > 0 ? ` and ${pluralize(otherActorCount, 'other')}` : '';
  const actorNames = actor ? `${actor.displayName}${others} ` : '';
  const age = formatRelativeTime(createdAt);
  return (
    <Pressable
      aria-label={`${isRead ? '' : 'Unread: '}${actorNames}${text} ${age}`}
      onPress={onPress}
      className="flex-row items-center gap-3 px-4 py-2.5"
    >
      <NotificationAvatar notification={notification} />
      <View className="flex-1 gap-0.5">
        <Text variant="label" weight="regular">
          {actor && (
            <Text weight="bold">
              {actor.displayName}
              {actor.verified && <InlineVerifiedBadge />}
              {`${others} `}
            </Text>
          )}
          {text}
        </Text>
        <Text variant="caption" tone={isRead ? 'muted' : 'info'} weight={isRead ? 'regular' : 'semibold'}>
          {age}
        </Text>
      </View>
      <View className={clsx('h-2.5 w-2.5 rounded-full', !isRead && 'bg-info')} />
    </Pressable>
  );
}
