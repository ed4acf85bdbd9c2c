/** Every outgoing message waits here, across restarts, until the server acknowledges or refuses it. */
import { randomUUID } from 'expo-crypto';

import { hasErrorCode } from '@/lib/api/api-error';
import { getErrorMessage } from '@/lib/api/error-messages';
import type { SharedSubject } from '@/lib/api/generated';
import { isUploaded, type PhotoItem } from '@/lib/media/photo-items';
import { uploadMedia } from '@/lib/media/upload';
import { getServices } from '@/lib/services';
import { createAccountStore } from '@/lib/storage/account-store';

import { addMessageToCache } from './message-cache';
import { sendMessage, useSocketStore } from './socket-store';

const RETRY_DELAY_MS = 2000;

export type MessageContent = { text?: string; photo?: PhotoItem; sharedSubject?: SharedSubject };

export type QueuedMessage = MessageContent & {
  id: string;
  recipientId: string;
  createdAt: string;
  /** Why the message was refused, in the user's words. It then waits for the user to retry it. */
  failureReason?: string;
};

export const useMessageQueue = createAccountStore<{ messages: QueuedMessage[] }>('message-queue', {
  messages: [],
});

/** The server may store concurrent messages in any order, so each thread sends one at a time. */
const flushingRecipientIds = new Set<string>();

function findMessage(isMatch: (message: QueuedMessage) => boolean): QueuedMessage | undefined {
  return useMessageQueue.getState().messages.find(isMatch);
}

function isQueued(messageId: string): boolean {
  return findMessage(({ id }) => id === messageId) !== undefined;
}

function updateMessage(messageId: string, changes: Partial<QueuedMessage>): void {
  useMessageQueue.setState(({ messages }) => ({
    messages: messages.map((message) => (message.id === messageId ? { ...message, ...changes } : message)),
  }));
}

export function removeQueuedMessage(messageId: string): void {
  const message = findMessage(({ id }) => id === messageId);
  if (!message) return;
  useMessageQueue.setState(({ messages }) => ({ messages: messages.filter(({ id }) => id !== messageId) }));
  if (message.photo?.file) void getServices().fileStore.releaseFile(message.photo.file);
}

async function uploadPhoto({ id, photo }: QueuedMessage): Promise<string | undefined> {
  if (!photo?.file || isUploaded(photo)) return photo?.media?.key;
  const media = await uploadMedia(photo.file);
  updateMessage(id, { photo: { ...photo, media, uploadedAtMs: Date.now() } });
  return media.key;
}

async function deliverMessage(queuedMessage: QueuedMessage): Promise<void> {
  const { id, recipientId, text, sharedSubject } = queuedMessage;
  const imageKey = await uploadPhoto(queuedMessage);
  // Sign-out empties the queue, and the socket and the cache may by now belong to another account.
  if (!isQueued(id)) return;
  const message = await sendMessage({ id, recipientId, text, imageKey, sharedSubject });
  if (!isQueued(id)) return;
  await addMessageToCache(recipientId, message);
  removeQueuedMessage(id);
}

async function flushThread(recipientId: string): Promise<void> {
  const message = findMessage((queued) => queued.recipientId === recipientId && !queued.failureReason);
  if (!message || !useSocketStore.getState().socket || flushingRecipientIds.has(recipientId)) return;

  flushingRecipientIds.add(recipientId);
  try {
    await deliverMessage(message);
  } catch (error) {
    if (hasErrorCode(error, 'offline', 'timeout', 'unauthenticated', 'service_unavailable')) {
      setTimeout(flushMessageQueue, RETRY_DELAY_MS);
      return;
    }
    updateMessage(message.id, { failureReason: getErrorMessage(error) });
  } finally {
    flushingRecipientIds.delete(recipientId);
  }
  void flushThread(recipientId);
}

export function flushMessageQueue(): void {
  for (const { recipientId } of useMessageQueue.getState().messages) void flushThread(recipientId);
}

export function enqueueMessage(recipientId: string, content: MessageContent): void {
  const message = { ...content, id: randomUUID(), recipientId, createdAt: new Date().toISOString() };
  useMessageQueue.setState(({ messages }) => ({ messages: [...messages, message] }));
  flushMessageQueue();
}

export function retryQueuedMessage(messageId: string): void {
  updateMessage(messageId, { failureReason: undefined });
  flushMessageQueue();
}
