import type { Page } from '@playwright/test';

import { waitForPublication } from '@/dev/scripts/support/publication';
import { createPost } from '@/lib/api/generated/sdk.gen';

import { createVideoFile, expect, swipeElement, test } from './support';

function listPlayingMediaKeys(page: Page) {
  return page
    .locator('video')
    .evaluateAll((videos: HTMLVideoElement[]) =>
      videos
        .filter((video) => !video.paused && video.currentTime > 0)
        .map((video) => new URL(video.src).pathname.split('/')[2]),
    );
}

test('a swipe plays the next reel and stops the previous one', async ({ createUser, openApp }) => {
  const user = await createUser();
  const videoPath = await createVideoFile();
  async function publishReel() {
    const { key } = await user.uploadMedia(videoPath);
    const { data } = await createPost({ client: user.client, body: { kind: 'reel', mediaKeys: [key] } });
    return (await waitForPublication(user, data.id)).media[0].key;
  }
  const olderKey = await publishReel();
  const newerKey = await publishReel();
  const page = await openApp(user, '/reels');
  await expect.poll(() => listPlayingMediaKeys(page)).toEqual([newerKey]);

  await swipeElement(page.getByRole('button', { name: 'Share' }), { y: -550 });

  await expect.poll(() => listPlayingMediaKeys(page)).toEqual([olderKey]);
});
