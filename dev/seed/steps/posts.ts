import { createComment, createPost, likePost, voteInPoll } from '@/lib/api/generated/sdk.gen';

import { convertToSeconds } from '../../scripts/support/dev-routes';
import { POSTS, type SeedPost } from '../content/posts';
import { mapConcurrently, type SeedContext } from '../context';
import { ESTABLISHED_HANDLES, type Handle } from '../people';

const POLL_DURATION_HOURS = 48;
const COMMENT_INTERVAL_SECONDS = 23 * 60;

/** Selects a repeatable group of people, different in size and members for each post. */
function selectAudience(post: SeedPost): Handle[] {
  const { length } = post.caption;
  return ESTABLISHED_HANDLES.filter(
    (handle, index) => handle !== post.author && (index * 7 + length) % 11 < 3 + (length % 6),
  );
}

async function addReactions(context: SeedContext, post: SeedPost, postId: string): Promise<void> {
  const path = { postId };
  await mapConcurrently(selectAudience(post), async (handle) => {
    const { client } = context.getUser(handle);
    await likePost({ client, path });
    if (!post.pollOptions) return;
    await voteInPoll({ client, path, body: { optionIndex: handle.length % post.pollOptions.length } });
  });
  for (const [index, [author, text]] of (post.comments ?? []).entries()) {
    await context.setTimeAgo({
      seconds: convertToSeconds(post.age) - (index + 1) * COMMENT_INTERVAL_SECONDS,
    });
    await createComment({ client: context.getUser(author).client, path, body: { text } });
  }
}

async function publishPost(context: SeedContext, post: SeedPost, mediaKeys: string[]): Promise<void> {
  const { author, age, caption, tags, pollOptions } = post;
  const poll = pollOptions && { options: pollOptions, durationHours: POLL_DURATION_HOURS };
  await context.setTimeAgo(age);
  const { data } = await createPost({
    client: context.getUser(author).client,
    body: { kind: 'post', caption, tags, mediaKeys, poll, isPortfolio: mediaKeys.length > 0 },
  });
  await addReactions(context, post, data.id);
}

/** Creates text, photo and poll posts with their likes, votes and comments. */
export async function seedPosts(context: SeedContext): Promise<void> {
  const uploads = await mapConcurrently(POSTS, async (post) => ({
    post,
    mediaKeys: await Promise.all((post.photos ?? []).map((name) => context.uploadMedia(post.author, name))),
  }));
  // Newest first: access tokens stay valid while the clock moves backwards, which saves a sign-in per request.
  for (const { post, mediaKeys } of uploads) await publishPost(context, post, mediaKeys);
}
