import { useQuery } from '@tanstack/react-query';

import { CastingCallCard } from '@/app/casting/casting-call-card';
import { LocationCard } from '@/app/locations/location-card';
import { useNearbyLocationsQuery } from '@/app/locations/location-queries';
import { FollowSuggestions } from '@/components/people/follow-suggestions';
import { Banner } from '@/components/ui/banner';
import { ScrollBody } from '@/components/ui/screen';
import { listCastingCallsOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { invalidateOperations } from '@/lib/query/cache-updates';
import { flattenPages } from '@/lib/query/pagination';

import { RecentSearches } from './recent-searches';
import { ResultSection } from './result-section';
import type { SearchTab } from './search-tabs';

const PERSON_COUNT = 3;
const CALL_COUNT = 2;
const LOCATION_COUNT = 6;

type SearchSuggestionsProps = { onSearch: (query: string) => void; onOpenTab: (tab: SearchTab) => void };

function refreshSuggestions(): Promise<void> {
  return invalidateOperations('listFollowSuggestions', 'listCastingCalls', 'listLocations');
}

/** What Search shows before the user types. */
export function SearchSuggestions({ onSearch, onOpenTab }: SearchSuggestionsProps) {
  const locationsQuery = useNearbyLocationsQuery();
  const callsQuery = useQuery({
    ...listCastingCallsOptions({ query: { fitsMe: true, limit: CALL_COUNT } }),
    meta: { persist: true },
  });

  return (
    <ScrollBody onRefresh={refreshSuggestions} keyboardDismissMode="on-drag" className="gap-5 pt-3">
      <RecentSearches onSearch={onSearch} />
      <FollowSuggestions maxCount={PERSON_COUNT} />
      <ResultSection
        title="Locations nearby"
        items={flattenPages(locationsQuery.data).slice(0, LOCATION_COUNT)}
        renderItem={(location) => <LocationCard location={location} />}
        layout="wideCarousel"
        onSeeAll={() => onOpenTab('locations')}
      />
      <ResultSection
        title="Auditions that fit you"
        items={callsQuery.data?.items ?? []}
        renderItem={(call) => <CastingCallCard call={call} />}
        layout="cards"
        onSeeAll={() => onOpenTab('auditions')}
      />
      {(locationsQuery.isLoadingError || callsQuery.isLoadingError) && (
        <Banner
          tone="warning"
          message="Some ideas for you didn't load."
          action={{ label: 'Retry', onPress: () => void refreshSuggestions() }}
          className="mx-4"
        />
      )}
    </ScrollBody>
  );
}
