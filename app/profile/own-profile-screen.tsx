import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrentUser } from '@/hooks/use-current-user';

export function OwnProfileScreen() {
  const navigation = useAppNavigation();
  const { handle } = useCurrentUser();
  return (
    <Screen
      header="large"
      title={`@${handle}`}
      actions={
        <IconButton
          icon="settings-outline"
          accessibilityLabel="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      {null}
    </Screen>
  );
}
