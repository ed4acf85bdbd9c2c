import Constants from 'expo-constants';

import { ExportDataRow } from '@/app/account/export-data-row';
import { ListRow } from '@/components/ui/list-row';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { SegmentedControl, type TabOption } from '@/components/ui/tabs';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrentAccount } from '@/hooks/use-current-user';
import { type ThemePreference, useThemeStore } from '@/hooks/use-theme';

import { ContactSupportRow, SignOutRow } from './account-rows';
import { SettingsSection } from './settings-section';

const THEME_OPTIONS: TabOption<ThemePreference>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen() {
  const navigation = useAppNavigation();
  const { email, status, profile } = useCurrentAccount();
  const isActive = status === 'active';
  const { preference, setPreference } = useThemeStore();

  return (
    <Screen title="Settings">
      <ScrollBody className="gap-6 px-4 pt-1">
        <SettingsSection title="Account">
          <ListRow icon="mail-outline" title="Email" subtitle={email} />
          <ListRow
            icon="key-outline"
            title="Change password"
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <ListRow
            icon="phone-portrait-outline"
            title="Signed-in devices"
            onPress={() => navigation.navigate('Devices')}
          />
          {isActive && (
            <ListRow
              icon="checkmark-circle-outline"
              title="Verification"
              value={profile.verified ? 'Verified' : undefined}
              onPress={() => navigation.navigate('Verification')}
            />
          )}
        </SettingsSection>
        <SettingsSection title="Preferences">
          <ListRow
            icon="notifications-outline"
            title="Notifications"
            onPress={() => navigation.navigate('NotificationPreferences')}
          />
          {isActive && (
            <ListRow
              icon="ban-outline"
              title="Blocked users"
              onPress={() => navigation.navigate('BlockedUsers')}
            />
          )}
        </SettingsSection>
        <SettingsSection title="Appearance">
          <SegmentedControl
            options={THEME_OPTIONS}
            value={preference}
            onChange={setPreference}
            className="m-3"
          />
        </SettingsSection>
        <SettingsSection title="Your data">
          <ExportDataRow />
          {status !== 'deleting' && (
            <ListRow
              icon="trash-outline"
              title="Delete account"
              isDestructive
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          )}
        </SettingsSection>
        <SettingsSection title="About">
          <ListRow
            icon="document-text-outline"
            title="Terms and community rules"
            onPress={() => navigation.navigate('Terms')}
          />
          <ListRow
            icon="lock-closed-outline"
            title="Privacy"
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon="earth-outline"
            title="Data and licences"
            onPress={() => navigation.navigate('Attributions')}
          />
          <ContactSupportRow />
        </SettingsSection>
        <SettingsSection>
          <SignOutRow />
        </SettingsSection>
        <Text variant="caption" tone="muted" className="text-center">
          Setfolk {Constants.expoConfig?.version}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
