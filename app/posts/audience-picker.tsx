import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Note } from '@/components/ui/banner';
import { Chip } from '@/components/ui/chip';
import { RadioList } from '@/components/ui/choice';
import { Sheet } from '@/components/ui/sheet';
import { UserName } from '@/components/user-name';
import { useCurrentUser } from '@/hooks/use-current-user';
import type { Group } from '@/lib/api/generated';
import { listGroupsOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

const NO_GROUP = '';
const MAX_GROUP_COUNT = 50;

type AudiencePickerProps = {
  groupId: string | null;
  /** The group with `groupId`, once it has loaded. */
  group: Group | undefined;
  onChange: (groupId: string | null) => void;
};

/** The author, and the choice between posting to everyone and posting in one of their groups. */
export function AudiencePicker({ groupId, group, onChange }: AudiencePickerProps) {
  const user = useCurrentUser();
  const [isOpen, setIsOpen] = useState(false);
  const groups =
    useQuery(listGroupsOptions({ query: { scope: 'joined', limit: MAX_GROUP_COUNT } })).data?.items ?? [];
  const hasChoice = groups.length > 0 || groupId !== null;
  const label = groupId ? (group?.name ?? 'Group') : 'Everyone';
  const options = [
    { value: NO_GROUP, label: 'Everyone', description: "On your profile and in your followers' feeds" },
    ...groups.map(({ id, name, visibility }) => ({
      value: id,
      label: name,
      description: visibility === 'private' ? 'Private group, members only' : 'Public group',
    })),
  ];

  function chooseAudience(value: string): void {
    setIsOpen(false);
    onChange(value === NO_GROUP ? null : value);
  }

  return (
    <View className="min-h-11 flex-row items-center gap-3">
      <Avatar name={user.displayName} photo={user.avatar} size={40} />
      <View className="flex-1">
        <UserName user={user} />
      </View>
      <View className="max-w-[50%]">
        {hasChoice ? (
          <Chip
            label={label}
            accessibilityLabel={`Post to ${label}`}
            icon={groupId ? 'people-outline' : 'earth-outline'}
            trailingIcon="chevron-down"
            onPress={() => setIsOpen(true)}
          />
        ) : (
          <Note icon="earth-outline" message={label} />
        )}
      </View>
      <Sheet isOpen={isOpen} title="Post to" onClose={() => setIsOpen(false)}>
        <RadioList
          label="Post to"
          isLabelHidden
          options={options}
          value={groupId ?? NO_GROUP}
          onChange={chooseAudience}
        />
      </Sheet>
    </View>
  );
}
