import { approveGroupJoinRequest, createGroup, createPost, joinGroup } from '@/lib/api/generated/sdk.gen';

import { mapConcurrently, type SeedContext } from '../context';
import { GROUPS, type SeedGroup } from '../groups';

async function createGroupWithMembers(
  context: SeedContext,
  group: SeedGroup,
  coverKey: string,
): Promise<string> {
  const { name, description, visibility } = group;
  const { client } = context.getUser(group.owner);
  const { data } = await createGroup({ client, body: { name, description, visibility, coverKey } });
  for (const handle of group.members) {
    await joinGroup({ client: context.getUser(handle).client, path: { groupId: data.id } });
    if (visibility === 'private') {
      await approveGroupJoinRequest({
        client,
        path: { groupId: data.id, userId: await context.getUserId(handle) },
      });
    }
  }
  return data.id;
}

/** Creates groups with their members and posts. */
export async function seedGroups(context: SeedContext): Promise<void> {
  const uploadedGroups = await mapConcurrently(GROUPS, async (group) => ({
    group,
    coverKey: await context.uploadMedia(group.owner, group.cover),
    posts: await mapConcurrently(group.posts, async (post) => ({
      ...post,
      mediaKeys: post.photo ? [await context.uploadMedia(post.author, post.photo)] : [],
    })),
  }));

  for (const { group, coverKey, posts } of uploadedGroups) {
    await context.setTimeAgo({ days: 45 });
    const groupId = await createGroupWithMembers(context, group, coverKey);
    for (const { author, hoursAgo, caption, mediaKeys } of posts) {
      await context.setTimeAgo({ hours: hoursAgo });
      await createPost({
        client: context.getUser(author).client,
        body: { kind: 'post', groupId, caption, mediaKeys },
      });
    }
    await context.setTimeAgo({ hours: 9 });
    for (const handle of group.requesters ?? []) {
      await joinGroup({ client: context.getUser(handle).client, path: { groupId } });
    }
  }
}
