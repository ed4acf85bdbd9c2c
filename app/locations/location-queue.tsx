import { useInfiniteQuery } from '@tanstack/react-query';

import { ApprovalCard } from '@/components/catalog/approval-card';
import { QueueList } from '@/components/moderation/queue-list';
import { Note } from '@/components/ui/banner';
import type { Location } from '@/lib/api/generated';
import { listPendingLocationsInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { cursorPagination } from '@/lib/query/pagination';

import { AMENITIES, listFeatureLabels } from './location-labels';

function PendingLocationCard({ location }: { location: Location }) {
  const { area, tags, amenities, exactAddress, houseRules } = location;
  const amenityLabels = amenities.map((amenity) => AMENITIES[amenity].label);
  const labels = new Set([area, ...listFeatureLabels(location), ...tags, ...amenityLabels]);
  return (
    <ApprovalCard item={location} labels={[...labels].filter((label) => label && label !== location.city)}>
      {exactAddress && (
        <Note
          icon="location-outline"
          tone="default"
          message={`${exactAddress.address} (pin ${exactAddress.latitude.toFixed(4)}, ${exactAddress.longitude.toFixed(4)})`}
        />
      )}
      {houseRules ? <Note icon="document-text-outline" message={houseRules} /> : null}
    </ApprovalCard>
  );
}

/** The Locations tab of the Admin Queue. */
export function LocationQueue() {
  const locationsQuery = useInfiniteQuery({ ...listPendingLocationsInfiniteOptions(), ...cursorPagination });
  return (
    <QueueList
      query={locationsQuery}
      renderItem={(location) => <PendingLocationCard location={location} />}
      emptyMessage="New and edited locations appear here."
    />
  );
}
