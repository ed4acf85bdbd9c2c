import { clsx } from 'clsx';
import { View } from 'react-native';

import { getInitials } from '@/lib/format/text';

import { Photo, type PhotoSource } from './photo';
import { Text } from './text';

const RING_CLASSES = { unseen: 'border-2 border-accent p-0.5', seen: 'border-2 border-border p-0.5' };

type AvatarProps = {
  name: string;
  photo?: PhotoSource | null;
  /** The outer diameter, including the ring. */
  size?: number;
  ring?: keyof typeof RING_CLASSES;
};

/** Decorative: the name beside it, or the enclosing control, carries the accessible name. */
export function Avatar({ name, photo, size = 40, ring }: AvatarProps) {
  const fontSize = Math.round(size * 0.36);
  return (
    <View
      aria-hidden
      style={{ width: size, height: size }}
      className={clsx('rounded-full', ring && RING_CLASSES[ring])}
    >
      {photo ? (
        <Photo photo={photo} fallbackIcon="person" className="flex-1 rounded-full" />
      ) : (
        <View className="flex-1 items-center justify-center rounded-full bg-primary/12">
          <Text
            weight="bold"
            tone="primary"
            allowFontScaling={false}
            style={{ fontSize, lineHeight: fontSize * 1.3 }}
          >
            {getInitials(name)}
          </Text>
        </View>
      )}
    </View>
  );
}
