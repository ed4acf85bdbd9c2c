import assert from 'node:assert/strict';
import path from 'node:path';

import { createPost } from '@/lib/api/generated/sdk.gen';
import type { Post } from '@/lib/api/generated/types.gen';

import type { ApiUser } from '../support/api-user';
import { readCommandOutput } from '../support/processes';
import { waitForPublication } from '../support/publication';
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

const MAX_REEL_DURATION_MS = 90_000;
/** Two frames: the audio and the video of a clip rarely end together. */
const DURATION_TOLERANCE_MS = 67;

interface ProbedStream {
  codec_name?: string;
  pix_fmt?: string;
  color_transfer?: string;
  color_primaries?: string;
}

async function publishReel(author: ApiUser, mediaKey: string, endMs: number): Promise<Post> {
  const { client } = author;
  const body = { kind: 'reel' as const, mediaKeys: [mediaKey], trim: { startMs: 0, endMs } };
  return waitForPublication(author, (await createPost({ client, body })).data.id);
}

async function checkServedVideo(servedPath: string): Promise<void> {
  assertNoLocationTags(await readMetadata(servedPath));
  const output = await readCommandOutput('ffprobe', [
    '-v',
    'error',
    '-of',
    'json',
    '-show_streams',
    servedPath,
  ]);
  const [video, ...otherStreams]: ProbedStream[] = JSON.parse(output.toString()).streams;
  assert.deepEqual(
    [video?.codec_name, video?.pix_fmt, video?.color_transfer ?? 'bt709', video?.color_primaries ?? 'bt709'],
    ['h264', 'yuv420p', 'bt709', 'bt709'],
  );
  assert.ok(
    otherStreams.every((stream) => stream.codec_name === 'aac'),
    'The served file has a track that is neither H.264 nor AAC',
  );
  // Decodes every frame, and exits with an error at the first damaged one.
  await readCommandOutput('ffmpeg', ['-v', 'error', '-xerror', '-i', servedPath, '-f', 'null', '-']);
}

async function checkServedCover(servedPath: string, original: PhoneFile): Promise<void> {
  const metadata = await readMetadata(servedPath);
  assertNoLocationTags(metadata);
  assertAspectRatio({ width: Number(metadata.ImageWidth), height: Number(metadata.ImageHeight) }, original);
}

async function checkVideo(author: ApiUser, original: PhoneFile): Promise<void> {
  const upload = await author.uploadMedia(original.filePath);
  assertAspectRatio(upload, original);
  const expectedDurationMs = Math.min(Math.round(original.durationSeconds! * 1000), MAX_REEL_DURATION_MS);

  const media = (await publishReel(author, upload.key, expectedDurationMs)).media[0]!;
  assertAspectRatio(media, original);
  assert.ok(
    Math.abs(media.durationMs! - expectedDurationMs) <= DURATION_TOLERANCE_MS,
    `durationMs is ${media.durationMs}, expected ${expectedDurationMs}`,
  );
  await inspectDownload(media.url!, checkServedVideo);
  await inspectDownload(media.thumbnailUrl, (servedPath) => checkServedCover(servedPath, original));
}

const suite: SampleSuite = {
  subdirectory: 'phone-files',
  async createCases(directory, apiUrl) {
    const author = await createUser(apiUrl);
    const videos = readPhoneFileManifest(directory).filter((file) => file.durationSeconds !== undefined);
    return videos.map((video) => ({
      name: path.basename(video.filePath),
      run: () => checkVideo(author, video),
    }));
  },
};

export default suite;
