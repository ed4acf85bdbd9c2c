import * as ImagePicker from 'expo-image-picker';

import type { MediaPicker, PickedMedia, PickMediaOptions } from '@/lib/services';

import { PermissionDeniedError } from './errors';

function toPickedMedia(asset: ImagePicker.ImagePickerAsset): PickedMedia {
  const kind = asset.type === 'video' ? 'video' : 'image';
  return {
    kind,
    uri: asset.uri,
    name: asset.fileName ?? kind,
    mimeType: asset.mimeType ?? 'application/octet-stream',
    sizeBytes: asset.fileSize ?? null,
    width: asset.width,
    height: asset.height,
    durationMs: kind === 'video' && asset.duration ? Math.round(asset.duration) : null,
  };
}

async function launchPicker({
  source,
  kinds,
  maxCount,
}: PickMediaOptions): Promise<ImagePicker.ImagePickerResult> {
  const mediaTypes = kinds.map((kind) => (kind === 'image' ? 'images' : 'videos'));

  if (source === 'camera') {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) throw new PermissionDeniedError('camera');
    return ImagePicker.launchCameraAsync({ mediaTypes });
  }

  // The system picker hands over the chosen files without access to the library, so none is requested.
  return ImagePicker.launchImageLibraryAsync({
    mediaTypes,
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
    shouldDownloadFromNetwork: true,
  });
}

export const deviceMediaPicker: MediaPicker = {
  async pickMedia(options) {
    const { assets } = await launchPicker(options);
    // Some Android pickers ignore selectionLimit.
    return (assets ?? []).slice(0, options.maxCount).map(toPickedMedia);
  },
};
