import { io, type Socket } from 'socket.io-client';

import type {
  MarkReadAcknowledgement,
  MarkReadRequest,
  Message,
  MessageReadEvent,
  SendMessageAcknowledgement,
  SendMessageRequest,
  SocketHandshake,
  ThreadUnreadEvent,
} from '@/lib/api/generated';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;

type ServerEvents = {
  'message:new': (message: Message) => void;
  'message:read': (event: MessageReadEvent) => void;
  'thread:unread': (event: ThreadUnreadEvent) => void;
  'notification:changed': () => void;
};

type ClientEvents = {
  'message:send': (request: SendMessageRequest, reply: (result: SendMessageAcknowledgement) => void) => void;
  'message:read': (request: MarkReadRequest, reply: (result: MarkReadAcknowledgement) => void) => void;
};

export type ChatSocketOptions = {
  url: string;
  /** Called for every handshake. */
  getToken: () => string;
  eventListeners: ServerEvents;
  onConnect: () => void;
  onDisconnect: () => void;
  /** The server closed the socket, or refused its handshake with `errorCode`. It stays closed until `connect`. */
  onRejected: (errorCode?: string) => void;
};

/** A request rejects when its acknowledgement times out or the connection drops. */
export type ChatSocket = {
  connect: () => void;
  disconnect: () => void;
  sendMessage: (request: SendMessageRequest) => Promise<SendMessageAcknowledgement>;
  markRead: (request: MarkReadRequest) => Promise<MarkReadAcknowledgement>;
};

/** Creates a closed socket. Once connected, it recovers from network failures by itself. */
export function createSocketIoSocket(options: ChatSocketOptions): ChatSocket {
  const { eventListeners } = options;
  const socket: Socket<ServerEvents, ClientEvents> = io(options.url, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    auth: (sendHandshake) => sendHandshake({ token: options.getToken() } satisfies SocketHandshake),
  });

  socket.on('message:new', eventListeners['message:new']);
  socket.on('message:read', eventListeners['message:read']);
  socket.on('thread:unread', eventListeners['thread:unread']);
  socket.on('notification:changed', eventListeners['notification:changed']);
  socket.on('connect', options.onConnect);
  socket.on('connect_error', (error) => {
    if (!socket.active) options.onRejected(error.message);
  });
  socket.on('disconnect', (reason) => {
    options.onDisconnect();
    if (reason === 'io server disconnect') options.onRejected();
  });

  return {
    connect: () => void socket.connect(),
    disconnect: () => void socket.disconnect(),
    sendMessage: (request) => socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck('message:send', request),
    markRead: (request) => socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck('message:read', request),
  };
}
