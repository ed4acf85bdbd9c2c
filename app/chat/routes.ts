import type { RouteDefinitions } from '@/app/navigation/route-definition';
import type { SharedSubject } from '@/lib/api/generated';

import { NewMessageScreen } from './new-message-screen';
import { ShareListingScreen } from './share-listing-screen';
import { ShareScreen } from './share-screen';
import { ThreadScreen } from './thread-screen';
import { ThreadsScreen } from './threads-screen';

export type ChatParamList = {
  Threads: undefined;
  Thread: { userId: string };
  NewMessage: undefined;
  Share: SharedSubject;
  ShareListing: { userId: string };
};

export const chatRoutes: RouteDefinitions<ChatParamList> = {
  Threads: { component: ThreadsScreen, path: 'messages', presentation: 'browse' },
  Thread: { component: ThreadScreen, path: 'messages/:userId', presentation: 'cover' },
  NewMessage: { component: NewMessageScreen, path: 'new-message', presentation: 'cover' },
  Share: { component: ShareScreen, presentation: 'modal' },
  ShareListing: { component: ShareListingScreen, presentation: 'modal' },
};
