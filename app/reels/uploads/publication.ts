import { CommonActions, StackActions } from '@react-navigation/native';

import { navigationRef } from '@/app/navigation/navigation-ref';
import { refreshStories } from '@/app/stories/story-queries';
import { showToast } from '@/components/ui/toast';
import type { Post } from '@/lib/api/generated';
import { addCachedPost } from '@/lib/posts/post-cache';
import { invalidateOperations } from '@/lib/query/cache-updates';
import { queryClient } from '@/lib/query/query-client';

import { KIND_RULES } from '../draft';
import type { Upload } from './upload-store';

function cachePublishedPost(post: Post): void {
  if (post.kind === 'story') {
    // The viewer would open on a cached list that lacks the new story.
    queryClient.removeQueries({ queryKey: [{ _id: 'listUserStories' }], type: 'inactive' });
    void refreshStories();
    return;
  }
  addCachedPost(post);
  if (post.isDemoReel) void invalidateOperations('getProfile', 'getProfileByHandle');
}

function getDetailRoute(post: Post): [name: string, params: object] {
  return post.kind === 'story'
    ? ['StoryViewer', { userId: post.author.id, storyId: post.id }]
    : ['PostDetail', { postId: post.id }];
}

function isUploadOnScreen(uploadId: string): boolean {
  const route = navigationRef.getCurrentRoute();
  return route?.name === 'Upload' && (route.params as { uploadId: string }).uploadId === uploadId;
}

/** Takes a user who waited to the published item, and tells one who browsed on without moving them. */
export function announcePublication({ id, destination }: Upload, post: Post): void {
  cachePublishedPost(post);
  const [name, params] = getDetailRoute(post);
  const message = `Your ${destination.isDemoReelRequest ? 'demo reel' : KIND_RULES[post.kind].noun} is published`;

  if (!isUploadOnScreen(id)) {
    const openDetail = (): void => navigationRef.dispatch(StackActions.push(name, params));
    showToast(message, { action: { label: 'View', onPress: openDetail } });
  } else if (destination.isDemoReelRequest && navigationRef.canGoBack()) {
    navigationRef.dispatch(CommonActions.goBack());
    showToast(message);
  } else {
    navigationRef.dispatch(StackActions.replace(name, params));
  }
}
