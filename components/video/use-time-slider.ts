import { useRef } from 'react';
import type { ViewProps } from 'react-native';

import { formatDuration } from '@/lib/format/durations';

type TimeSliderOptions = {
  label: string;
  valueMs: number;
  minMs: number;
  maxMs: number;
  /** The change for one increment or decrement of a screen reader. */
  stepMs: number;
  msPerPoint: number;
  /** Starts a drag at the touched point. The view must span `minMs` to `maxMs`, and its children ignore touches. */
  jumpsToTouch?: boolean;
  onChange: (valueMs: number) => void;
  onDragChange?: (isDragging: boolean) => void;
};

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Returns the props that make a View a horizontal slider over time, for touch and for screen readers. */
export function useTimeSlider(options: TimeSliderOptions): ViewProps {
  const { label, valueMs, minMs, maxMs, stepMs, msPerPoint, jumpsToTouch, onChange, onDragChange } = options;
  const dragOriginRef = useRef({ pageX: 0, valueMs: 0 });
  const changeValue = (newValueMs: number): void =>
    onChange(clampValue(Math.round(newValueMs), minMs, maxMs));

  return {
    accessible: true,
    role: 'slider',
    'aria-label': label,
    'aria-valuemin': Math.round(minMs),
    'aria-valuemax': Math.round(maxMs),
    'aria-valuenow': Math.round(valueMs),
    'aria-valuetext': formatDuration(valueMs),
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      changeValue(valueMs + (nativeEvent.actionName === 'increment' ? stepMs : -stepMs)),
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent: { pageX, locationX } }) {
      dragOriginRef.current = { pageX, valueMs: jumpsToTouch ? minMs + locationX * msPerPoint : valueMs };
      onDragChange?.(true);
      changeValue(dragOriginRef.current.valueMs);
      // On Android, true keeps an enclosing scroll view from taking over the touch.
      return true;
    },
    onResponderMove({ nativeEvent: { pageX } }) {
      changeValue(dragOriginRef.current.valueMs + (pageX - dragOriginRef.current.pageX) * msPerPoint);
    },
    onResponderRelease: () => onDragChange?.(false),
    onResponderTerminate: () => onDragChange?.(false),
  };
}
