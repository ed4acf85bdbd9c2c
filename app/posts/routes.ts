import type { RouteDefinitions } from '@/app/navigation/route-definition';

import { CaptionEditorScreen } from './caption-editor-screen';
import { PostComposerScreen } from './post-composer-screen';
import { PostDetailScreen } from './post-detail-screen';
import { PostLikersScreen } from './post-likers-screen';
import { TagPostsScreen } from './tag-posts-screen';

export type PostsParamList = {
  PostDetail: { postId: string };
  PostComposer: { groupId?: string } | undefined;
  TagPosts: { tag: string };
  PostLikers: { postId: string };
  CaptionEditor: { postId: string };
};

export const postsRoutes: RouteDefinitions<PostsParamList> = {
  PostDetail: { component: PostDetailScreen, path: 'posts/:postId', presentation: 'cover' },
  PostComposer: { component: PostComposerScreen, path: 'create/post', presentation: 'modal' },
  TagPosts: { component: TagPostsScreen, path: 'tags/:tag', presentation: 'browse' },
  PostLikers: { component: PostLikersScreen, path: 'posts/:postId/likes', presentation: 'browse' },
  CaptionEditor: { component: CaptionEditorScreen, path: 'posts/:postId/edit', presentation: 'modal' },
};
