import { useState } from 'react';

import { showErrorToast } from '@/components/error-toast';
import { pickMedia, showMediaSourceSheet } from '@/components/media-picker';
import { showToast } from '@/components/ui/toast';
import type { PickedMedia, PickMediaOptions } from '@/lib/services';

import { getDraftVideo, KIND_RULES } from '../draft';
import { prepareSourceFile } from './source-files';
import type { DraftForm } from './use-draft-form';

export type SourcePicker = {
  kinds: PickedMedia['kind'][];
  isPreparing: boolean;
  pickSource: (source: PickMediaOptions['source'], kinds: PickedMedia['kind'][]) => void;
  showReplaceSheet: () => void;
};

/** Picks the draft's video or photos, and resets what depends on them. */
export function useSourcePicker({ destination, changeField }: DraftForm): SourcePicker {
  const [isPreparing, setIsPreparing] = useState(false);
  const { maxPhotoCount } = KIND_RULES[destination.kind];
  const kinds: PickedMedia['kind'][] = maxPhotoCount > 0 ? ['video', 'image'] : ['video'];
  const maxCount = Math.max(maxPhotoCount, 1);

  async function applyFiles(pickedFiles: PickedMedia[]): Promise<void> {
    if (pickedFiles.length === 0) return;
    const video = getDraftVideo({ files: pickedFiles });
    if (video && pickedFiles.length > 1)
      showToast('A reel is one video or a set of photos, so we kept the first video.');
    setIsPreparing(true);
    try {
      const files = await Promise.all((video ? [video] : pickedFiles).map(prepareSourceFile));
      changeField('trim', video?.durationMs ? { startMs: 0, endMs: video.durationMs } : null);
      changeField('coverMs', 0);
      changeField('files', files);
    } catch (error) {
      showErrorToast(error);
    } finally {
      setIsPreparing(false);
    }
  }

  return {
    kinds,
    isPreparing,
    pickSource: (source, sourceKinds) =>
      void pickMedia({ source, kinds: sourceKinds, maxCount }).then(applyFiles),
    showReplaceSheet: () =>
      showMediaSourceSheet({
        title: 'Replace',
        kinds,
        maxCount,
        onPicked: (files) => void applyFiles(files),
      }),
  };
}
