import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { buildPickedVideo, openComposer } from './support';

async function getPreviewAspectRatio() {
  const { width, height } = (await screen.findByTestId('draft-preview')).props.style;
  return width / height;
}

test("a rotated video takes the shape of its frame, not the picker's swapped sides", async () => {
  jest.spyOn(Image, 'loadAsync').mockResolvedValue({ width: 1080, height: 1920 });

  await openComposer({ files: [buildPickedVideo(20_000, { width: 1920, height: 1080 })] });

  expect(await getPreviewAspectRatio()).toBeCloseTo(0.5625);
});

test("a video whose frame cannot be decoded keeps the picker's sides", async () => {
  jest.spyOn(Image, 'loadAsync').mockRejectedValue(new Error('The image cannot be decoded'));

  await openComposer({ files: [buildPickedVideo(20_000, { width: 1920, height: 1080 })] });

  expect(await getPreviewAspectRatio()).toBeCloseTo(1.7778);
});

test('the filmstrip extracts one frame at a time', async () => {
  let runningCount = 0;
  let maxRunningCount = 0;
  const createThumbnail = jest.fn(async (uri, timeMs) => {
    runningCount += 1;
    maxRunningCount = Math.max(maxRunningCount, runningCount);
    await Promise.resolve();
    runningCount -= 1;
    return `${uri}-${timeMs}.jpg`;
  });

  await openComposer({ services: { videoThumbnails: { createThumbnail } } });

  await waitFor(() => expect(createThumbnail).toHaveBeenCalledWith(expect.any(String), 17_500));
  expect(maxRunningCount).toBe(1);
});
