import { View } from 'react-native';

import type { TrimRange } from '@/lib/api/generated';
import type { PickedMedia } from '@/lib/services';

import { getRangeDurationMs } from '../draft';
import { FrameImage } from './frame-image';

const VIDEO_FRAME_COUNT = 8;

/** Fills its parent with evenly spaced frames from `range` of one video, or with the photos of a slideshow. */
export function Filmstrip({ files, range }: { files: PickedMedia[]; range: TrimRange }) {
  const [firstFile] = files;
  const frames = firstFile?.kind === 'video' ? Array<PickedMedia>(VIDEO_FRAME_COUNT).fill(firstFile) : files;
  const intervalMs = getRangeDurationMs(range) / frames.length;
  return (
    <View className="pointer-events-none absolute inset-0 flex-row overflow-hidden rounded-lg bg-surface-muted">
      {frames.map((file, index) => (
        <View key={index} className="flex-1">
          <FrameImage file={file} timeMs={Math.round(range.startMs + index * intervalMs)} />
        </View>
      ))}
    </View>
  );
}
