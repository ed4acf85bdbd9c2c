import { View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { applyOpacity } from '@/constants/theme';
import { useThemeColors } from '@/hooks/use-theme';
import { createRegion, MAP_SPANS } from '@/lib/maps/regions';
import type { MapPoint } from '@/lib/maps/types';

import { isMapAvailable, MapFrame } from './map-frame';
import { AddressMarker } from './markers';

/** The server keeps a location's public point within this distance of its address. */
const AREA_RADIUS_METERS = 800;
const AREA_OPACITY = 0.22;

/** A still map of an exact point, or of the area around an approximate one. A build without a map shows nothing. */
export function PointMap({ point: { latitude, longitude }, isExact }: { point: MapPoint; isExact: boolean }) {
  const { accent } = useThemeColors();
  if (!isMapAvailable()) return null;

  const center = { latitude, longitude };
  const marker = { ...center, key: 'address', accessibilityLabel: 'The address', content: <AddressMarker /> };
  const circle = {
    center,
    radiusMeters: AREA_RADIUS_METERS,
    strokeColor: accent,
    fillColor: applyOpacity(accent, AREA_OPACITY),
  };
  return (
    <View className="h-48 overflow-hidden rounded-card border border-border bg-surface-muted">
      <MapFrame
        key={`${latitude},${longitude}`}
        isStatic
        initialRegion={createRegion(center, isExact ? MAP_SPANS.street : MAP_SPANS.neighbourhood)}
        {...(isExact ? { markers: [marker] } : { circle })}
        fallback={<EmptyState title="The map isn't available" />}
      />
    </View>
  );
}
