import { Avatar } from '@/components/ui/avatar';
import { Pressable } from '@/components/ui/pressable';
import { UserName } from '@/components/user-name';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { UserSummary } from '@/lib/api/generated';

/** An author's avatar and name over a full-screen photo or video. */
export function AuthorLink({ author }: { author: UserSummary }) {
  const navigation = useAppNavigation();
  return (
    <Pressable
      role="link"
      aria-label={`${author.displayName}'s profile`}
      onPress={() => navigation.push('Profile', { userId: author.id })}
      className="min-h-11 shrink flex-row items-center gap-2.5"
    >
      <Avatar name={author.displayName} photo={author.avatar} size={36} />
      <UserName user={author} tone="onPhoto" />
    </Pressable>
  );
}
