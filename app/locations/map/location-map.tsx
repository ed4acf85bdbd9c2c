import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';

import { getDeviceOrigin, useDeviceOrigin } from '@/components/catalog/use-device-origin';
import { hasQueryFailed } from '@/components/query-error-state';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useCurrentAccount } from '@/hooks/use-current-user';
import { getErrorMessage, OFFLINE_MESSAGE } from '@/lib/api/error-messages';
import { listLocationPinsOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import type { DateRange } from '@/lib/format/dates';
import {
  containsRegion,
  createRegion,
  createStartRegion,
  getBounds,
  MAP_SPANS,
  scaleRegion,
} from '@/lib/maps/regions';
import type { MapHandle, MapPoint, MapRegion } from '@/lib/maps/types';

import type { LocationSearch } from '../location-queries';
import { ViewSwitch } from '../view-switch';
import { MapFrame } from './map-frame';
import { PinCard } from './pin-card';
import { usePinMarkers } from './use-pin-markers';

/** A search covers more than the visible region, so that a small pan needs no new one. */
const SEARCH_MARGIN_FACTOR = 1.7;

type LocationMapProps = {
  search: LocationSearch;
  dates: DateRange | null;
  /** Without it the map centres on the device, or else on the profile's city. */
  origin: MapPoint | null;
  onShowList: () => void;
};

function MapNotice({ message }: { message: string }) {
  return (
    <View aria-live="polite" className="rounded-card border border-border bg-surface px-3.5 py-2">
      <Text variant="secondary" weight="medium" className="text-center">
        {message}
      </Text>
    </View>
  );
}

export function LocationMap({ search, dates, origin, onShowList }: LocationMapProps) {
  const { city: homeCity } = useCurrentAccount();
  const mapRef = useRef<MapHandle>(null);
  const [startRegion] = useState(() => createStartRegion(origin ?? homeCity));
  const [region, setRegion] = useState(startRegion);
  const [searchedRegion, setSearchedRegion] = useState(startRegion);
  const [selectedId, setSelectedId] = useState<string>();
  const coveredRegion = scaleRegion(searchedRegion, SEARCH_MARGIN_FACTOR);
  const pinsQuery = useQuery({
    ...listLocationPinsOptions({ query: { ...search, ...getBounds(coveredRegion) } }),
    placeholderData: keepPreviousData,
  });
  const pins = pinsQuery.data?.items;
  const selectedPin = pins?.find(({ id }) => id === selectedId);
  const moveMap = (newRegion: MapRegion): void => mapRef.current?.animateToRegion(newRegion);
  const markers = usePinMarkers({ pins, region, selectedId, onSelect: setSelectedId, onZoom: moveMap });
  const isCovered = containsRegion(coveredRegion, region);

  // A map that is not ready drops an animation, so a new centre mounts a new map.
  const [deviceRegion, setDeviceRegion] = useState<MapRegion>();
  function centerOnDevice(point: MapPoint): void {
    const newRegion = createRegion(point, MAP_SPANS.metropolis);
    setDeviceRegion(newRegion);
    setRegion(newRegion);
    setSearchedRegion(newRegion);
  }
  const deviceOrigin = useDeviceOrigin((point) => {
    const newRegion = createRegion(point, MAP_SPANS.metropolis);
    moveMap(newRegion);
    setSearchedRegion(newRegion);
  });

  const centerUnlessInUse = useEffectEvent((point: MapPoint) => {
    if (isCovered && searchedRegion === startRegion && !selectedId) centerOnDevice(point);
  });
  useEffect(() => {
    // Without the device's position, the map stays on the profile's city.
    if (!origin)
      getDeviceOrigin().then(
        (point) => centerUnlessInUse(point),
        () => undefined,
      );
  }, [origin]);

  function renderStatus() {
    if (hasQueryFailed(pinsQuery) || pinsQuery.isPaused) {
      return (
        <>
          <MapNotice message={pinsQuery.isPaused ? OFFLINE_MESSAGE : getErrorMessage(pinsQuery.error)} />
          <Button label="Retry" size="small" onPress={() => void pinsQuery.refetch()} />
        </>
      );
    }
    if (pinsQuery.isPending || pinsQuery.isPlaceholderData) return <MapNotice message="Searching…" />;
    const isTruncated = pinsQuery.data?.isTruncated;
    if (!isCovered || (isTruncated && region !== searchedRegion)) {
      return (
        <Button
          label="Search this area"
          icon="refresh"
          size="small"
          onPress={() => setSearchedRegion(region)}
        />
      );
    }
    if (isTruncated) return <MapNotice message="Zoom in to see every location." />;
    return (
      pins?.length === 0 && <MapNotice message="Nothing matches here. Move the map or change the filters." />
    );
  }

  const fallback = (
    <EmptyState
      artwork="location"
      title="The map isn't available"
      message="Every location is also in the list."
      action={{ label: 'Show the list', onPress: onShowList }}
    />
  );

  return (
    <View className="flex-1 bg-surface-muted">
      <MapFrame
        key={deviceRegion ? 'device' : 'start'}
        ref={mapRef}
        initialRegion={deviceRegion ?? startRegion}
        markers={markers}
        onRegionChange={setRegion}
        onPress={() => setSelectedId(undefined)}
        fallback={fallback}
      >
        <View pointerEvents="box-none" className="absolute inset-x-16 top-3 items-center gap-2">
          {renderStatus()}
        </View>
        <IconButton
          icon="navigate-outline"
          accessibilityLabel="Centre on my location"
          isDisabled={deviceOrigin.isLocating}
          onPress={deviceOrigin.locate}
          className="absolute right-3 top-3"
        />
        <View pointerEvents="box-none" className="absolute inset-x-4 bottom-4">
          {/* Both together would cover half of the map on a small phone. */}
          {selectedPin ? (
            <PinCard pin={selectedPin} dates={dates} />
          ) : (
            <ViewSwitch label="List" icon="list" onPress={onShowList} />
          )}
        </View>
      </MapFrame>
    </View>
  );
}
