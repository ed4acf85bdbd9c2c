import { listListings, listUserPosts } from '@/lib/api/generated/sdk.gen';
import type { SendMessageRequest } from '@/lib/api/generated/types.gen';

import { markChatRead, sendChatMessage } from '../../scripts/support/chat-socket';
import { convertToSeconds } from '../../scripts/support/dev-routes';
import { CONVERSATIONS, type SeedConversation, type SeedMessage } from '../content/conversations';
import type { SeedContext } from '../context';
import type { Handle } from '../people';

const MESSAGE_INTERVAL_SECONDS = 90;

type MessageContent = Omit<SendMessageRequest, 'id' | 'recipientId'>;

/** Returns undefined when the step that creates the shared subject has not run. */
async function buildContent(
  context: SeedContext,
  sender: Handle,
  message: SeedMessage,
): Promise<MessageContent | undefined> {
  const { client } = context.getUser(sender);
  if (typeof message === 'string') return { text: message };
  if ('photo' in message) return { imageKey: await context.uploadMedia(sender, message.photo) };
  if ('listing' in message) {
    const [listing] = (await listListings({ client, query: { query: message.listing } })).data.items;
    return listing && { sharedSubject: { subjectType: 'listing', subjectId: listing.id } };
  }
  const path = { userId: await context.getUserId(message.postBy) };
  const [post] = (await listUserPosts({ client, path })).data.items;
  return post && { sharedSubject: { subjectType: 'post', subjectId: post.id } };
}

async function seedConversation(
  context: SeedContext,
  { members, age, messages, isUnread }: SeedConversation,
): Promise<void> {
  for (const [index, [senderIndex, message]] of messages.entries()) {
    const laterMessages = messages.slice(index + 1);
    await context.setTimeAgo({
      seconds: convertToSeconds(age) + laterMessages.length * MESSAGE_INTERVAL_SECONDS,
    });
    const [sender, recipient] = senderIndex === 0 ? members : [members[1], members[0]];
    const content = await buildContent(context, sender, message);
    if (!content) continue;
    const recipientId = await context.getUserId(recipient);
    const sentMessage = await sendChatMessage(context.getUser(sender), { ...content, recipientId });
    const hasReply = laterMessages.some(([laterSenderIndex]) => laterSenderIndex !== senderIndex);
    if (hasReply || !isUnread) await markChatRead(context.getUser(recipient), sentMessage);
  }
}

/** Creates threads and messages. */
export async function seedChat(context: SeedContext): Promise<void> {
  for (const conversation of CONVERSATIONS) await seedConversation(context, conversation);
}
