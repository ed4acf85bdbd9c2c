import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Photo } from '@/components/ui/photo';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { UserName } from '@/components/user-name';
import type { Order, UserSummary } from '@/lib/api/generated';

type OrderItemRowProps = {
  item: Pick<Order, 'title' | 'coverPhoto'>;
  subtitle: string;
  /** The other side of the order. */
  counterpart?: UserSummary;
  onPress?: () => void;
  /** A control beside the row. */
  trailing?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
};

const ROW_CLASS_NAME = 'flex-1 flex-row items-center gap-3';

/** What an order or a checkout is for. */
export function OrderItemRow({
  item,
  subtitle,
  counterpart,
  onPress,
  trailing,
  children,
}: OrderItemRowProps) {
  const content = (
    <>
      <Photo photo={item.coverPhoto} variant="thumbnail" className="h-[68px] w-[68px] rounded-input" />
      <View className="flex-1 gap-0.5">
        <Text weight="bold" numberOfLines={2}>
          {item.title}
        </Text>
        <Text variant="secondary" tone="muted" numberOfLines={2}>
          {subtitle}
        </Text>
        {counterpart && (
          <UserName user={counterpart} variant="secondary" tone="muted" weight="regular" badgeSize={13} />
        )}
        {children}
      </View>
    </>
  );
  return (
    <View className="flex-row items-center gap-2">
      {onPress ? (
        <Pressable onPress={() => onPress()} className={ROW_CLASS_NAME}>
          {content}
        </Pressable>
      ) : (
        <View className={ROW_CLASS_NAME}>{content}</View>
      )}
      {trailing}
    </View>
  );
}
