import type { ScreenProps } from '@/app/navigation/routes';
import { Screen } from '@/components/ui/screen';

import { LocationBrowser } from './location-browser';

/** The location search outside the Market tab, started with a scene and its dates. */
export function LocationSearchScreen({ route }: ScreenProps<'LocationSearch'>) {
  const { query, startDate, endDate } = route.params ?? {};
  return (
    <Screen title="Locations">
      <LocationBrowser
        // The key restarts the search when the screen is opened again with other params.
        key={JSON.stringify(route.params)}
        initialText={query}
        initialDates={startDate && endDate ? { startDate, endDate } : null}
      />
    </Screen>
  );
}
