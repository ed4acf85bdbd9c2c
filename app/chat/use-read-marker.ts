import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import type { Message, Thread } from '@/lib/api/generated';
import { markThreadRead, useSocketStore } from '@/lib/chat/socket-store';

/** Marks received messages as read while the thread is on screen and the app is in the foreground. */
export function useReadMarker({ user, readSequence }: Thread, messages: Message[]): void {
  const isScreenFocused = useIsFocused();
  const isAppFocused = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isConnected = useSocketStore(({ socket }) => socket !== null);
  const sequence = messages.find(({ senderId }) => senderId === user.id)?.sequence ?? 0;
  const shouldMark = isScreenFocused && isAppFocused && isConnected && sequence > readSequence;

  useEffect(() => {
    // A failure leaves the messages unread until the next message or reconnection.
    if (shouldMark) void Promise.allSettled([markThreadRead(user.id, sequence)]);
  }, [shouldMark, user.id, sequence]);
}
