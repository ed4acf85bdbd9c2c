import Constants from 'expo-constants';
import { Linking } from 'react-native';

import { confirmSignOut } from '@/app/auth/sign-out';
import { ListRow } from '@/components/ui/list-row';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { SegmentedControl, type TabOption } from '@/components/ui/tabs';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useConfig } from '@/hooks/use-config';
import { useCurrentAccount } from '@/hooks/use-current-user';
import { type ThemePreference, useThemeStore } from '@/hooks/use-theme';

import { SettingsSection } from './settings-section';

const THEME_OPTIONS: TabOption<ThemePreference>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

function composeEmail(address: string): void {
  Linking.openURL(`mailto:${address}`).catch(() => showToast(`Write to ${address}.`, { tone: 'info' }));
}

export function SettingsScreen() {
  const navigation = useAppNavigation();
  const { email } = useCurrentAccount();
  const { supportEmail } = useConfig();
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
        </SettingsSection>
        <SettingsSection title="Appearance">
          <SegmentedControl
            options={THEME_OPTIONS}
            value={preference}
            onChange={setPreference}
            className="m-3"
          />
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
            icon="help-buoy-outline"
            title="Contact support"
            subtitle={supportEmail}
            onPress={() => composeEmail(supportEmail)}
          />
        </SettingsSection>
        <SettingsSection>
          <ListRow
            icon="log-out-outline"
            title="Sign out"
            isDestructive
            hasChevron={false}
            onPress={() => void confirmSignOut()}
          />
        </SettingsSection>
        <Text variant="caption" tone="muted" className="text-center">
          Setfolk {Constants.expoConfig?.version}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
