import { type SheetAction, showActionSheet } from '@/components/ui/dialogs';
import { IconButton } from '@/components/ui/icon-button';
import { useGoBack } from '@/components/ui/screen-header';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrentAccount } from '@/hooks/use-current-user';
import { useSafetyActions } from '@/hooks/use-safety-actions';
import type { Profile } from '@/lib/api/generated';

/** Works without `profile`, so that Settings stays reachable when the profile fails to load. */
export function OwnProfileActions({ profile }: { profile: Profile | undefined }) {
  const { navigate } = useAppNavigation();
  const account = useCurrentAccount();
  const isVerified = (profile ?? account.profile).verified;

  function showMenu(): void {
    const actions: (SheetAction | false)[] = [
      account.isModerator && {
        label: 'Admin Queue',
        icon: 'shield-outline',
        onPress: () => navigate('AdminQueue'),
      },
      { label: 'My listings', icon: 'pricetags-outline', onPress: () => navigate('MyListings') },
      { label: 'My locations', icon: 'location-outline', onPress: () => navigate('MyLocations') },
      {
        label: 'My casting calls',
        icon: 'megaphone-outline',
        onPress: () => navigate('Auditions', { tab: 'calls' }),
      },
      {
        label: 'My applications',
        icon: 'document-text-outline',
        onPress: () => navigate('Auditions', { tab: 'applications' }),
      },
      { label: 'Promotions', icon: 'trending-up-outline', onPress: () => navigate('Promotions') },
      { label: 'Connections', icon: 'people-outline', onPress: () => navigate('Connections') },
      { label: 'Demo reel', icon: 'film-outline', onPress: () => navigate('DemoReel') },
      !isVerified && {
        label: 'Request verification',
        icon: 'checkmark-circle-outline',
        onPress: () => navigate('Verification'),
      },
      { label: 'Settings', icon: 'settings-outline', onPress: () => navigate('Settings') },
    ];
    showActionSheet({
      title: account.profile.displayName,
      actions: actions.filter((action) => action !== false),
    });
  }

  return (
    <>
      <IconButton icon="wallet-outline" accessibilityLabel="Wallet" onPress={() => navigate('Wallet')} />
      <IconButton icon="menu" accessibilityLabel="Menu" onPress={showMenu} />
    </>
  );
}

export function OtherProfileMenu({ profile }: { profile: Profile }) {
  const { navigate } = useAppNavigation();
  const { isModerator } = useCurrentAccount();
  const goBack = useGoBack();
  const safetyActions = useSafetyActions({
    subjectType: 'user',
    subjectId: profile.id,
    author: profile,
    onBlocked: goBack,
  });
  const historyAction: SheetAction = {
    label: 'Moderation history',
    icon: 'shield-outline',
    onPress: () => navigate('UserHistory', { userId: profile.id }),
  };
  const actions = isModerator ? [historyAction, ...safetyActions] : safetyActions;
  return (
    <IconButton
      icon="ellipsis-horizontal"
      accessibilityLabel="Profile options"
      onPress={() => showActionSheet({ actions })}
    />
  );
}
