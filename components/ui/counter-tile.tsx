import { clsx } from 'clsx';
import { View } from 'react-native';

import type { Tone } from '@/constants/theme';
import { formatCount } from '@/lib/format/counts';

import { Pressable } from './pressable';
import { Text } from './text';

/** Above this scale, a one-word label is wider than a tile in a row of four on a 360 pt screen. */
const LABEL_FONT_SCALE = 1.15;

type CounterTileProps = {
  count: number;
  label: string;
  tone?: Tone;
  isSelected?: boolean;
  onPress?: () => void;
};

/** A count that shares a row with others and can filter the list below it. */
export function CounterTile({
  count,
  label,
  tone = 'primary',
  isSelected = false,
  onPress,
}: CounterTileProps) {
  const tileProps = {
    accessible: true,
    'aria-label': `${label}, ${formatCount(count)}`,
    className: clsx(
      'min-h-16 flex-1 items-center justify-center rounded-button border px-1 py-2',
      isSelected ? 'border-primary bg-primary/5' : 'border-border bg-surface',
    ),
    children: (
      <>
        <Text variant="detailTitle" tone={tone} numberOfLines={1}>
          {formatCount(count)}
        </Text>
        <Text
          variant="small"
          tone={isSelected ? 'default' : 'muted'}
          maxFontSizeMultiplier={LABEL_FONT_SCALE}
          className="text-center"
        >
          {label}
        </Text>
      </>
    ),
  };
  return onPress ? (
    <Pressable {...tileProps} aria-selected={isSelected} onPress={() => onPress()} />
  ) : (
    <View {...tileProps} />
  );
}
