import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

const EFFECTS: { icon: IconName; title: string; description: string }[] = [
  {
    icon: 'eye-off-outline',
    title: 'Right away',
    description:
      'Your profile and content are hidden, unpaid orders are cancelled, promotions stop and your other devices are signed out.',
  },
  {
    icon: 'trash-outline',
    title: 'Once no money is held for you',
    description:
      'Your account, posts, photos, videos, messages, listings, auditions and projects are erased. Your groups pass to another member.',
  },
  {
    icon: 'document-text-outline',
    title: 'Kept without your name',
    description: "Orders, payment records, star ratings and moderators' decisions.",
  },
];

export function DeletionEffects() {
  return (
    <Card className="gap-4">
      {EFFECTS.map(({ icon, title, description }) => (
        <View key={title} className="flex-row gap-3">
          <Icon name={icon} />
          <View className="flex-1 gap-0.5">
            <Text variant="label">{title}</Text>
            <Text variant="secondary" tone="muted">
              {description}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
