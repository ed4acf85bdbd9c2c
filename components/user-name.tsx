import { View } from 'react-native';

import { VerifiedBadge } from '@/components/ui/badge';
import { Text, type TextProps } from '@/components/ui/text';
import type { UserSummary } from '@/lib/api/generated';

type UserNameProps = Pick<TextProps, 'variant' | 'tone' | 'weight' | 'numberOfLines'> & {
  user: Pick<UserSummary, 'displayName' | 'verified'>;
  badgeSize?: number;
};

/** A display name with the verified badge, which stays visible when the name is truncated. */
export function UserName({ user, badgeSize, ...textProps }: UserNameProps) {
  return (
    <View className="shrink flex-row items-center gap-1">
      <Text weight="bold" numberOfLines={1} className="shrink" {...textProps}>
        {user.displayName}
      </Text>
      {user.verified && <VerifiedBadge size={badgeSize} />}
    </View>
  );
}
