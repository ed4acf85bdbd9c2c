import { View } from 'react-native';

import { showErrorToast } from '@/components/error-toast';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { ThemeScope } from '@/components/ui/theme-provider';
import { signIn } from '@/lib/api/generated';
import { startSession } from '@/lib/auth/session';
import { useSessionStore } from '@/lib/auth/session-store';

import accounts from '../seed/accounts.json';

// An automated browser takes screenshots, so it gets the bar only on request.
const isEnabled = !navigator.webdriver || new URLSearchParams(location.search).has('testLogins');

async function signInAs({ email, password }: (typeof accounts)[number]): Promise<void> {
  const { data } = await signIn({ body: { email, password } });
  await startSession(data);
}

/** One-tap test logins while signed out. The bar takes the place of the status bar, so it covers no control. */
export function TestLoginBar({ height }: { height: number }) {
  const isSignedOut = useSessionStore((state) => state.isRestored && !state.session);
  if (!isEnabled || !isSignedOut) return null;
  return (
    <ThemeScope scheme="dark" className="absolute inset-x-0 top-0">
      <View style={{ height }} className="flex-row flex-wrap content-center justify-center gap-1 px-2">
        {accounts.map((account) => (
          <Pressable
            key={account.handle}
            aria-label={`Sign in as ${account.handle}`}
            onPress={() => void signInAs(account).catch(showErrorToast)}
            className="rounded-full bg-surface-muted px-2 py-0.5"
          >
            <Text variant="caption" weight="semibold" tone={account.isModerator ? 'accent' : 'default'}>
              @{account.handle}
            </Text>
          </Pressable>
        ))}
      </View>
    </ThemeScope>
  );
}
