import { Screen } from '@/components/ui/screen';
import { UserRow } from '@/components/user-row';
import { useAppNavigation } from '@/hooks/use-app-navigation';

import { RecipientPicker } from './recipient-picker';

export function NewMessageScreen() {
  const navigation = useAppNavigation();
  return (
    <Screen title="New message" resizesForKeyboard>
      <RecipientPicker
        renderUser={(user) => (
          <UserRow user={user} onPress={() => navigation.replace('Thread', { userId: user.id })} />
        )}
      />
    </Screen>
  );
}
