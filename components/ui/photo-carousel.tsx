import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { OverlayBadge } from './badge';
import { Photo, type PhotoSource } from './photo';
import { getPhotoLabel, PhotoPager } from './photo-pager';
import { PhotoViewer } from './photo-viewer';

const PAGING_ACTIONS = [
  { name: 'next', label: 'Next photo' },
  { name: 'previous', label: 'Previous photo' },
];

type PhotoCarouselProps = {
  photos: readonly PhotoSource[];
  aspectRatio: number;
  counterPosition?: 'top' | 'bottom';
  /** Replaces the default action, which opens the PhotoViewer. */
  onPress?: (index: number) => void;
  className?: string;
  /** Drawn over the photos. */
  children?: ReactNode;
};

export function PhotoCarousel(props: PhotoCarouselProps) {
  // The key resets the page when a recycled list cell receives other photos.
  return <CarouselContent key={props.photos[0]?.key} {...props} />;
}

function CarouselContent({
  photos,
  aspectRatio,
  counterPosition = 'top',
  onPress,
  className,
  children,
}: PhotoCarouselProps) {
  const [index, setIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  function handlePagingAction(actionName: string): void {
    const step = actionName === 'next' ? 1 : -1;
    setIndex((index + step + photos.length) % photos.length);
  }

  return (
    <View style={{ aspectRatio }} className={clsx('overflow-hidden bg-surface-muted', className)}>
      <PhotoPager
        photos={photos}
        index={index}
        onIndexChange={setIndex}
        renderPage={(photo, pageIndex) => (
          <Pressable
            role="button"
            aria-label={getPhotoLabel(pageIndex, photos.length)}
            accessibilityActions={photos.length > 1 ? PAGING_ACTIONS : undefined}
            onAccessibilityAction={({ nativeEvent }) => handlePagingAction(nativeEvent.actionName)}
            onPress={() => (onPress ?? setViewerIndex)(pageIndex)}
            className="flex-1"
          >
            <Photo photo={photo} variant="card" className="flex-1" />
          </Pressable>
        )}
      />
      {children}
      {photos.length > 1 && (
        <OverlayBadge
          label={`${index + 1}/${photos.length}`}
          className={clsx(
            'pointer-events-none absolute right-3',
            counterPosition === 'top' ? 'top-3' : 'bottom-3',
          )}
        />
      )}
      <PhotoViewer
        photos={photos}
        index={viewerIndex}
        onIndexChange={setViewerIndex}
        placeholderVariant="card"
      />
    </View>
  );
}
