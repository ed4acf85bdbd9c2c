import { View } from 'react-native';

import { StatusPill } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Pressable } from '@/components/ui/pressable';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { Group } from '@/lib/api/generated';
import { pluralize } from '@/lib/format/counts';

import { COVER_ASPECT_RATIO, GroupCover, MemberSummary } from './group-parts';
import { MembershipButton } from './membership-button';

function MembershipControl({ group }: { group: Group }) {
  if (group.membership !== 'owner') return <MembershipButton key={group.id} group={group} size="small" />;
  if (group.joinRequestCount === 0) return <StatusPill label="Owner" tone="accent" />;
  return <StatusPill label={pluralize(group.joinRequestCount, 'request')} tone="warning" />;
}

export function GroupCard({ group }: { group: Group }) {
  const navigation = useAppNavigation();
  return (
    <Card isPadded={false}>
      <Pressable
        aria-label={group.name}
        onPress={() => navigation.push('GroupDetail', { groupId: group.id })}
      >
        <GroupCover group={group} />
        <View className="gap-0.5 px-3.5 pt-3">
          <Text variant="cardTitle" numberOfLines={2}>
            {group.name}
          </Text>
          {group.description !== '' && (
            <Text variant="secondary" tone="muted" numberOfLines={2}>
              {group.description}
            </Text>
          )}
        </View>
      </Pressable>
      <View className="min-h-14 flex-row items-center justify-between gap-3 px-3.5 py-1.5">
        <MemberSummary group={group} />
        <MembershipControl group={group} />
      </View>
    </Card>
  );
}

export function GroupCardsSkeleton() {
  return (
    <SkeletonGroup className="gap-3 px-4">
      {[0, 1, 2].map((index) => (
        <Card key={index} isPadded={false}>
          <Skeleton shape="square" aspectRatio={COVER_ASPECT_RATIO} />
          <View className="gap-2.5 p-3.5">
            <Skeleton className="h-4 w-1/2" />
            <Skeleton className="h-3 w-full" />
            <Skeleton className="h-6 w-1/3" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
