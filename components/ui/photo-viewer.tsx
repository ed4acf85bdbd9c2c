import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OverlayBadge } from './badge';
import { IconButton } from './icon-button';
import { Photo, type PhotoSource, type PhotoVariant } from './photo';
import { getPhotoLabel, PhotoPager } from './photo-pager';
import { ThemeScope } from './theme-provider';
import { ZoomableView } from './zoomable-view';

type PhotoViewerProps = {
  photos: readonly PhotoSource[];
  /** The photo shown, or null while the viewer is closed. */
  index: number | null;
  onIndexChange: (index: number | null) => void;
  /** The variant on the screen that opens the viewer. It shows until the full image loads. */
  placeholderVariant?: PhotoVariant;
};

export function PhotoViewer({ index, ...props }: PhotoViewerProps) {
  return index === null ? null : <ViewerModal index={index} {...props} />;
}

function ViewerModal({
  photos,
  index,
  onIndexChange,
  placeholderVariant = 'thumbnail',
}: PhotoViewerProps & { index: number }) {
  const insets = useSafeAreaInsets();
  const [zoomedIndexes, setZoomedIndexes] = useState<Record<number, boolean>>({});
  const closeViewer = (): void => onIndexChange(null);
  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={closeViewer}
    >
      <ThemeScope scheme="dark" className="flex-1">
        <StatusBar style="light" />
        <View onAccessibilityEscape={closeViewer} className="flex-1 bg-background">
          <PhotoPager
            photos={photos}
            index={index}
            onIndexChange={onIndexChange}
            isScrollEnabled={!zoomedIndexes[index]}
            renderPage={(photo, pageIndex) => (
              <ZoomableView
                onZoomChange={(isZoomed) =>
                  setZoomedIndexes((previous) => ({ ...previous, [pageIndex]: isZoomed }))
                }
              >
                <Photo
                  photo={photo}
                  variant="display"
                  placeholderVariant={placeholderVariant}
                  contentFit="contain"
                  accessibilityLabel={getPhotoLabel(pageIndex, photos.length)}
                  className="flex-1"
                />
              </ZoomableView>
            )}
          />
          <View className="absolute left-3" style={{ top: insets.top + 8 }}>
            <IconButton icon="close" accessibilityLabel="Close" variant="onPhoto" onPress={closeViewer} />
          </View>
          {photos.length > 1 && (
            <View
              className="absolute left-0 right-0 flex-row items-center justify-center gap-4"
              style={{ bottom: insets.bottom + 16 }}
            >
              <IconButton
                icon="chevron-back"
                accessibilityLabel="Previous photo"
                variant="onPhoto"
                isDisabled={index === 0}
                onPress={() => onIndexChange(index - 1)}
              />
              <OverlayBadge label={`${index + 1}/${photos.length}`} />
              <IconButton
                icon="chevron-forward"
                accessibilityLabel="Next photo"
                variant="onPhoto"
                isDisabled={index === photos.length - 1}
                onPress={() => onIndexChange(index + 1)}
              />
            </View>
          )}
        </View>
      </ThemeScope>
    </Modal>
  );
}
