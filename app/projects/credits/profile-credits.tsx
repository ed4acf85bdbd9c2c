import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { TextAction } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { Profile } from '@/lib/api/generated';

import { CreditRow } from './credit-row';

/** A profile's newest confirmed credits. */
export function ProfileCredits({ profile: { id, credits } }: { profile: Profile }) {
  const navigation = useAppNavigation();
  if (credits.items.length === 0) return null;
  return (
    <Card isPadded={false} className="px-3.5 pb-1">
      <View className="min-h-9 flex-row items-center gap-1.5 pt-1">
        <Icon name="ribbon" size={14} tone="accent" />
        <Text variant="overline" tone="accent" role="heading" className="flex-1">
          Confirmed credits
        </Text>
        {credits.nextCursor !== null && (
          <TextAction
            label="See all"
            accessibilityLabel="See all credits"
            onPress={() => navigation.push('UserCredits', { userId: id })}
          />
        )}
      </View>
      {credits.items.map((credit) => (
        <CreditRow key={credit.id} credit={credit} />
      ))}
    </Card>
  );
}
