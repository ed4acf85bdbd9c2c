import assert from 'node:assert/strict';
import path from 'node:path';

import { createPost, followUser, listFeed } from '@/lib/api/generated/sdk.gen';

import { readCommandOutput } from '../support/processes';
import { createUser } from '../support/registration';
import {
  assertAspectRatio,
  assertNoLocationTags,
  inspectDownload,
  type PhoneFile,
  readMetadata,
  readPhoneFileManifest,
  type SampleSuite,
} from '../support/samples';

const GRID_SIZE = '16';
/** Out of 255. Recompression stays far below it, and a flipped or rotated photo is far above. */
const MAX_MEAN_PIXEL_DIFFERENCE = 10;
const EXIF_UPRIGHT = 1;

/** Returns the RGB values of the image as it is displayed, reduced to a coarse grid. */
async function readPixelGrid(filePath: string): Promise<Buffer> {
  const sizeArgs = [GRID_SIZE, '--height', GRID_SIZE, '--size', 'force'];
  const ppm = await readCommandOutput('vips', [
    'thumbnail',
    filePath,
    '.ppm',
    ...sizeArgs,
    '--export-profile',
    'srgb',
  ]);
  return ppm.subarray(-3 * Number(GRID_SIZE) ** 2);
}

async function assertSamePicture(servedPath: string, originalPath: string): Promise<void> {
  const [served, original] = await Promise.all([readPixelGrid(servedPath), readPixelGrid(originalPath)]);
  const difference =
    served.reduce((sum, value, index) => sum + Math.abs(value - original[index]!), 0) / served.length;
  assert.ok(
    difference <= MAX_MEAN_PIXEL_DIFFERENCE,
    `Pixels differ from the upright original by ${difference} on average`,
  );
}

async function checkServedImage(servedPath: string, original: PhoneFile): Promise<void> {
  const metadata = await readMetadata(servedPath);
  assertNoLocationTags(metadata);
  assert.equal(metadata.Orientation ?? EXIF_UPRIGHT, EXIF_UPRIGHT, 'The served file has an orientation tag');
  assertAspectRatio({ width: Number(metadata.ImageWidth), height: Number(metadata.ImageHeight) }, original);
  // Only these formats store a rotation; the others can have transparency, which the server flattens.
  if (/\.(heic|jpg)$/.test(original.filePath)) await assertSamePicture(servedPath, original.filePath);
}

const suite: SampleSuite = {
  subdirectory: 'phone-files',
  async createCases(directory, apiUrl) {
    const [author, follower] = await Promise.all([createUser(apiUrl), createUser(apiUrl)]);
    await followUser({ client: follower.client, path: { userId: author.id } });
    const images = readPhoneFileManifest(directory).filter((file) => file.durationSeconds === undefined);
    return images.map((image) => ({
      name: path.basename(image.filePath),
      async run() {
        const { key } = await author.uploadMedia(image.filePath);
        await createPost({ client: author.client, body: { kind: 'post', mediaKeys: [key] } });
        const { data: feed } = await listFeed({ client: follower.client });
        const media = feed.items[0]?.media[0];
        assert.ok(media?.key === key, `The follower's feed does not start with media ${key}`);
        assertAspectRatio(media, image);
        for (const url of [media.url!, media.cardUrl, media.thumbnailUrl]) {
          await inspectDownload(url, (servedPath) => checkServedImage(servedPath, image));
        }
      },
    }));
  },
};

export default suite;
