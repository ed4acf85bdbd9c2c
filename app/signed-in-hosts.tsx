import type { ComponentType } from 'react';

import { ChatHost } from '@/app/chat/chat-host';
import { UploadHost } from '@/app/reels/uploads/upload-host';
import { StoryExpiryHost } from '@/app/stories/story-expiry-host';

/**
 * Components that run in the background of every screen, such as a socket connection. They mount once a user
 * with a profile is signed in, inside the navigation container, and unmount on sign-out.
 */
const HOSTS: Record<string, ComponentType> = { ChatHost, StoryExpiryHost, UploadHost };

export function SignedInHosts() {
  return Object.entries(HOSTS).map(([name, Host]) => <Host key={name} />);
}
