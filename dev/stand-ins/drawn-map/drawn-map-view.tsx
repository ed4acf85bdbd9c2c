import { type PointerEvent, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import type { MapMarker, MapViewProps } from '@/lib/maps/types';

import {
  type Camera,
  fitRegion,
  getRegion,
  panCamera,
  type Position,
  projectPoint,
  type Size,
  toScreenPosition,
  zoomCamera,
} from './camera';
import { drawMap } from './drawing';

const REST_DELAY_MS = 120;
const TAP_TOLERANCE_PIXELS = 4;
const WHEEL_PIXELS_PER_LEVEL = 250;

function DrawnMarker({ marker, position }: { marker: MapMarker; position: Position }) {
  return (
    <Pressable
      role={marker.onPress ? 'button' : 'img'}
      aria-label={marker.accessibilityLabel}
      onPress={marker.onPress}
      style={[styles.marker, { left: position.x, top: position.y, zIndex: marker.isRaised ? 1 : 0 }]}
    >
      {marker.content}
    </Pressable>
  );
}

function SizedMap({
  ref,
  size,
  colorScheme,
  circle,
  markers = [],
  isStatic,
  ...props
}: MapViewProps & { size: Size }) {
  const [camera, setCamera] = useState<Camera>(() => fitRegion(props.initialRegion, size));
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const dragRef = useRef<{ start: Position; camera: Camera } | null>(null);
  useImperativeHandle(ref, () => ({ animateToRegion: (region) => setCamera(fitRegion(region, size)) }));

  useEffect(
    () => drawMap(canvasRef.current!, { camera, size, colorScheme, circle }),
    [camera, size, colorScheme, circle],
  );

  const reportRest = useEffectEvent(() => {
    props.onLoad();
    props.onRegionChange?.(getRegion(camera, size));
  });
  useEffect(() => {
    const timer = setTimeout(() => reportRest(), REST_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera]);

  function startDrag(event: PointerEvent): void {
    event.currentTarget.setPointerCapture(event.pointerId);
    dragRef.current = { start: { x: event.clientX, y: event.clientY }, camera };
  }

  function continueDrag({ clientX, clientY }: PointerEvent): void {
    const drag = dragRef.current;
    if (drag) setCamera(panCamera(drag.camera, { x: clientX - drag.start.x, y: clientY - drag.start.y }));
  }

  function endDrag({ clientX, clientY }: PointerEvent): void {
    const start = dragRef.current?.start;
    dragRef.current = null;
    if (start && Math.hypot(clientX - start.x, clientY - start.y) < TAP_TOLERANCE_PIXELS) props.onPress?.();
  }

  const changeZoom = (levelCount: number): void =>
    setCamera((oldCamera) => zoomCamera(oldCamera, levelCount));
  const visibleMarkers = markers
    .map((marker) => ({ marker, position: toScreenPosition(projectPoint(marker), camera, size) }))
    .filter(({ position: { x, y } }) => x >= 0 && x <= size.width && y >= 0 && y <= size.height);

  return (
    <>
      <canvas
        ref={canvasRef}
        data-testid="drawn-map"
        style={{ ...size, touchAction: 'none', cursor: 'grab', pointerEvents: isStatic ? 'none' : 'auto' }}
        onPointerDown={startDrag}
        onPointerMove={continueDrag}
        onPointerUp={endDrag}
        onWheel={({ deltaY }) => changeZoom(-deltaY / WHEEL_PIXELS_PER_LEVEL)}
      />
      {visibleMarkers.map((placedMarker) => (
        <DrawnMarker key={placedMarker.marker.key} {...placedMarker} />
      ))}
      {!isStatic && (
        <View style={styles.zoomControls}>
          <IconButton icon="add" accessibilityLabel="Zoom in" onPress={() => changeZoom(1)} />
          <IconButton icon="remove" accessibilityLabel="Zoom out" onPress={() => changeZoom(-1)} />
        </View>
      )}
    </>
  );
}

/** The preview's map: invented streets on real coordinates. Drag to pan; use the wheel or the buttons to zoom. */
export function DrawnMapView(props: MapViewProps) {
  const [size, setSize] = useState<Size>();
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.frame]}
      // A screen that another one covers reports a width of 0.
      onLayout={({
        nativeEvent: {
          layout: { width, height },
        },
      }) => width > 0 && setSize({ width, height })}
    >
      {size && <SizedMap {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  marker: { position: 'absolute', transform: [{ translateX: '-50%' }, { translateY: '-50%' }] },
  zoomControls: { position: 'absolute', top: 12, left: 12, gap: 6, zIndex: 2 },
});
