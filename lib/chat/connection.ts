import { focusManager, onlineManager } from '@tanstack/react-query';

import type { Message } from '@/lib/api/generated';
import { refreshAccessToken } from '@/lib/auth/refresh';
import { getSession } from '@/lib/auth/session-store';
import { invalidateOperations } from '@/lib/query/cache-updates';
import { refetchMoneyQueries } from '@/lib/query/money-queries';
import { getServices } from '@/lib/services';

import { addMessageToCache, applyReadReceipt, fetchMissingMessages } from './message-cache';
import { flushMessageQueue, removeQueuedMessage } from './message-queue';
import type { ChatSocketOptions } from './socket';
import { useSocketStore } from './socket-store';

const FIRST_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 30_000;

export function refetchThreadList(): Promise<void> {
  return invalidateOperations('listThreads', 'getUnreadThreadCount');
}

export function refetchNotifications(): Promise<void> {
  return invalidateOperations('listNotifications', 'getUnreadNotificationCount');
}

/** Refetches the queries that show a decision that the user waits for. */
function refetchPendingDecisions(): Promise<void> {
  return invalidateOperations(
    'getVerification',
    'getApplication',
    'listOwnApplications',
    'listOwnListings',
    'listOwnLocations',
  );
}

function refetchMissedChanges(): void {
  void refetchThreadList();
  void refetchNotifications();
  void refetchMoneyQueries();
  void refetchPendingDecisions();
  void invalidateOperations('listMessages', 'getThread');
}

async function receiveMessage(currentUserId: string, message: Message): Promise<void> {
  // For a received message, thread:unread follows and refetches the list.
  if (message.senderId !== currentUserId) return addMessageToCache(message.senderId, message);
  void refetchThreadList();
  await addMessageToCache(message.recipientId, message);
  removeQueuedMessage(message.id);
}

function createEventListeners(currentUserId: string): ChatSocketOptions['eventListeners'] {
  return {
    'message:new': (message) => void receiveMessage(currentUserId, message),
    'message:read': applyReadReceipt,
    'thread:unread': ({ userId, lastSequence }) => {
      void fetchMissingMessages(userId, lastSequence);
      void refetchThreadList();
    },
    'notification:changed': () => {
      void refetchNotifications();
      // Every change that another user or a timer makes to an order or a transfer sends a notification.
      void refetchMoneyQueries();
      void refetchPendingDecisions();
    },
  };
}

/** The random factor spreads out the clients that the server disconnects together. */
function calculateReconnectDelayMs(rejectionCount: number): number {
  const maxDelayMs = Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** rejectionCount, MAX_RECONNECT_DELAY_MS);
  return maxDelayMs * (0.5 + Math.random() / 2);
}

/** Keeps the signed-in user's socket connected while the device is online. Returns the function that stops it. */
export function startChatConnection(url: string, currentUserId: string): () => void {
  let handshakeToken = '';
  let rejectionCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  const socket = getServices().createChatSocket({
    url,
    getToken: () => (handshakeToken = getSession()?.accessToken ?? ''),
    eventListeners: createEventListeners(currentUserId),
    onConnect() {
      rejectionCount = 0;
      useSocketStore.setState({ socket });
      refetchMissedChanges();
      flushMessageQueue();
    },
    onDisconnect: () => useSocketStore.setState({ socket: null }),
    onRejected: (errorCode) => void recoverFromRejection(errorCode),
  });

  function updateConnection(): void {
    clearTimeout(reconnectTimer);
    if (onlineManager.isOnline() && !isStopped) socket.connect();
    else socket.disconnect();
  }

  async function recoverFromRejection(errorCode: string | undefined): Promise<void> {
    if (errorCode === 'account_restricted') void invalidateOperations('getAccount');
    // A rejected refresh signs out. After any other failure, the next refused handshake tries again.
    if (errorCode === 'unauthenticated') await Promise.allSettled([refreshAccessToken(handshakeToken)]);
    if (isStopped) return;
    reconnectTimer = setTimeout(updateConnection, calculateReconnectDelayMs(rejectionCount));
    rejectionCount += 1;
  }

  const unsubscribeFromNetwork = onlineManager.subscribe(updateConnection);
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => isFocused && refetchMissedChanges());
  updateConnection();

  return () => {
    isStopped = true;
    unsubscribeFromNetwork();
    unsubscribeFromFocus();
    updateConnection();
  };
}
