import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';

/** Marks the parent's video as paused. */
export function PlayIndicator() {
  return (
    <View className="pointer-events-none absolute inset-0 items-center justify-center">
      <View className="h-16 w-16 items-center justify-center rounded-full bg-scrim/60 pl-1">
        <Icon name="play" size={30} tone="onPhoto" />
      </View>
    </View>
  );
}
