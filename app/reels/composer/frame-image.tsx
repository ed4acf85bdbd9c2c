import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import type { PickedMedia } from '@/lib/services';

import { useFrameUri } from './source-files';

/** Fills its parent with a picked photo, or with a picked video's frame at `timeMs`. */
export function FrameImage({ file, timeMs = 0 }: { file: PickedMedia | undefined; timeMs?: number }) {
  const uri = useFrameUri(file, timeMs);
  return (
    <Image
      source={uri ? { uri } : null}
      accessibilityLabel=""
      transition={120}
      style={StyleSheet.absoluteFill}
    />
  );
}
