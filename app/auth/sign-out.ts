import { confirmAction } from '@/components/ui/dialogs';
import { signOut } from '@/lib/api/generated';
import { endSession } from '@/lib/auth/session';
import { getSession } from '@/lib/auth/session-store';

/** Signs out on this device at once, then asks the server to revoke the login session. */
export async function signOutOfAccount(): Promise<void> {
  const refreshToken = getSession()?.refreshToken;
  await endSession();
  // A failure, such as being offline, is ignored: no copy of the token remains, and it expires on the server.
  if (refreshToken) await signOut({ body: { refreshToken }, throwOnError: false });
}

export async function confirmSignOut(): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Sign out?',
    message: 'Drafts and unsent messages on this phone will be deleted.',
    confirmLabel: 'Sign out',
    isDestructive: true,
  });
  if (isConfirmed) await signOutOfAccount();
}
