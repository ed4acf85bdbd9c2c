import { useInfiniteQuery } from '@tanstack/react-query';

import { ApprovalCard } from '@/components/catalog/approval-card';
import { QueueList } from '@/components/moderation/queue-list';
import { listPendingListingsInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { cursorPagination } from '@/lib/query/pagination';

import { listTermLabels } from './listing-labels';

/** The Listings tab of the Admin Queue. */
export function ListingQueue() {
  const listingsQuery = useInfiniteQuery({ ...listPendingListingsInfiniteOptions(), ...cursorPagination });
  return (
    <QueueList
      query={listingsQuery}
      renderItem={(listing) => <ApprovalCard item={listing} labels={listTermLabels(listing)} />}
      emptyMessage="New and edited listings appear here."
    />
  );
}
