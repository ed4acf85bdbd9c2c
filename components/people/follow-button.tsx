import { useMutation, useQueryClient } from '@tanstack/react-query';

import { showErrorToast } from '@/components/error-toast';
import { Button, type ButtonProps } from '@/components/ui/button';
import { playHaptic } from '@/components/ui/haptics';
import { useCurrentUser } from '@/hooks/use-current-user';
import { followUser, type Person, unfollowUser } from '@/lib/api/generated';
import { invalidateOperations, updateCachedEntity } from '@/lib/query/cache-updates';

type FollowButtonProps = Pick<ButtonProps, 'size' | 'variant' | 'className'> & {
  user: Pick<Person, 'id' | 'displayName' | 'isFollowing'>;
  /** Updates a copy of the state under another name, such as a post's `isAuthorFollowed`. A failure calls it again. */
  onChange?: (isFollowing: boolean) => void;
};

/** Follows or unfollows at once in every cached list, and reverts on failure. It is absent for the user themselves. */
export function FollowButton({ user, onChange, size = 'small', variant, className }: FollowButtonProps) {
  const queryClient = useQueryClient();
  const currentUser = useCurrentUser();
  const mutationKey = ['follow', user.id];

  function showFollowState(isFollowing: boolean): void {
    updateCachedEntity<Person>(user.id, { isFollowing });
    onChange?.(isFollowing);
  }

  const isLastChange = (): boolean => queryClient.isMutating({ mutationKey }) === 1;

  const followMutation = useMutation({
    mutationKey,
    // A scope sends quick taps one at a time, in order.
    scope: { id: mutationKey.join(':') },
    async mutationFn(isFollowing: boolean) {
      await (isFollowing ? followUser : unfollowUser)({ path: { userId: user.id } });
    },
    onMutate: showFollowState,
    onSuccess() {
      if (isLastChange()) void invalidateOperations('getProfile', 'getProfileByHandle', 'listFeed');
    },
    onError(error, isFollowing) {
      if (isLastChange()) showFollowState(!isFollowing);
      showErrorToast(error);
    },
  });

  function toggleFollow(): void {
    playHaptic();
    followMutation.mutate(!user.isFollowing);
  }

  if (user.id === currentUser.id) return null;
  const label = user.isFollowing ? 'Following' : 'Follow';
  return (
    <Button
      label={label}
      accessibilityLabel={`${label} ${user.displayName}`}
      variant={variant ?? (user.isFollowing ? 'secondary' : 'primary')}
      size={size}
      onPress={toggleFollow}
      className={className ?? 'min-w-[100px]'}
    />
  );
}
