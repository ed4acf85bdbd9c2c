import { useInfiniteQuery } from '@tanstack/react-query';

import { showErrorToast } from '@/components/error-toast';
import { PaginatedList } from '@/components/paginated-list';
import { StatusPill } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { confirmAction } from '@/components/ui/dialogs';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { SkeletonRows } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { type LoginSession, revokeLoginSession } from '@/lib/api/generated';
import { listLoginSessionsInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { formatDateTime } from '@/lib/format/dates';
import { removeCachedEntity } from '@/lib/query/cache-updates';
import { cursorPagination } from '@/lib/query/pagination';

async function confirmAndRevoke(sessionId: string, deviceName: string): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Sign out ${deviceName}?`,
    message: 'It needs your password to sign in again.',
    confirmLabel: 'Sign out',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await revokeLoginSession({ path: { sessionId } });
  removeCachedEntity(sessionId);
  showToast(`${deviceName} is signed out.`);
}

function DeviceRow({ session }: { session: LoginSession }) {
  const deviceName = session.deviceName || 'Unnamed device';
  const trailing = session.isCurrent ? (
    <StatusPill label="This device" tone="success" />
  ) : (
    <Button
      label="Sign out"
      accessibilityLabel={`Sign out ${deviceName}`}
      variant="secondary"
      size="small"
      onPress={() => void confirmAndRevoke(session.id, deviceName).catch(showErrorToast)}
    />
  );
  return (
    <ListRow
      icon="phone-portrait-outline"
      title={deviceName}
      subtitle={session.isCurrent ? 'Active now' : `Last active ${formatDateTime(session.lastActiveAt)}`}
      trailing={trailing}
    />
  );
}

export function DevicesScreen() {
  const sessionsQuery = useInfiniteQuery({ ...listLoginSessionsInfiniteOptions(), ...cursorPagination });
  return (
    <Screen title="Signed-in devices">
      <PaginatedList
        query={sessionsQuery}
        renderItem={(session) => <DeviceRow session={session} />}
        header={
          <Text tone="muted" className="px-4 pb-3">
            If you don&apos;t recognise a device, sign it out and change your password.
          </Text>
        }
        skeleton={<SkeletonRows />}
        // The list always holds this device.
        emptyState={null}
      />
    </Screen>
  );
}
