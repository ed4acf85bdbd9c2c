import { useQuery } from '@tanstack/react-query';

import { OutstandingFundsBanners } from '@/app/account/outstanding-funds';
import { ContactSupportRow, SignOutRow } from '@/app/settings/account-rows';
import { SettingsSection } from '@/app/settings/settings-section';
import { Banner } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { useGoBack } from '@/components/ui/screen-header';
import { Spinner } from '@/components/ui/progress';
import { Text } from '@/components/ui/text';
import { hasQueryFailed } from '@/components/query-error-state';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrentAccount } from '@/hooks/use-current-user';
import { getOwnSuspensionOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { formatDateTime } from '@/lib/format/dates';
import { invalidateOperations } from '@/lib/query/cache-updates';

const SUSPENDED_TEXT = {
  title: 'Account suspended',
  message:
    'Your profile and content are hidden. You can still finish paid orders and withdraw your balance. If you think this is a mistake, contact support.',
};
const DELETING_TEXT = {
  title: 'Deleting your account',
  message:
    'Your profile and content are already hidden. They are erased as soon as your paid orders are finished and your balance is withdrawn.',
};

function SuspensionReason() {
  const suspensionQuery = useQuery({ ...getOwnSuspensionOptions(), staleTime: 0, meta: { persist: true } });
  if (suspensionQuery.data) {
    const { note, createdAt } = suspensionQuery.data;
    return <Banner tone="danger" title={`Moderator's note · ${formatDateTime(createdAt)}`} message={note} />;
  }
  if (!hasQueryFailed(suspensionQuery)) return <Spinner accessibilityLabel="Loading the reason" />;
  const action = { label: 'Retry', onPress: () => void suspensionQuery.refetch() };
  return <Banner tone="warning" message="The moderator's note didn't load." action={action} />;
}

/** The home screen of an account that is suspended or being deleted. */
export function RestrictedAccountScreen() {
  const { navigate } = useAppNavigation();
  const isSuspended = useCurrentAccount().status === 'suspended';
  const { title, message } = isSuspended ? SUSPENDED_TEXT : DELETING_TEXT;
  return (
    <Screen header="large" title={title}>
      <ScrollBody
        className="gap-4 px-4 pt-1"
        onRefresh={() => invalidateOperations('getAccount', 'getOwnSuspension', 'getOutstandingFunds')}
      >
        {isSuspended ? (
          <SuspensionReason />
        ) : (
          <OutstandingFundsBanners settledMessage="Nothing is outstanding. Your account is about to be erased." />
        )}
        <Text tone="muted">{message}</Text>
        <SettingsSection>
          <ListRow icon="receipt-outline" title="Orders" onPress={() => navigate('Orders')} />
          <ListRow icon="wallet-outline" title="Wallet" onPress={() => navigate('Wallet')} />
          <ListRow
            icon="notifications-outline"
            title="Notifications"
            onPress={() => navigate('Notifications')}
          />
          <ListRow icon="settings-outline" title="Settings" onPress={() => navigate('Settings')} />
        </SettingsSection>
        <SettingsSection>
          <ContactSupportRow />
          <SignOutRow />
        </SettingsSection>
      </ScrollBody>
    </Screen>
  );
}

/** Takes the place of every screen that a restricted account cannot use. */
export function RestrictedRouteScreen() {
  const goBack = useGoBack();
  return (
    <Screen title="Not available">
      <EmptyState
        icon="lock-closed-outline"
        title="Your account is restricted"
        message="You can finish paid orders and withdraw your balance, but not open this."
        action={{ label: 'Go back', onPress: goBack }}
      />
    </Screen>
  );
}
