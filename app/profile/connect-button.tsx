import { useMutation } from '@tanstack/react-query';

import { showErrorToast } from '@/components/error-toast';
import { Button } from '@/components/ui/button';
import { confirmAction, type ConfirmationOptions } from '@/components/ui/dialogs';
import { showToast } from '@/components/ui/toast';
import { type Profile, removeConnection, requestConnection } from '@/lib/api/generated';
import { updateCachedEntity } from '@/lib/query/cache-updates';

import { invalidateConnections } from './profile-queries';

const LABELS = { none: 'Connect', outgoing: 'Requested', connected: 'Connected' };

function buildRemovalConfirmation({ connectionState, displayName }: Profile): ConfirmationOptions {
  if (connectionState === 'outgoing') {
    return {
      title: `Withdraw your request to ${displayName}?`,
      confirmLabel: 'Withdraw',
      isDestructive: true,
    };
  }
  return {
    title: `Remove ${displayName} from your connections?`,
    message: "They aren't notified.",
    confirmLabel: 'Remove',
    isDestructive: true,
  };
}

/** Absent for an incoming request, which ConnectionRequestButtons answers. */
export function ConnectButton({ profile, className }: { profile: Profile; className?: string }) {
  const connectionMutation = useMutation({
    mutationFn: (shouldConnect: boolean) =>
      (shouldConnect ? requestConnection : removeConnection)({ path: { userId: profile.id } }),
    onSuccess({ data: { connectionState } }) {
      updateCachedEntity<Profile>(profile.id, { connectionState });
      if (connectionState === 'outgoing') showToast('Request sent.');
      void invalidateConnections();
    },
    onError: showErrorToast,
  });

  async function changeConnection(): Promise<void> {
    if (profile.connectionState === 'none') connectionMutation.mutate(true);
    else if (await confirmAction(buildRemovalConfirmation(profile))) connectionMutation.mutate(false);
  }

  if (profile.connectionState === 'incoming') return null;
  return (
    <Button
      label={LABELS[profile.connectionState]}
      variant="secondary"
      size="medium"
      isLoading={connectionMutation.isPending}
      onPress={() => void changeConnection()}
      className={className}
    />
  );
}
