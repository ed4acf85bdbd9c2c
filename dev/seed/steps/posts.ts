import { createComment, createPost, likePost, voteInPoll } from '@/lib/api/generated/sdk.gen';

import { mapConcurrently, type SeedContext } from '../context';
import { ESTABLISHED_HANDLES, type Handle } from '../people';
import { POSTS, type SeedPost } from '../posts';

const MIN_AUDIENCE_SIZE = 6;

/** Returns a different, repeatable part of the community for each `postIndex`. */
function selectAudience(post: SeedPost, postIndex: number): Handle[] {
  const others = ESTABLISHED_HANDLES.filter((handle) => handle !== post.author);
  const startIndex = (postIndex * 5 + 1) % others.length;
  const size = post.comments ? others.length - 2 - (postIndex % 6) : MIN_AUDIENCE_SIZE + (postIndex % 7);
  return [...others.slice(startIndex), ...others.slice(0, startIndex)].slice(0, size);
}

async function addReactions(
  context: SeedContext,
  post: SeedPost,
  postId: string,
  audience: Handle[],
): Promise<void> {
  const path = { postId };
  await mapConcurrently(audience, async (handle, index) => {
    const { client } = context.getUser(handle);
    await likePost({ client, path });
    // The first test login keeps its vote, to try the poll with.
    if (!post.poll || handle === 'meher') return;
    const optionIndex = index % 3 === 0 ? 0 : Math.floor(index / 2) % post.poll.options.length;
    await voteInPoll({ client, path, body: { optionIndex } });
  });
  for (const [index, [handle, text]] of (post.comments ?? []).entries()) {
    await context.setTimeAgo({ seconds: Math.round((post.hoursAgo * 3600) / (1.2 + index * 0.6)) });
    await createComment({ client: context.getUser(handle).client, path, body: { text } });
  }
}

/** Creates text, photo and poll posts with their likes and comments. */
export async function seedPosts(context: SeedContext): Promise<void> {
  const mediaKeysByPost = await mapConcurrently(POSTS, ({ author, photos = [] }) =>
    Promise.all(photos.map((name) => context.uploadMedia(author, name))),
  );
  for (const [postIndex, post] of POSTS.entries()) {
    const { author, caption, poll, isPortfolio } = post;
    await context.setTimeAgo({ seconds: Math.round(post.hoursAgo * 3600) });
    const { data } = await createPost({
      client: context.getUser(author).client,
      body: { kind: 'post', caption, poll, isPortfolio, mediaKeys: mediaKeysByPost[postIndex] },
    });
    await addReactions(context, post, data.id, selectAudience(post, postIndex));
  }
}
