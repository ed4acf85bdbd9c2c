import Constants from 'expo-constants';
import { type ComponentType, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, PROVIDER_GOOGLE } from 'react-native-maps';

import type { MapMarker, MapViewProps } from '@/lib/maps/types';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const MARKER_DRAW_DURATION_MS = 600;

function ContentMarker({ marker }: { marker: MapMarker }) {
  // A marker that tracks its view is redrawn on every frame, so tracking ends once the content is drawn.
  const [tracksViewChanges, setTracksViewChanges] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setTracksViewChanges(false), MARKER_DRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={{ latitude: marker.latitude, longitude: marker.longitude }}
      anchor={CENTER_ANCHOR}
      zIndex={marker.isRaised ? 1 : 0}
      tracksViewChanges={tracksViewChanges}
      accessibilityLabel={marker.accessibilityLabel}
      stopPropagation
      onPress={marker.onPress}
    >
      {/* The marker is sized from its native children, and a flattened root would lose its padding. */}
      <View collapsable={false}>{marker.content}</View>
    </Marker>
  );
}

export function GoogleMapView({ ref, markers, circle, isStatic = false, ...props }: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  useImperativeHandle(ref, () => ({ animateToRegion: (region) => mapRef.current?.animateToRegion(region) }));

  return (
    <MapView
      ref={mapRef}
      testID="google-map"
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={props.initialRegion}
      userInterfaceStyle={props.colorScheme}
      pointerEvents={isStatic ? 'none' : 'auto'}
      scrollEnabled={!isStatic}
      zoomEnabled={!isStatic}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapLoaded={props.onLoad}
      onRegionChangeComplete={(region) => props.onRegionChange?.(region)}
      onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && props.onPress?.()}
    >
      {circle && (
        <Circle
          center={circle.center}
          radius={circle.radiusMeters}
          fillColor={circle.fillColor}
          strokeColor={circle.strokeColor}
          strokeWidth={2}
        />
      )}
      {markers?.map((marker) => (
        <ContentMarker key={marker.key} marker={marker} />
      ))}
    </MapView>
  );
}

/** Returns null for a build without this platform's API key, in which the Maps SDK would crash. */
export function getDeviceMapView(): ComponentType<MapViewProps> | null {
  return Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] === true ? GoogleMapView : null;
}
