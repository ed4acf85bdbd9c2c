import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { SectionHeader } from '@/components/ui/section';

/** `cardWidth` applies to the layouts that scroll sideways. */
const LAYOUTS = {
  rows: { className: '', cardWidth: undefined },
  cards: { className: 'gap-3 px-4', cardWidth: undefined },
  narrowCarousel: { className: 'flex-row gap-3 px-4', cardWidth: 152 },
  wideCarousel: { className: 'flex-row gap-3 px-4', cardWidth: 280 },
};

type ResultSectionProps<Item> = {
  title: string;
  items: Item[];
  renderItem: (item: Item) => ReactElement;
  layout: keyof typeof LAYOUTS;
  onSeeAll: () => void;
};

/** A few items of one area. It is absent without items. */
export function ResultSection<Item extends { id: string }>({
  title,
  items,
  renderItem,
  layout,
  onSeeAll,
}: ResultSectionProps<Item>) {
  if (items.length === 0) return null;
  const { className, cardWidth } = LAYOUTS[layout];
  const list = (
    <View className={className}>
      {items.map((item) => (
        <View key={item.id} style={{ width: cardWidth }}>
          {renderItem(item)}
        </View>
      ))}
    </View>
  );
  return (
    <View className="gap-2">
      <SectionHeader
        title={title}
        action={{ label: 'See all', accessibilityLabel: `See all: ${title}`, onPress: onSeeAll }}
        className="px-4"
      />
      {cardWidth === undefined ? (
        list
      ) : (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
          {list}
        </ScrollView>
      )}
    </View>
  );
}
