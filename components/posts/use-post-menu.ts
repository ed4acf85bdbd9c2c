import { showErrorToast } from '@/components/error-toast';
import { type SheetAction, showActionSheet } from '@/components/ui/dialogs';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrentUser } from '@/hooks/use-current-user';
import { useSafetyActions } from '@/hooks/use-safety-actions';
import type { Post } from '@/lib/api/generated';
import { getPostVideo, isPublicPost } from '@/lib/posts/post-rules';

import { confirmPostDeletion, toggleDemoReel, togglePortfolio } from './post-changes';

/** Returns the function that opens a post's "..." menu. `onDeleted` also runs when a block hides the post. */
export function usePostMenu(post: Post, onDeleted?: () => void): () => void {
  const navigation = useAppNavigation();
  const isOwnPost = useCurrentUser().id === post.author.id;
  const safetyActions = useSafetyActions({
    subjectType: 'post',
    subjectId: post.id,
    author: post.author,
    onBlocked: onDeleted,
  });
  const canShowcase = isOwnPost && isPublicPost(post);

  const actions: (SheetAction | false)[] = [
    isOwnPost && {
      label: 'Edit caption',
      icon: 'create-outline',
      onPress: () => navigation.navigate('CaptionEditor', { postId: post.id }),
    },
    canShowcase &&
      post.media.length > 0 && {
        label: post.isPortfolio ? 'Remove from portfolio' : 'Add to portfolio',
        icon: 'albums-outline',
        onPress: () => void togglePortfolio(post).catch(showErrorToast),
      },
    canShowcase &&
      getPostVideo(post) !== undefined && {
        label: post.isDemoReel ? 'Remove as demo reel' : 'Use as demo reel',
        icon: 'film-outline',
        onPress: () => void toggleDemoReel(post).catch(showErrorToast),
      },
    canShowcase && {
      label: 'Promote',
      icon: 'trending-up',
      onPress: () => navigation.navigate('Promote', { postId: post.id }),
    },
    ...safetyActions,
    post.canDelete && {
      label: isOwnPost ? 'Delete' : 'Remove from group',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => void confirmPostDeletion(post, onDeleted).catch(showErrorToast),
    },
  ];

  return () =>
    showActionSheet({
      title: isOwnPost ? 'Your post' : `Post by ${post.author.displayName}`,
      actions: actions.filter((action) => action !== false),
    });
}
