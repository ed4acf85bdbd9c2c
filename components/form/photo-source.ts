import { showMediaSourceSheet } from '@/components/media-picker';
import type { SheetAction } from '@/components/ui/dialogs';
import type { PhotoSource } from '@/components/ui/photo';
import { showToast } from '@/components/ui/toast';
import { createPhotoItem, type PhotoItem } from '@/lib/media/photo-items';

export function getPhotoSource({ id, file, media }: PhotoItem): PhotoSource {
  return media ?? { key: id, url: file?.uri };
}

type ChoosePhotosOptions = {
  title: string;
  maxCount: number;
  onChosen: (photos: PhotoItem[]) => void;
  extraActions?: SheetAction[];
};

export function choosePhotos({ onChosen, ...sheetOptions }: ChoosePhotosOptions): void {
  showMediaSourceSheet({
    ...sheetOptions,
    kinds: ['image'],
    onPicked: (files) =>
      void Promise.all(files.map(createPhotoItem)).then(onChosen, () =>
        showToast("That photo couldn't be saved. Check that your phone has free space.", { tone: 'danger' }),
      ),
  });
}
