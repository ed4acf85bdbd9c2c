import { showErrorToast } from '@/components/error-toast';
import { confirmAction, type SheetAction } from '@/components/ui/dialogs';
import { showToast } from '@/components/ui/toast';
import { blockUser, type UserSummary } from '@/lib/api/generated';
import { discardCachedContent } from '@/lib/query/visibility-change';

import { useAppNavigation } from './use-app-navigation';
import { useCurrentUser } from './use-current-user';

type Author = Pick<UserSummary, 'id' | 'displayName'>;

type SafetyActionOptions = ReactNavigation.RootParamList['Report'] & {
  /** Omit it for content without an author, such as an ad, which can only be reported. */
  author?: Author | null;
  /** Leaves a screen that is about the blocked user. */
  onBlocked?: () => void;
};

async function confirmAndBlock(author: Author, onBlocked?: () => void): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Block ${author.displayName}?`,
    message:
      "You won't see each other's profile, posts or messages. Follows, your connection and unpaid orders end. They aren't notified, and you can unblock them in Settings.",
    confirmLabel: 'Block',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await blockUser({ path: { userId: author.id } });
  showToast(`${author.displayName} is blocked.`);
  onBlocked?.();
  await discardCachedContent();
}

/** Returns the Report and Block actions of a "..." menu. The user's own content has none. */
export function useSafetyActions({
  subjectType,
  subjectId,
  author,
  onBlocked,
}: SafetyActionOptions): SheetAction[] {
  const navigation = useAppNavigation();
  const currentUser = useCurrentUser();
  if (author?.id === currentUser.id) return [];

  const reportAction: SheetAction = {
    label: 'Report',
    icon: 'flag-outline',
    isDestructive: true,
    onPress: () => navigation.navigate('Report', { subjectType, subjectId }),
  };
  if (!author) return [reportAction];
  return [
    reportAction,
    {
      label: `Block ${author.displayName}`,
      icon: 'ban-outline',
      isDestructive: true,
      onPress: () => void confirmAndBlock(author, onBlocked).catch(showErrorToast),
    },
  ];
}
