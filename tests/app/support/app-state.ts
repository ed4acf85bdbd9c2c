import { cleanup } from '@testing-library/react-native';

import { useDialogStore } from '@/components/ui/dialogs';
import { useSessionStore } from '@/lib/auth/session-store';
import { queryClient } from '@/lib/query/query-client';
import { resetAccountStores } from '@/lib/storage/account-store';

/** Unmounts the app and forgets everything that it holds in memory. AsyncStorage keeps its contents. */
export async function simulateRestart() {
  await cleanup();
  useSessionStore.setState(useSessionStore.getInitialState());
  useDialogStore.setState(useDialogStore.getInitialState());
  queryClient.clear();
  resetAccountStores();
}
