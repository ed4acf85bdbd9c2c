import { clsx } from 'clsx';
import { View } from 'react-native';

import { Text } from './text';

const MAX_DISPLAYED_COUNT = 99;

type CountBadgeProps = { count: number; className?: string };

/** A count of unread items. Renders nothing for zero. */
export function CountBadge({ count, className }: CountBadgeProps) {
  if (count <= 0) return null;
  return (
    <View
      className={clsx(
        'min-h-[18px] min-w-[18px] items-center justify-center rounded-full bg-danger px-1',
        className,
      )}
    >
      <Text variant="small" weight="bold" tone="onPrimary" maxFontSizeMultiplier={1.2}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}
