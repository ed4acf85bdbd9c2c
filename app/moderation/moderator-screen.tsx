import type { ComponentProps } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useGoBack } from '@/components/ui/screen-header';
import { useCurrentAccount } from '@/hooks/use-current-user';

/** A Screen that mounts its content only while the account has the moderator role. */
export function ModeratorScreen(props: ComponentProps<typeof Screen>) {
  const goBack = useGoBack();
  if (useCurrentAccount().isModerator) return <Screen {...props} />;
  return (
    <Screen title={props.title}>
      <EmptyState
        icon="shield-outline"
        title="Moderators only"
        message="Your account doesn't have the moderator role."
        action={{ label: 'Go back', onPress: goBack }}
      />
    </Screen>
  );
}
