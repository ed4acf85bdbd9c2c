import { useState } from 'react';
import { ScrollView } from 'react-native';

import { Photo, type PhotoSource } from '@/components/ui/photo';
import { PhotoViewer } from '@/components/ui/photo-viewer';
import { Pressable } from '@/components/ui/pressable';

/** A row of thumbnails that open full screen. */
export function CasePhotos({ photos }: { photos: readonly PhotoSource[] }) {
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  if (photos.length === 0) return null;
  return (
    <>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="gap-2">
        {photos.map((photo, index) => (
          <Pressable
            key={photo.key}
            aria-label={`Open photo ${index + 1} of ${photos.length}`}
            onPress={() => setViewedIndex(index)}
          >
            <Photo photo={photo} className="h-28 w-32 rounded-input" />
          </Pressable>
        ))}
      </ScrollView>
      <PhotoViewer photos={photos} index={viewedIndex} onIndexChange={setViewedIndex} />
    </>
  );
}
