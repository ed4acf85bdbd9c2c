import { createComment, createPost, likePost, markStoryViewed } from '@/lib/api/generated/sdk.gen';

import { waitForPublication } from '../../scripts/support/publication';
import { REEL_BATCHES, type SeedVideo, type SeedVideoBatch, STORY_BATCHES } from '../content/videos';
import { mapConcurrently, type SeedContext } from '../context';
import { ESTABLISHED_HANDLES, type Handle } from '../people';

/** None of them is a test login, whose strips start unseen. */
const STORY_VIEWERS: Handle[] = ['ananya.rao', 'jade.moves', 'mateo.luz', 'imogen.hart', 'sofia.makeup'];

async function addReelReactions(context: SeedContext, reel: SeedVideo, postId: string): Promise<void> {
  const path = { postId };
  const likers = ESTABLISHED_HANDLES.filter((_, index) => (index + reel.caption.length) % 5 < 3);
  await mapConcurrently(likers, (handle) => likePost({ client: context.getUser(handle).client, path }));
  for (const [author, text] of reel.comments ?? []) {
    await createComment({ client: context.getUser(author).client, path, body: { text } });
  }
}

async function addStoryViews(context: SeedContext, storyId: string): Promise<void> {
  await mapConcurrently(STORY_VIEWERS, (handle) =>
    markStoryViewed({ client: context.getUser(handle).client, path: { storyId } }),
  );
}

async function publishBatch(
  context: SeedContext,
  kind: 'reel' | 'story',
  batch: SeedVideoBatch,
): Promise<void> {
  await context.setTimeAgo(batch.age);
  await mapConcurrently(batch.videos, async (video) => {
    const { author, caption, files, options } = video;
    const user = context.getUser(author);
    const mediaKeys = await Promise.all(files.map((name) => context.uploadMedia(author, name)));
    const { data } = await createPost({
      client: user.client,
      body: { kind, caption, mediaKeys, ...options },
    });
    await waitForPublication(user, data.id);
    await (kind === 'reel' ? addReelReactions(context, video, data.id) : addStoryViews(context, data.id));
  });
}

/** Creates reels, stories and demo reels. */
export async function seedVideos(context: SeedContext): Promise<void> {
  for (const batch of STORY_BATCHES) await publishBatch(context, 'story', batch);
  for (const batch of REEL_BATCHES) await publishBatch(context, 'reel', batch);
}
