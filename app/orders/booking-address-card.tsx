import { useQuery } from '@tanstack/react-query';

import { CopyableRow } from '@/components/copyable-row';
import { hasQueryFailed } from '@/components/query-error-state';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { SkeletonRows } from '@/components/ui/skeleton';
import { hasErrorStatus } from '@/lib/api/api-error';
import type { OrderStatus, OrderSummary } from '@/lib/api/generated';
import { getLocationAddressOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

const UNPAID_STATUSES: OrderStatus[] = ['requested', 'accepted'];
const PAID_STATUSES: OrderStatus[] = ['paid', 'in_progress', 'completed', 'disputed'];

function WithheldAddressBanner() {
  return (
    <Banner
      tone="muted"
      icon="location-outline"
      message="The exact address appears here once you've paid and free cancellation has ended."
    />
  );
}

function LocationAddress({ order }: { order: OrderSummary }) {
  const addressQuery = useQuery({
    ...getLocationAddressOptions({ path: { locationId: order.targetId } }),
    meta: { persist: true },
  });
  if (hasErrorStatus(addressQuery.error, 404))
    return order.status === 'paid' ? <WithheldAddressBanner /> : null;
  if (addressQuery.data) {
    return (
      <Card>
        <CopyableRow label="Address" value={addressQuery.data.address} />
      </Card>
    );
  }
  if (!hasQueryFailed(addressQuery)) return <SkeletonRows count={1} className="" />;
  return (
    <Banner
      tone="warning"
      message="We couldn't load the address."
      action={{ label: 'Retry', onPress: () => void addressQuery.refetch() }}
    />
  );
}

/** The exact address of a booked location, for its buyer. The server decides when to share it. */
export function BookingAddressCard({ order }: { order: OrderSummary }) {
  if (order.kind !== 'booking' || order.role !== 'buyer') return null;
  if (UNPAID_STATUSES.includes(order.status)) return <WithheldAddressBanner />;
  return PAID_STATUSES.includes(order.status) ? <LocationAddress order={order} /> : null;
}
