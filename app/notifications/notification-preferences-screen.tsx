import { useMutation, useQuery } from '@tanstack/react-query';

import { SettingsSection } from '@/app/settings/settings-section';
import { showErrorToast } from '@/components/error-toast';
import { QueryView } from '@/components/query-view';
import type { IconName } from '@/components/ui/icon';
import { SwitchRow } from '@/components/ui/list-row';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { SkeletonRows } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useCurrentAccount } from '@/hooks/use-current-user';
import type { NotificationCategory } from '@/lib/api/generated';
import {
  getNotificationPreferencesOptions,
  getNotificationPreferencesQueryKey,
  updateNotificationPreferenceMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/lib/query/query-client';

type Preference = { category: NotificationCategory; title: string; subtitle: string; icon: IconName };

const SECTIONS: { title: string; preferences: Preference[] }[] = [
  {
    title: 'In the app',
    preferences: [
      {
        category: 'casting_match',
        title: 'Auditions that fit you',
        subtitle: 'New calls that match your profile',
        icon: 'megaphone-outline',
      },
    ],
  },
  {
    title: 'By email',
    preferences: [
      {
        category: 'order_email',
        title: 'Orders',
        subtitle: 'Requests, payments and refunds',
        icon: 'receipt-outline',
      },
      {
        category: 'dispute_email',
        title: 'Disputes',
        subtitle: 'Responses and decisions',
        icon: 'alert-circle-outline',
      },
      {
        category: 'application_email',
        title: 'Applications',
        subtitle: 'Shortlists, hires and closed calls',
        icon: 'videocam-outline',
      },
      {
        category: 'wallet_email',
        title: 'Wallet',
        subtitle: 'Top-ups and withdrawals',
        icon: 'wallet-outline',
      },
      {
        category: 'verification_email',
        title: 'Verification',
        subtitle: 'Decisions on your request',
        icon: 'checkmark-circle-outline',
      },
      {
        category: 'moderation_email',
        title: 'Moderation',
        subtitle: 'Decisions on your content',
        icon: 'shield-outline',
      },
    ],
  },
];

function PreferenceRow({ preference, isEnabled }: { preference: Preference; isEnabled: boolean }) {
  const { category, ...rowProps } = preference;
  const update = useMutation({
    ...updateNotificationPreferenceMutation(),
    // One scope sends changes in order, so the last response holds them all.
    scope: { id: 'notification-preferences' },
    onSuccess: (preferences) => queryClient.setQueryData(getNotificationPreferencesQueryKey(), preferences),
    onError: showErrorToast,
  });
  return (
    <SwitchRow
      {...rowProps}
      value={update.isPending ? update.variables.body.isEnabled : isEnabled}
      onChange={(value) => update.mutate({ body: { category, isEnabled: value } })}
    />
  );
}

export function NotificationPreferencesScreen() {
  const { email } = useCurrentAccount();
  const preferencesQuery = useQuery(getNotificationPreferencesOptions());
  return (
    <Screen title="Notification settings">
      <QueryView query={preferencesQuery} skeleton={<SkeletonRows />}>
        {({ disabledCategories }) => (
          <ScrollBody className="gap-6 px-4 pt-2">
            {SECTIONS.map(({ title, preferences }) => (
              <SettingsSection key={title} title={title}>
                {preferences.map((preference) => (
                  <PreferenceRow
                    key={preference.category}
                    preference={preference}
                    isEnabled={!disabledCategories.includes(preference.category)}
                  />
                ))}
              </SettingsSection>
            ))}
            <Text variant="secondary" tone="muted" className="-mt-3 px-1">
              Emails go to {email}. These updates still appear in the app when their emails are off.
            </Text>
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
