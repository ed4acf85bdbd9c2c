import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';

import { ApiError } from '@/lib/api/api-error';
import { getServices, type PickedMedia } from '@/lib/services';

const MAX_SOURCE_BYTES = 1024 ** 3;
const MAX_SOURCE_DURATION_MS = 20 * 60_000;
const FRAME_CACHE_TIME_MS = 60_000;

let lastExtraction: Promise<unknown> = Promise.resolve();

/** Extracts one frame at a time. Android opens a decoder and holds a full-size bitmap for each running request. */
function extractFrame(videoUri: string, timeMs: number): Promise<string> {
  const extraction = lastExtraction.then(() =>
    getServices().videoThumbnails.createThumbnail(videoUri, timeMs),
  );
  lastExtraction = Promise.allSettled([extraction]);
  return extraction;
}

/** Refuses a video as the server would, before minutes of copying and uploading. */
function assertWithinLimits({ sizeBytes, durationMs }: PickedMedia): void {
  if ((sizeBytes ?? 0) > MAX_SOURCE_BYTES) {
    throw new ApiError('file_too_large', `sizeBytes (${sizeBytes}) exceeds ${MAX_SOURCE_BYTES}`);
  }
  if ((durationMs ?? 0) > MAX_SOURCE_DURATION_MS) {
    throw new ApiError(
      'source_video_too_long',
      `durationMs (${durationMs}) exceeds ${MAX_SOURCE_DURATION_MS}`,
    );
  }
}

/** The picker can swap a rotated video's sides, so a frame is measured. An undecodable video can still upload. */
async function measureVideo(video: PickedMedia): Promise<PickedMedia> {
  try {
    const frameUri = await extractFrame(video.uri, 0);
    const { width, height } = await Image.loadAsync({ uri: frameUri });
    return { ...video, width, height };
  } catch {
    return video;
  }
}

/** Copies a picked file, so that its draft survives a restart. */
export async function prepareSourceFile(file: PickedMedia): Promise<PickedMedia> {
  assertWithinLimits(file);
  return getServices().fileStore.keepFile(file.kind === 'video' ? await measureVideo(file) : file);
}

export function getFileAspectRatio(file: PickedMedia | undefined): number {
  return file?.width && file.height ? file.width / file.height : 9 / 16;
}

/** Returns the image of a photo, or of a video at `timeMs`. It is undefined until the frame is decoded. */
export function useFrameUri(file: PickedMedia | undefined, timeMs: number): string | undefined {
  const videoUri = file?.kind === 'video' ? file.uri : '';
  const frameQuery = useQuery({
    queryKey: ['videoFrame', videoUri, timeMs],
    queryFn: () => extractFrame(videoUri, timeMs),
    enabled: videoUri !== '',
    networkMode: 'always',
    staleTime: 'static',
    gcTime: FRAME_CACHE_TIME_MS,
  });
  return videoUri ? frameQuery.data : file?.uri;
}
