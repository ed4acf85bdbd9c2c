import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hasQueryFailed, QueryErrorState, type QueryStatus } from '@/components/query-error-state';
import { Button } from '@/components/ui/button';
import { Spinner } from '@/components/ui/progress';
import { Wordmark } from '@/components/ui/wordmark';

import { signOutOfAccount } from './sign-out';

/** Shown after sign-in, while nothing about the account is cached. */
export function AccountLoadingScreen({ query }: { query: QueryStatus }) {
  const { bottom } = useSafeAreaInsets();

  if (hasQueryFailed(query)) {
    return (
      <View className="flex-1 px-4" style={{ paddingBottom: bottom + 16 }}>
        <QueryErrorState query={query} />
        <Button label="Sign out" variant="ghost" onPress={() => void signOutOfAccount()} />
      </View>
    );
  }
  return (
    <View className="flex-1 items-center justify-center gap-4">
      <Wordmark />
      <Spinner />
    </View>
  );
}
