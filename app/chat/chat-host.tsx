import { useEffect } from 'react';

import { useConfig } from '@/hooks/use-config';
import { useCurrentAccount } from '@/hooks/use-current-user';
import { startChatConnection } from '@/lib/chat/connection';

/** Holds the socket open. The server refuses the socket of a user who is not active. */
export function ChatHost() {
  const { socketUrl } = useConfig();
  const { id, status } = useCurrentAccount();

  useEffect(
    () => (status === 'active' ? startChatConnection(socketUrl, id) : undefined),
    [socketUrl, id, status],
  );

  return null;
}
