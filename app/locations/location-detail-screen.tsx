import { useQuery } from '@tanstack/react-query';

import type { ScreenProps } from '@/app/navigation/routes';
import { CatalogDetail, ItemQueryView } from '@/components/catalog/catalog-detail';
import { VerifiedPill } from '@/components/catalog/catalog-status';
import { OrderBar } from '@/components/catalog/order-bar';
import { OrderCards } from '@/components/catalog/order-cards';
import { OwnerRow } from '@/components/catalog/owner-row';
import { useOrderDraft } from '@/components/catalog/use-order-draft';
import { ItemReviews, useItemReviewsQuery } from '@/components/reviews/item-reviews';
import { TagList } from '@/components/ui/badge';
import { Rating } from '@/components/ui/rating';
import { Text } from '@/components/ui/text';
import type { LocationDetail } from '@/lib/api/generated';
import { getLocationOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import type { DateRange } from '@/lib/format/dates';
import { invalidateOperations } from '@/lib/query/cache-updates';

import { formatArea, listFeatureLabels } from './location-labels';
import { useLocationControls } from './location-queries';
import { AmenitiesSection, AreaSection, HouseRulesSection } from './location-sections';

export function LocationDetailScreen({ route }: ScreenProps<'LocationDetail'>) {
  const { locationId, ...initialDates } = route.params;
  const locationQuery = useQuery(getLocationOptions({ path: { locationId } }));
  // Starts loading the reviews, which would otherwise wait for the location.
  useItemReviewsQuery(locationId);
  return (
    <ItemQueryView query={locationQuery} notFoundTitle="This location isn't available">
      {(location) => <LocationContent key={location.id} location={location} initialDates={initialDates} />}
    </ItemQueryView>
  );
}

type LocationContentProps = { location: LocationDetail; initialDates: Partial<DateRange> };

function LocationContent({ location, initialDates }: LocationContentProps) {
  const draft = useOrderDraft(location, initialDates);
  const controls = useLocationControls(location.id);

  return (
    <CatalogDetail
      item={location}
      ownerControls={controls}
      onRefresh={() => invalidateOperations('getLocation', 'getCatalogQuote', 'listItemReviews')}
      summary={
        <>
          <Rating
            average={location.ratingAvg}
            count={location.ratingCount}
            isVerbose
            detail={formatArea(location)}
          />
          <TagList labels={listFeatureLabels(location)} className="pt-1">
            <VerifiedPill status={location.status} />
          </TagList>
        </>
      }
      footer={<OrderBar draft={draft} label="Request booking" onEdit={controls.onEdit} />}
    >
      {location.description ? <Text selectable>{location.description}</Text> : null}
      {location.tags.length > 0 && <TagList labels={location.tags} />}
      <OwnerRow item={location} roleLabel="Host" />
      <OrderCards draft={draft} />
      <AmenitiesSection amenities={location.amenities} />
      <AreaSection location={location} />
      <HouseRulesSection houseRules={location.houseRules} />
      <ItemReviews item={location} />
    </CatalogDetail>
  );
}
