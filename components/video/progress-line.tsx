import { useState } from 'react';
import { Animated, View } from 'react-native';

import { useThemeColors } from '@/hooks/use-theme';

import { type PlaybackPosition, usePositionSeconds } from './playback';
import { useTimeSlider } from './use-time-slider';

const SEEK_STEP_MS = 5000;

type ProgressLineProps = { position: PlaybackPosition; durationMs: number };

export function ProgressLine({ position, durationMs }: ProgressLineProps) {
  const backgroundColor = useThemeColors().onPhoto;
  const scaleX = position.animatedMs.interpolate({
    inputRange: [0, Math.max(durationMs, 1)],
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });
  return (
    <View className="pointer-events-none h-[3px] overflow-hidden rounded-full bg-on-photo/30">
      <Animated.View style={{ flex: 1, backgroundColor, transformOrigin: 'left', transform: [{ scaleX }] }} />
    </View>
  );
}

type SeekBarProps = ProgressLineProps & { onSeek: (positionMs: number) => void };

/** A progress line that can be dragged. */
export function SeekBar({ position, durationMs, onSeek }: SeekBarProps) {
  const [width, setWidth] = useState(1);
  const sliderProps = useTimeSlider({
    label: 'Playback position',
    valueMs: usePositionSeconds(position) * 1000,
    minMs: 0,
    maxMs: durationMs,
    stepMs: SEEK_STEP_MS,
    msPerPoint: durationMs / width,
    jumpsToTouch: true,
    onChange(positionMs) {
      position.setPosition(positionMs);
      onSeek(positionMs);
    },
  });
  return (
    <View
      {...sliderProps}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      className="h-11 justify-center"
    >
      <ProgressLine position={position} durationMs={durationMs} />
    </View>
  );
}
