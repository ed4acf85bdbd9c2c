import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { Group } from '@/lib/api/generated';
import { pluralize } from '@/lib/format/counts';

import { GroupCover, MemberSummary } from './group-parts';
import { canReadGroup, isGroupMember } from './group-rules';
import { MembershipButton } from './membership-button';

export function GroupHeader({ group }: { group: Group }) {
  const navigation = useAppNavigation();
  const params = { groupId: group.id };
  return (
    <View className="gap-3 px-4 pb-4 pt-1">
      <GroupCover group={group} className="rounded-card" />
      <View className="gap-1">
        <Text variant="detailTitle" role="heading">
          {group.name}
        </Text>
        {group.description !== '' && <Text selectable>{group.description}</Text>}
        {canReadGroup(group) ? (
          <Pressable
            onPress={() => navigation.push('GroupMembers', params)}
            className="-mb-1.5 min-h-11 flex-row items-center gap-1 self-start"
          >
            <MemberSummary group={group} />
            <Icon name="chevron-forward" size={14} tone="muted" />
          </Pressable>
        ) : (
          <MemberSummary group={group} />
        )}
      </View>
      <View className="flex-row gap-2">
        {isGroupMember(group) && (
          <Button
            label="Post to group"
            variant="accent"
            size="medium"
            onPress={() => navigation.navigate('PostComposer', params)}
            className="flex-1"
          />
        )}
        {group.membership === 'owner' ? (
          <Button
            label="Edit group"
            variant="secondary"
            size="medium"
            onPress={() => navigation.navigate('EditGroup', params)}
            className="flex-1"
          />
        ) : (
          <MembershipButton group={group} size="medium" className="flex-1" />
        )}
      </View>
      {group.joinRequestCount > 0 && (
        <Card isPadded={false}>
          <ListRow
            icon="person-add-outline"
            title={`${pluralize(group.joinRequestCount, 'request')} to join`}
            onPress={() => navigation.push('GroupRequests', params)}
            className="px-3"
          />
        </Card>
      )}
    </View>
  );
}
