import { Linking } from 'react-native';

import { confirmSignOut } from '@/app/auth/sign-out';
import { ListRow } from '@/components/ui/list-row';
import { showToast } from '@/components/ui/toast';
import { useConfig } from '@/hooks/use-config';

function composeEmail(address: string): void {
  Linking.openURL(`mailto:${address}`).catch(() => showToast(`Write to ${address}.`, { tone: 'info' }));
}

export function ContactSupportRow() {
  const { supportEmail } = useConfig();
  return (
    <ListRow
      icon="help-buoy-outline"
      title="Contact support"
      subtitle={supportEmail}
      onPress={() => composeEmail(supportEmail)}
    />
  );
}

export function SignOutRow() {
  return (
    <ListRow
      icon="log-out-outline"
      title="Sign out"
      isDestructive
      hasChevron={false}
      onPress={() => void confirmSignOut()}
    />
  );
}
