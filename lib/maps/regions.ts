import type { MapPoint, MapRegion } from './types';

export const MAP_TILE_SIZE = 256;

/** The degrees that a map shows at each scale. */
export const MAP_SPANS = { street: 0.004, neighbourhood: 0.04, metropolis: 0.55, world: 100 };

export type MapBounds = { north: number; south: number; east: number; west: number };

export function createRegion({ latitude, longitude }: MapPoint, spanDegrees: number): MapRegion {
  return { latitude, longitude, latitudeDelta: spanDegrees, longitudeDelta: spanDegrees };
}

export function wrapLongitude(longitude: number): number {
  return Math.abs(longitude) <= 180 ? longitude : longitude - 360 * Math.round(longitude / 360);
}

export function scaleRegion(region: MapRegion, factor: number): MapRegion {
  return {
    ...region,
    latitudeDelta: region.latitudeDelta * factor,
    longitudeDelta: region.longitudeDelta * factor,
  };
}

/** `west` is greater than `east` when the region crosses the antimeridian. */
export function getBounds({ latitude, longitude, latitudeDelta, longitudeDelta }: MapRegion): MapBounds {
  const spansGlobe = longitudeDelta >= 360;
  return {
    north: Math.min(90, latitude + latitudeDelta / 2),
    south: Math.max(-90, latitude - latitudeDelta / 2),
    east: spansGlobe ? 180 : wrapLongitude(longitude + longitudeDelta / 2),
    west: spansGlobe ? -180 : wrapLongitude(longitude - longitudeDelta / 2),
  };
}

export function containsRegion(outer: MapRegion, inner: MapRegion): boolean {
  const latitudeOffset = Math.abs(inner.latitude - outer.latitude);
  const longitudeOffset = Math.abs(wrapLongitude(inner.longitude - outer.longitude));
  return (
    2 * latitudeOffset + inner.latitudeDelta <= outer.latitudeDelta &&
    2 * longitudeOffset + inner.longitudeDelta <= outer.longitudeDelta
  );
}

/** Returns the Web Mercator zoom level at which `longitudeDelta` fills `width` points. */
export function calculateZoom(longitudeDelta: number, width: number): number {
  return Math.log2((360 * width) / (MAP_TILE_SIZE * longitudeDelta));
}

/** Returns the area around a city, or the world without one. */
export function createStartRegion(center: MapPoint | null): MapRegion {
  return center
    ? createRegion(center, MAP_SPANS.metropolis)
    : createRegion({ latitude: 30, longitude: 0 }, MAP_SPANS.world);
}
