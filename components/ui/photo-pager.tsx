import { useEffect, useEffectEvent, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { PhotoSource } from './photo';

type PhotoPagerProps = {
  photos: readonly PhotoSource[];
  index: number;
  onIndexChange: (index: number) => void;
  isScrollEnabled?: boolean;
  /** Called for the current page and its neighbours only, so other photos are not downloaded. */
  renderPage: (photo: PhotoSource, index: number) => ReactNode;
};

export function getPhotoLabel(index: number, photoCount: number): string {
  return `Photo ${index + 1} of ${photoCount}`;
}

/** Horizontal paging that fills its parent. */
export function PhotoPager({
  photos,
  index,
  onIndexChange,
  isScrollEnabled = true,
  renderPage,
}: PhotoPagerProps) {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrolledIndexRef = useRef(index);
  const windowWidth = useWindowDimensions().width;
  const [pageWidth, setPageWidth] = useState(windowWidth);

  function scrollToIndex(): void {
    scrolledIndexRef.current = index;
    scrollViewRef.current?.scrollTo({ x: index * pageWidth, animated: false });
  }

  function handleScroll(offset: number): void {
    const scrolledIndex = Math.min(Math.max(Math.round(offset / pageWidth), 0), photos.length - 1);
    if (scrolledIndex === scrolledIndexRef.current) return;
    scrolledIndexRef.current = scrolledIndex;
    onIndexChange(scrolledIndex);
  }

  const followIndex = useEffectEvent(scrollToIndex);
  useEffect(() => {
    if (index !== scrolledIndexRef.current) followIndex();
  }, [index]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      pagingEnabled
      scrollEnabled={isScrollEnabled && photos.length > 1}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={32}
      onLayout={({ nativeEvent }) => setPageWidth(nativeEvent.layout.width || pageWidth)}
      onContentSizeChange={scrollToIndex}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.x)}
    >
      {photos.map((photo, pageIndex) => (
        <View key={photo.key} aria-hidden={pageIndex !== index} style={{ width: pageWidth, height: '100%' }}>
          {Math.abs(pageIndex - index) <= 1 && renderPage(photo, pageIndex)}
        </View>
      ))}
    </ScrollView>
  );
}
