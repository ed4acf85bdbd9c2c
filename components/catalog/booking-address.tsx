import { useQuery } from '@tanstack/react-query';

import { hasQueryFailed } from '@/components/query-error-state';
import { Banner, Note } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { hasErrorStatus } from '@/lib/api/api-error';
import type { OrderStatus, OrderSummary } from '@/lib/api/generated';
import { getLocationAddressOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { formatDateTime } from '@/lib/format/dates';

const PAID_STATUSES: OrderStatus[] = ['paid', 'in_progress', 'disputed', 'completed'];

function AddressCard({ order: { targetId, status, freeCancellationEndsAt } }: { order: OrderSummary }) {
  // Persisted, because a crew often needs the address where there is no signal.
  const addressQuery = useQuery({
    ...getLocationAddressOptions({ path: { locationId: targetId } }),
    staleTime: 0,
    meta: { persist: true },
  });

  if (hasErrorStatus(addressQuery.error, 404)) {
    if (status !== 'paid' || !freeCancellationEndsAt) return null;
    const message = `The exact address appears here on ${formatDateTime(freeCancellationEndsAt)}.`;
    return <Note icon="location-outline" message={message} />;
  }
  if (hasQueryFailed(addressQuery)) {
    const retryAction = { label: 'Retry', onPress: () => void addressQuery.refetch() };
    return <Banner tone="warning" message="Couldn't load the address." action={retryAction} />;
  }
  if (!addressQuery.data) return null;
  return (
    <Card className="gap-1">
      <Note icon="location-outline" message="Address" />
      <Text weight="semibold" selectable>
        {addressQuery.data.address}
      </Text>
    </Card>
  );
}

/** The exact address of a booking that the user has paid for, or the time at which it is shared. */
export function BookingAddress({ order }: { order: OrderSummary }) {
  const isPaidBooking =
    order.kind === 'booking' && order.role === 'buyer' && PAID_STATUSES.includes(order.status);
  return isPaidBooking ? <AddressCard order={order} /> : null;
}
