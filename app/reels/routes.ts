import type { RouteDefinitions } from '@/app/navigation/route-definition';

import { ReelComposerScreen } from './composer/composer-screen';
import { UploadScreen } from './uploads/upload-screen';
import { ReelViewerScreen } from './viewer/reel-viewer-screen';

export type ReelsParamList = {
  /** `uploadId` edits an upload that has stopped. With `isDemoReel`, publishing returns to the previous screen. */
  ReelComposer:
    | { kind?: 'post' | 'reel'; groupId?: string; isDemoReel?: boolean; uploadId?: string; caption?: string }
    | undefined;
  ReelViewer: { postId?: string } | undefined;
  Upload: { uploadId: string };
};

export const reelsRoutes: RouteDefinitions<ReelsParamList> = {
  ReelComposer: {
    component: ReelComposerScreen,
    path: 'create/reel',
    parse: { isDemoReel: (value) => value === 'true' },
    presentation: 'modal',
  },
  ReelViewer: { component: ReelViewerScreen, path: 'reels/:postId?', presentation: 'cover' },
  Upload: { component: UploadScreen, path: 'uploads/:uploadId', presentation: 'modal' },
};
