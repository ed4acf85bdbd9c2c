import { useState } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useTimeSlider } from '@/components/video/use-time-slider';
import type { TrimRange } from '@/lib/api/generated';
import type { PickedMedia } from '@/lib/services';

import { getRangeDurationMs } from '../draft';
import { Filmstrip } from './filmstrip';

const STEP_MS = 1000;
const MARKER_WIDTH = 32;

type CoverFieldProps = {
  files: PickedMedia[];
  range: TrimRange;
  value: number;
  onChange: (coverMs: number) => void;
};

export function CoverField({ files, range, value, onChange }: CoverFieldProps) {
  const [width, setWidth] = useState(MARKER_WIDTH);
  const durationMs = getRangeDurationMs(range);
  const sliderProps = useTimeSlider({
    label: 'Cover frame',
    valueMs: value,
    minMs: range.startMs,
    maxMs: range.endMs,
    stepMs: STEP_MS,
    msPerPoint: durationMs / width,
    jumpsToTouch: true,
    onChange,
  });
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="label">Cover</Text>
        <Text variant="secondary" tone="muted">
          Drag to choose a frame
        </Text>
      </View>
      <View
        {...sliderProps}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        className="h-12"
      >
        <Filmstrip files={files} range={range} />
        <View
          style={{
            width: MARKER_WIDTH,
            left: ((value - range.startMs) / durationMs) * (width - MARKER_WIDTH),
          }}
          className="pointer-events-none absolute -inset-y-0.5 rounded-lg border-[3px] border-accent"
        />
      </View>
    </View>
  );
}
