import { create } from 'zustand';

import { ApiError } from '@/lib/api/api-error';
import type { ErrorResponse, Message, SendMessageRequest } from '@/lib/api/generated';

import type { ChatSocket } from './socket';

/** `socket` is null while it is not connected. */
export const useSocketStore = create<{ socket: ChatSocket | null }>(() => ({ socket: null }));

/** Runs `request` on the connected socket, and rejects with `ApiError` as an HTTP call does. */
async function requestAcknowledgement<Result>(
  request: (socket: ChatSocket) => Promise<Result>,
): Promise<Result> {
  const { socket } = useSocketStore.getState();
  if (!socket) throw new ApiError('offline', 'The socket is not connected');
  return request(socket).catch((error: Error) => Promise.reject(new ApiError('timeout', error.message)));
}

function convertRefusal({ code, message, fields }: ErrorResponse): ApiError {
  return new ApiError(code, message, { fields });
}

export async function sendMessage(request: SendMessageRequest): Promise<Message> {
  const acknowledgement = await requestAcknowledgement((socket) => socket.sendMessage(request));
  if (acknowledgement.status === 'failed') throw convertRefusal(acknowledgement.error);
  return acknowledgement.message;
}

export async function markThreadRead(userId: string, sequence: number): Promise<void> {
  const acknowledgement = await requestAcknowledgement((socket) => socket.markRead({ userId, sequence }));
  if (acknowledgement.status === 'failed') throw convertRefusal(acknowledgement.error);
}
