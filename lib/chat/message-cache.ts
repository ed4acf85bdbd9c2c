/** A thread's cached messages never have a gap: a message that does not follow the newest one causes a refetch. */
import type { InfiniteData } from '@tanstack/react-query';

import type { Message, MessageReadEvent, Thread } from '@/lib/api/generated';
import {
  getThreadQueryKey,
  listMessagesInfiniteQueryKey,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import type { Page } from '@/lib/query/pagination';
import { queryClient } from '@/lib/query/query-client';

type MessagePages = InfiniteData<Page<Message>>;

function getMessagesQueryKey(userId: string): readonly unknown[] {
  return listMessagesInfiniteQueryKey({ path: { userId } });
}

function getNewestSequence(data: MessagePages | undefined): number {
  return data?.pages[0]?.items[0]?.sequence ?? 0;
}

/** Fetches the thread with `userId` again unless the cache holds it up to `sequence`. */
export async function fetchMissingMessages(userId: string, sequence: number): Promise<void> {
  const queryKey = getMessagesQueryKey(userId);
  if (getNewestSequence(queryClient.getQueryData(queryKey)) >= sequence) return;
  // A request that is already in flight may have been answered before the message was stored.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

export async function addMessageToCache(userId: string, message: Message): Promise<void> {
  const queryKey = getMessagesQueryKey(userId);
  const state = queryClient.getQueryState<MessagePages>(queryKey);
  // The response to a running fetch would overwrite the addition.
  const canAppend = state?.fetchStatus === 'idle' && getNewestSequence(state.data) === message.sequence - 1;
  if (!canAppend || !state.data) return fetchMissingMessages(userId, message.sequence);

  const pages = state.data.pages.map((page, index) =>
    index === 0 ? { ...page, items: [message, ...page.items] } : page,
  );
  queryClient.setQueryData<MessagePages>(queryKey, { ...state.data, pages });
}

export function applyReadReceipt({ userId, sequence, readAt }: MessageReadEvent): void {
  queryClient.setQueryData<Thread>(getThreadQueryKey({ path: { userId } }), (thread) =>
    thread && thread.otherReadSequence < sequence
      ? { ...thread, otherReadSequence: sequence, otherReadAt: readAt }
      : thread,
  );
}
