import type { ComponentType } from 'react';

import { ChatHost } from '@/app/chat/chat-host';

/**
 * Components that run in the background of every screen, such as a socket connection. They mount once a user
 * with a profile is signed in, inside the navigation container, and unmount on sign-out.
 */
const HOSTS: Record<string, ComponentType> = { ChatHost };

export function SignedInHosts() {
  return Object.entries(HOSTS).map(([name, Host]) => <Host key={name} />);
}
