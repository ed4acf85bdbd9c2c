import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import Supercluster from 'supercluster';

import { useCurrency } from '@/hooks/use-config';
import { useThemeScheme } from '@/hooks/use-theme';
import type { LocationPin } from '@/lib/api/generated';
import { formatMoney } from '@/lib/format/money';
import { calculateZoom, createRegion, getBounds, MAP_TILE_SIZE, scaleRegion } from '@/lib/maps/regions';
import type { MapMarker, MapRegion } from '@/lib/maps/types';

import { ClusterMarker, PriceMarker } from './markers';

/** About the width of a price marker. */
const CLUSTER_RADIUS_POINTS = 56;
/** Markers just outside the region are drawn too, so that they do not appear late during a pan. */
const OVERSCAN_FACTOR = 2;

type PinMarkerOptions = {
  pins: LocationPin[] | undefined;
  region: MapRegion;
  selectedId: string | undefined;
  onSelect: (locationId: string) => void;
  onZoom: (region: MapRegion) => void;
};

function createClusterIndex(pins: LocationPin[]): Supercluster<LocationPin, object> {
  return new Supercluster<LocationPin, object>({ radius: CLUSTER_RADIUS_POINTS, extent: MAP_TILE_SIZE }).load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: pin,
      geometry: { type: 'Point', coordinates: [pin.longitude, pin.latitude] },
    })),
  );
}

/** Returns a price marker for each pin, and one counted marker for pins that would overlap. */
export function usePinMarkers({ pins, region, selectedId, onSelect, onZoom }: PinMarkerOptions): MapMarker[] {
  const currency = useCurrency();
  const colorScheme = useThemeScheme();
  const clusterIndex = useMemo(() => createClusterIndex(pins ?? []), [pins]);
  const zoom = calculateZoom(region.longitudeDelta, useWindowDimensions().width);
  const { north, south, east, west } = getBounds(scaleRegion(region, OVERSCAN_FACTOR));

  return clusterIndex
    .getClusters([west, south, east, north], Math.round(zoom))
    .map(({ properties, geometry }) => {
      const [longitude = 0, latitude = 0] = geometry.coordinates;
      const point = { latitude, longitude };
      if ('cluster' in properties) {
        const { cluster_id: clusterId, point_count: count } = properties;
        const getExpandedSpan = (): number =>
          region.longitudeDelta / 2 ** (clusterIndex.getClusterExpansionZoom(clusterId) - zoom);
        return {
          ...point,
          key: `${clusterId}-${count}-${colorScheme}`,
          accessibilityLabel: `${count} locations. Zoom in`,
          content: <ClusterMarker count={count} />,
          onPress: () => onZoom(createRegion(point, getExpandedSpan())),
        };
      }
      const isSelected = properties.id === selectedId;
      const price = formatMoney(properties.priceMinor, currency, { omitsZeroFraction: true });
      return {
        ...point,
        key: `${properties.id}-${price}-${isSelected}-${colorScheme}`,
        accessibilityLabel: `${properties.title}, ${price} a day`,
        content: <PriceMarker label={price} isSelected={isSelected} />,
        isRaised: isSelected,
        onPress: () => onSelect(properties.id),
      };
    });
}
