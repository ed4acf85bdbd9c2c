import { type ReactNode, useRef, useState } from 'react';
import { Animated, type GestureResponderEvent } from 'react-native';

const DRAG_START_DISTANCE = 14;
const SIDEWAYS_DISTANCE = 60;
const CLOSE_DISTANCE = 110;

type SwipeAreaProps = {
  /** Set it to false while a child shows a sheet, whose touches also arrive here. */
  isEnabled: boolean;
  onSwipeDown: () => void;
  /** Receives 1 for a swipe to the left. */
  onSwipeSideways: (offset: 1 | -1) => void;
  onDragChange: (isDragging: boolean) => void;
  children: ReactNode;
};

/** Takes over a touch from its children once it moves, and follows it downwards. */
export function SwipeArea({
  isEnabled,
  onSwipeDown,
  onSwipeSideways,
  onDragChange,
  children,
}: SwipeAreaProps) {
  const [translateY] = useState(() => new Animated.Value(0));
  const originRef = useRef({ x: 0, y: 0 });
  const scale = translateY.interpolate({ inputRange: [0, 600], outputRange: [1, 0.8], extrapolate: 'clamp' });

  function measureDrag({ nativeEvent }: GestureResponderEvent): { x: number; y: number } {
    return { x: nativeEvent.pageX - originRef.current.x, y: nativeEvent.pageY - originRef.current.y };
  }

  function cancelDrag(): void {
    onDragChange(false);
    Animated.spring(translateY, { toValue: 0, useNativeDriver: true }).start();
  }

  function finishDrag(event: GestureResponderEvent): void {
    const { x, y } = measureDrag(event);
    if (y > CLOSE_DISTANCE && y > Math.abs(x)) {
      onSwipeDown();
      return;
    }
    cancelDrag();
    if (Math.abs(x) > SIDEWAYS_DISTANCE) onSwipeSideways(x < 0 ? 1 : -1);
  }

  return (
    <Animated.View
      testID="story-swipe-area"
      style={{ flex: 1, transform: [{ translateY }, { scale }] }}
      onStartShouldSetResponderCapture={({ nativeEvent }) => {
        originRef.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
        return false;
      }}
      onMoveShouldSetResponder={(event) => {
        const { x, y } = measureDrag(event);
        return isEnabled && Math.hypot(x, y) > DRAG_START_DISTANCE;
      }}
      onResponderGrant={() => onDragChange(true)}
      onResponderMove={(event) => translateY.setValue(Math.max(measureDrag(event).y, 0))}
      onResponderRelease={finishDrag}
      onResponderTerminate={cancelDrag}
    >
      {children}
    </Animated.View>
  );
}
