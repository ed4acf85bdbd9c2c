import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

/** The padding extends the pill's touch target to 44 points. */
export function PriceMarker({ label, isSelected }: { label: string; isSelected: boolean }) {
  return (
    <View className="px-0.5 py-1.5">
      <View
        className={clsx(
          'h-8 justify-center rounded-full border px-2.5',
          isSelected ? 'border-primary bg-primary' : 'border-text-muted/40 bg-surface',
        )}
      >
        <Text
          variant="secondary"
          weight="bold"
          tone={isSelected ? 'onPrimary' : 'default'}
          allowFontScaling={false}
          numberOfLines={1}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

export function ClusterMarker({ count }: { count: number }) {
  return (
    <View className="h-11 w-11 items-center justify-center rounded-full bg-accent/35">
      <View className="h-[34px] w-[34px] items-center justify-center rounded-full bg-accent">
        <Text variant="secondary" weight="bold" tone="onAccent" allowFontScaling={false}>
          {count}
        </Text>
      </View>
    </View>
  );
}

export function AddressMarker() {
  return (
    <View className="h-10 w-10 items-center justify-center rounded-full border-2 border-surface bg-primary">
      <Icon name="videocam" size={18} tone="onPrimary" />
    </View>
  );
}
