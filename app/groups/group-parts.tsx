import { View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { OverlayBadge } from '@/components/ui/badge';
import { Photo } from '@/components/ui/photo';
import { Text } from '@/components/ui/text';
import type { Group } from '@/lib/api/generated';
import { pluralize } from '@/lib/format/counts';

export const COVER_ASPECT_RATIO = 2.39;

type GroupCoverProps = { group: Group; className?: string };

export function GroupCover({ group, className }: GroupCoverProps) {
  const isPrivate = group.visibility === 'private';
  return (
    <Photo
      photo={group.cover}
      variant="card"
      aspectRatio={group.cover ? COVER_ASPECT_RATIO : 4}
      fallbackIcon="people"
      className={className}
    >
      <OverlayBadge
        icon={isPrivate ? 'lock-closed' : 'globe-outline'}
        label={isPrivate ? 'Private' : 'Public'}
        className="absolute left-2.5 top-2.5"
      />
    </Photo>
  );
}

export function MemberSummary({ group }: { group: Group }) {
  return (
    <View className="shrink flex-row items-center">
      {group.newestMembers.map((member, index) => (
        <View
          key={member.id}
          className={`rounded-full border-2 border-surface bg-surface ${index === group.newestMembers.length - 1 ? 'mr-1.5' : '-mr-2'}`}
        >
          <Avatar name={member.displayName} photo={member.avatar} size={26} />
        </View>
      ))}
      <Text variant="secondary" weight="medium" tone="muted" className="shrink">
        {pluralize(group.memberCount, 'member')}
      </Text>
    </View>
  );
}
