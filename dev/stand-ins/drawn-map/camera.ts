import { calculateZoom, MAP_TILE_SIZE, wrapLongitude } from '@/lib/maps/regions';
import type { MapPoint, MapRegion } from '@/lib/maps/types';

const MIN_ZOOM = 2;
const MAX_ZOOM = 18;

export type Position = { x: number; y: number };
export type Size = { width: number; height: number };

/** The centre in Web Mercator units, which run from 0 to 1, and the zoom level. */
export type Camera = Position & { zoom: number };

export function projectPoint({ latitude, longitude }: MapPoint): Position {
  const mercatorY = Math.asinh(Math.tan((latitude * Math.PI) / 180));
  return { x: longitude / 360 + 0.5, y: 0.5 - mercatorY / (2 * Math.PI) };
}

function getLatitude(y: number): number {
  return (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI;
}

function clampZoom(zoom: number): number {
  return Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom));
}

/** Returns the width of the whole world in pixels. */
export function getScale({ zoom }: Camera): number {
  return MAP_TILE_SIZE * 2 ** zoom;
}

export function fitRegion(region: MapRegion, size: Size): Camera {
  return { ...projectPoint(region), zoom: clampZoom(calculateZoom(region.longitudeDelta, size.width)) };
}

export function getRegion(camera: Camera, { width, height }: Size): MapRegion {
  const halfHeight = height / 2 / getScale(camera);
  return {
    latitude: getLatitude(camera.y),
    longitude: wrapLongitude((camera.x - 0.5) * 360),
    latitudeDelta: getLatitude(camera.y - halfHeight) - getLatitude(camera.y + halfHeight),
    longitudeDelta: (360 * width) / getScale(camera),
  };
}

export function toScreenPosition({ x, y }: Position, camera: Camera, size: Size): Position {
  const scale = getScale(camera);
  return { x: (x - camera.x) * scale + size.width / 2, y: (y - camera.y) * scale + size.height / 2 };
}

export function panCamera(camera: Camera, offset: Position): Camera {
  const scale = getScale(camera);
  return { ...camera, x: camera.x - offset.x / scale, y: camera.y - offset.y / scale };
}

export function zoomCamera(camera: Camera, levelCount: number): Camera {
  return { ...camera, zoom: clampZoom(camera.zoom + levelCount) };
}
