import type { RouteDefinitions } from '@/app/navigation/route-definition';
import { StoryComposerScreen } from '@/app/reels/composer/composer-screen';

import { StoryViewerScreen } from './story-viewer-screen';

export type StoriesParamList = {
  StoryComposer: { uploadId?: string } | undefined;
  /** Opens at `storyId`, or else at the user's first unseen story. */
  StoryViewer: { userId: string; storyId?: string };
};

export const storiesRoutes: RouteDefinitions<StoriesParamList> = {
  StoryComposer: { component: StoryComposerScreen, path: 'create/story', presentation: 'modal' },
  StoryViewer: { component: StoryViewerScreen, path: 'stories/:userId', presentation: 'modal' },
};
