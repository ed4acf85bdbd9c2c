import type { ReactElement, Ref } from 'react';

import type { ColorScheme } from '@/constants/theme';

export type MapPoint = { latitude: number; longitude: number };

/** A centre, and the degrees that are visible around it. */
export type MapRegion = MapPoint & { latitudeDelta: number; longitudeDelta: number };

export type MapMarker = MapPoint & {
  /** Must change whenever `content` does: a phone draws the content once, into a bitmap. */
  key: string;
  accessibilityLabel: string;
  /** Centred on the point. */
  content: ReactElement;
  isRaised?: boolean;
  onPress?: () => void;
};

export type MapCircle = { center: MapPoint; radiusMeters: number; fillColor: string; strokeColor: string };

export type MapHandle = { animateToRegion: (region: MapRegion) => void };

/** A map view fills its parent. */
export type MapViewProps = {
  ref?: Ref<MapHandle>;
  initialRegion: MapRegion;
  colorScheme: ColorScheme;
  markers?: MapMarker[];
  circle?: MapCircle;
  /** A static map ignores gestures, so that it can sit in a scrolling screen. */
  isStatic?: boolean;
  /** Called when the map comes to rest. */
  onRegionChange?: (region: MapRegion) => void;
  /** Called for a tap beside the markers. */
  onPress?: () => void;
  /** Called when the map has drawn its tiles. */
  onLoad: () => void;
};
