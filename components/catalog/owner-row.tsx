import { IconButton } from '@/components/ui/icon-button';
import { UserRow } from '@/components/user-row';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrentUser } from '@/hooks/use-current-user';
import type { CatalogItem } from '@/lib/api/generated';
import { pluralize } from '@/lib/format/counts';

type OwnerRowProps = {
  item: Pick<CatalogItem, 'owner' | 'ownerRatingAvg' | 'ownerRatingCount'>;
  /** "Seller" or "Host". */
  roleLabel: string;
};

/** The owner with their rating over all orders, and a button that messages them. */
export function OwnerRow({ item: { owner, ownerRatingAvg, ownerRatingCount }, roleLabel }: OwnerRowProps) {
  const navigation = useAppNavigation();
  const isOwner = useCurrentUser().id === owner.id;
  const rating =
    ownerRatingAvg === null
      ? 'No reviews yet'
      : `Rated ${ownerRatingAvg.toFixed(1)} from ${pluralize(ownerRatingCount, 'review')}`;
  return (
    <UserRow
      user={owner}
      subtitle={`${roleLabel} · ${rating}`}
      className="py-1"
      trailing={
        !isOwner && (
          <IconButton
            icon="chatbubble-outline"
            accessibilityLabel={`Message ${owner.displayName}`}
            onPress={() => navigation.navigate('Thread', { userId: owner.id })}
          />
        )
      }
    />
  );
}
