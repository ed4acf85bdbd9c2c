import { useRef, useState, type ReactNode } from 'react';
import { Animated, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';

import {
  applyTouchMove,
  IDENTITY_TRANSFORM,
  sampleTouches,
  type TouchSample,
  type ZoomTransform,
} from './zoom';

const DOUBLE_TAP_INTERVAL_MS = 300;
const DOUBLE_TAP_TRANSFORM: ZoomTransform = { scale: 2.5, x: 0, y: 0 };
const TAP_TOLERANCE = 10;

type ZoomableViewProps = {
  /** Reports whether this view needs horizontal drags, so that the parent can suspend paging. */
  onZoomChange: (isZoomed: boolean) => void;
  children: ReactNode;
};

/** Pinch, pan and double tap for content that fills the window. */
export function ZoomableView({ onZoomChange, children }: ZoomableViewProps) {
  const viewport = useWindowDimensions();
  const [scale] = useState(() => new Animated.Value(1));
  const [offset] = useState(() => new Animated.ValueXY());
  const transformRef = useRef(IDENTITY_TRANSFORM);
  const sampleRef = useRef<TouchSample | null>(null);
  const tapOriginRef = useRef<TouchSample | null>(null);
  const lastTapTimeRef = useRef(0);

  function setTransform(transform: ZoomTransform): void {
    transformRef.current = transform;
    scale.setValue(transform.scale);
    offset.setValue({ x: transform.x, y: transform.y });
  }

  function readSample({ nativeEvent }: GestureResponderEvent): TouchSample | null {
    const [first, second] = Array.from(nativeEvent.touches, (touch) => ({ x: touch.pageX, y: touch.pageY }));
    return first ? sampleTouches(first, second ?? first, viewport) : null;
  }

  function handleTouchStart(event: GestureResponderEvent): void {
    const isPinch = event.nativeEvent.touches.length > 1;
    sampleRef.current = readSample(event);
    tapOriginRef.current = isPinch ? null : sampleRef.current;
    if (isPinch) onZoomChange(true);
  }

  function handleTouchMove(event: GestureResponderEvent): void {
    const previous = sampleRef.current;
    const current = readSample(event);
    const tapOrigin = tapOriginRef.current;
    sampleRef.current = current;
    if (!previous || !current) return;
    if (tapOrigin && Math.hypot(current.x - tapOrigin.x, current.y - tapOrigin.y) > TAP_TOLERANCE) {
      tapOriginRef.current = null;
    }
    setTransform(applyTouchMove(transformRef.current, previous, current, viewport));
  }

  function handleTouchEnd(event: GestureResponderEvent): void {
    sampleRef.current = readSample(event);
    if (sampleRef.current) return;
    if (tapOriginRef.current) {
      const isDoubleTap = Date.now() - lastTapTimeRef.current < DOUBLE_TAP_INTERVAL_MS;
      lastTapTimeRef.current = isDoubleTap ? 0 : Date.now();
      if (isDoubleTap)
        setTransform(transformRef.current.scale > 1 ? IDENTITY_TRANSFORM : DOUBLE_TAP_TRANSFORM);
    }
    onZoomChange(transformRef.current.scale > 1);
  }

  return (
    <View
      onTouchStart={handleTouchStart}
      onTouchMove={handleTouchMove}
      onTouchEnd={handleTouchEnd}
      onTouchCancel={() => onZoomChange(transformRef.current.scale > 1)}
      className="flex-1 overflow-hidden"
    >
      <Animated.View
        style={{ flex: 1, transform: [{ translateX: offset.x }, { translateY: offset.y }, { scale }] }}
      >
        {children}
      </Animated.View>
    </View>
  );
}
