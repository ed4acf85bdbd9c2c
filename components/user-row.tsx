import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { UserSummary } from '@/lib/api/generated';

import { UserName } from './user-name';

type UserRowProps = {
  user: UserSummary;
  /** Defaults to the role and city. */
  subtitle?: string;
  /** Controls beside the row, such as a Follow button. */
  trailing?: ReactNode;
  /** Replaces opening the profile. */
  onPress?: () => void;
  avatarSize?: number;
  /** Replaces the default padding. */
  className?: string;
};

export function UserRow({
  user,
  subtitle = `${user.role} · ${user.city}`,
  trailing,
  onPress,
  avatarSize = 44,
  className = 'px-4 py-2',
}: UserRowProps) {
  const navigation = useAppNavigation();
  const openProfile = (): void => navigation.push('Profile', { userId: user.id });

  return (
    <View className={clsx('flex-row items-center gap-3', className)}>
      <Pressable
        onPress={() => (onPress ?? openProfile)()}
        className="min-h-11 flex-1 flex-row items-center gap-3"
      >
        <Avatar name={user.displayName} photo={user.avatar} size={avatarSize} />
        <View className="flex-1">
          <UserName user={user} numberOfLines={trailing ? 2 : 1} />
          <Text variant="secondary" tone="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        </View>
      </Pressable>
      {trailing}
    </View>
  );
}
