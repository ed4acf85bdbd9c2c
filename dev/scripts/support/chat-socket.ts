import { randomUUID } from 'node:crypto';

import { io } from 'socket.io-client';

import { getAccount, getConfig } from '@/lib/api/generated/sdk.gen';
import type { Message, SendMessageRequest } from '@/lib/api/generated/types.gen';

import type { ApiUser } from './api-user';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 30_000;

/** Emits one event as `user` over a socket of its own, and returns the acknowledgement. */
async function emitEvent<Result>(user: ApiUser, eventName: string, payload: object): Promise<Result> {
  // Any authenticated request renews a token that expired when the server's clock moved.
  await getAccount({ client: user.client });
  const { data: config } = await getConfig({ client: user.client });
  const auth = { token: (await user.getTokens()).accessToken };
  const socket = io(config.socketUrl, { transports: ['websocket'], forceNew: true, auth });
  try {
    const acknowledgement = await socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck(eventName, payload);
    if (acknowledgement.status === 'failed')
      throw new Error(`${eventName} failed: ${acknowledgement.error.message}`);
    return acknowledgement;
  } finally {
    socket.disconnect();
  }
}

export async function sendChatMessage(
  sender: ApiUser,
  request: Omit<SendMessageRequest, 'id'>,
): Promise<Message> {
  const { message } = await emitEvent<{ message: Message }>(sender, 'message:send', {
    ...request,
    id: randomUUID(),
  });
  return message;
}

export async function markChatRead(reader: ApiUser, { senderId, sequence }: Message): Promise<void> {
  await emitEvent(reader, 'message:read', { userId: senderId, sequence });
}
