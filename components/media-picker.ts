import { type SheetAction, showActionSheet } from '@/components/ui/dialogs';
import { showToast } from '@/components/ui/toast';
import { PermissionDeniedError } from '@/lib/device/errors';
import { getServices, type PickedMedia, type PickMediaOptions } from '@/lib/services';

import { showPermissionPrompt } from './permission-prompt';

/**
 * Opens the camera or the library. Resolves to an empty array on cancel, and after telling the user about a
 * denied permission or a failure. Call `fileStore.keepFile` on a file that goes into a draft.
 */
export async function pickMedia(options: PickMediaOptions): Promise<PickedMedia[]> {
  try {
    return await getServices().mediaPicker.pickMedia(options);
  } catch (error) {
    if (error instanceof PermissionDeniedError) void showPermissionPrompt(error.permission);
    else showToast("That couldn't be opened. Try again, or choose another file.", { tone: 'danger' });
    return [];
  }
}

type MediaSourceSheetOptions = Omit<PickMediaOptions, 'source'> & {
  title: string;
  /** Called with at least one item. */
  onPicked: (media: [PickedMedia, ...PickedMedia[]]) => void;
  extraActions?: SheetAction[];
};

/** Asks whether to use the camera or the library, then picks from it. */
export function showMediaSourceSheet({
  title,
  kinds,
  maxCount,
  onPicked,
  extraActions = [],
}: MediaSourceSheetOptions): void {
  async function pickFromSource(
    source: PickMediaOptions['source'],
    sourceKinds: PickedMedia['kind'][],
  ): Promise<void> {
    const [first, ...rest] = await pickMedia({ source, kinds: sourceKinds, maxCount });
    if (first) onPicked([first, ...rest]);
  }

  // Android's camera opens in one mode, so each kind has its own action.
  const cameraActions = kinds.map((kind): SheetAction => ({
    label: kind === 'image' ? 'Take a photo' : 'Record a video',
    icon: kind === 'image' ? 'camera-outline' : 'videocam-outline',
    onPress: () => void pickFromSource('camera', [kind]),
  }));

  showActionSheet({
    title,
    actions: [
      {
        label: 'Choose from library',
        icon: 'images-outline',
        onPress: () => void pickFromSource('library', kinds),
      },
      ...cameraActions,
      ...extraActions,
    ],
  });
}
