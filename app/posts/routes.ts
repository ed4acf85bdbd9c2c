import type { RouteDefinitions } from '@/app/navigation/route-definition';

export type PostsParamList = {
  PostDetail: { postId: string };
  PostComposer: { groupId?: string } | undefined;
  TagPosts: { tag: string };
  PostLikers: { postId: string };
  CaptionEditor: { postId: string };
};

export const postsRoutes: RouteDefinitions<PostsParamList> = {};
