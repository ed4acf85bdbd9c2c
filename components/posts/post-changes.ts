import { confirmAction } from '@/components/ui/dialogs';
import { showToast } from '@/components/ui/toast';
import { clearDemoReel, deletePost, type Post, setDemoReel, updatePost } from '@/lib/api/generated';
import { updateCachedPost } from '@/lib/posts/post-cache';
import { invalidateOperations, removeCachedEntity, updateCachedEntity } from '@/lib/query/cache-updates';

function invalidateProfile(): void {
  void invalidateOperations('listUserPosts', 'getProfile', 'getProfileByHandle');
}

export async function togglePortfolio(post: Post): Promise<void> {
  const { data } = await updatePost({ path: { postId: post.id }, body: { isPortfolio: !post.isPortfolio } });
  updateCachedPost(data);
  invalidateProfile();
  showToast(data.isPortfolio ? 'Added to your portfolio' : 'Removed from your portfolio');
}

export async function toggleDemoReel(post: Post): Promise<void> {
  await (post.isDemoReel ? clearDemoReel() : setDemoReel({ body: { postId: post.id } }));
  updateCachedEntity<Post>(post.id, { isDemoReel: !post.isDemoReel });
  invalidateProfile();
  // The previous demo reel's id is not known here, and its cached copies are now wrong.
  void invalidateOperations('getPost', 'listFeed');
  showToast(post.isDemoReel ? 'Demo reel removed' : 'This is now your demo reel');
}

/** Asks for confirmation, deletes the post and removes it from every cached list. */
export async function confirmPostDeletion(post: Post, onDeleted?: () => void): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Delete this post?',
    message: "Its likes and comments go with it. You can't undo this.",
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await deletePost({ path: { postId: post.id } });
  onDeleted?.();
  removeCachedEntity(post.id);
  invalidateProfile();
  showToast('Post deleted');
}
