import { clsx } from 'clsx';
import { useState } from 'react';
import { View, type ViewProps } from 'react-native';

import { Note } from '@/components/ui/banner';
import { TextAction } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useTimeSlider } from '@/components/video/use-time-slider';
import type { PostKind, TrimRange } from '@/lib/api/generated';
import { formatDuration } from '@/lib/format/durations';
import type { PickedMedia } from '@/lib/services';

import { getRangeDurationMs, KIND_RULES } from '../draft';
import { Filmstrip } from './filmstrip';

const MIN_DURATION_MS = 1000;
const STEP_MS = 1000;
const HANDLE_TARGET_WIDTH = 44;
/** The room on each side of the filmstrip, into which a handle's touch target reaches. */
const TRACK_INSET = 30;

type TrimHandleProps = { edge: 'start' | 'end'; x: number; isInvalid: boolean; sliderProps: ViewProps };

/** Sits outside the kept range, so that both handles stay apart however short it is. */
function TrimHandle({ edge, x, isInvalid, sliderProps }: TrimHandleProps) {
  const left = edge === 'start' ? x : x + 2 * TRACK_INSET - HANDLE_TARGET_WIDTH;
  return (
    <View
      {...sliderProps}
      style={{ left, width: HANDLE_TARGET_WIDTH }}
      className="absolute inset-y-0 items-center"
    >
      <View
        className={clsx(
          'pointer-events-none w-3.5 flex-1 items-center justify-center',
          edge === 'start' ? 'left-px rounded-l-lg' : 'right-px rounded-r-lg',
          isInvalid ? 'bg-danger' : 'bg-accent',
        )}
      >
        <View className="h-4 w-0.5 rounded-full bg-on-accent" />
      </View>
    </View>
  );
}

type TrimFieldProps = {
  kind: PostKind;
  video: PickedMedia;
  value: TrimRange;
  onChange: (range: TrimRange) => void;
  /** Receives the time under the dragged handle, and null when the drag ends. */
  onScrub: (timeMs: number | null) => void;
};

/** Spans the screen's width, and adds its own gutter. */
export function TrimField({ kind, video, value, onChange, onScrub }: TrimFieldProps) {
  const [trackWidth, setTrackWidth] = useState(1);
  const [isDragging, setIsDragging] = useState(false);
  const { maxDurationMs, maxDurationLabel, noun } = KIND_RULES[kind];
  const { startMs, endMs } = value;
  const sourceMs = video.durationMs ?? endMs;
  const durationMs = getRangeDurationMs(value);
  const minDurationMs = Math.min(MIN_DURATION_MS, sourceMs);
  const isTooLong = durationMs > maxDurationMs;
  const msPerPoint = sourceMs / trackWidth;
  const startX = startMs / msPerPoint;
  const endX = endMs / msPerPoint;

  function changeRange(range: TrimRange, shownMs: number): void {
    onChange(range);
    if (isDragging) onScrub(shownMs);
  }

  function handleDragChange(isNowDragging: boolean): void {
    setIsDragging(isNowDragging);
    if (!isNowDragging) onScrub(null);
  }

  const sliderOptions = { stepMs: STEP_MS, msPerPoint, onDragChange: handleDragChange };
  const startProps = useTimeSlider({
    ...sliderOptions,
    label: 'Trim start',
    valueMs: startMs,
    minMs: 0,
    maxMs: endMs - minDurationMs,
    onChange: (timeMs) => changeRange({ startMs: timeMs, endMs }, timeMs),
  });
  const endProps = useTimeSlider({
    ...sliderOptions,
    label: 'Trim end',
    valueMs: endMs,
    minMs: startMs + minDurationMs,
    maxMs: sourceMs,
    onChange: (timeMs) => changeRange({ startMs, endMs: timeMs }, timeMs),
  });
  const rangeProps = useTimeSlider({
    ...sliderOptions,
    label: 'Move selection',
    valueMs: startMs,
    minMs: 0,
    maxMs: sourceMs - durationMs,
    onChange: (timeMs) => changeRange({ startMs: timeMs, endMs: timeMs + durationMs }, timeMs),
  });

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-4">
        <Text weight="bold" role="heading">
          Trim
        </Text>
        <Text variant="secondary" tone={isTooLong ? 'danger' : 'muted'} isTabular>
          {`${formatDuration(startMs)} – ${formatDuration(endMs)} · ${Math.ceil(durationMs / 1000)} s of ${maxDurationMs / 1000} s`}
        </Text>
      </View>
      {/* The margin keeps the handles out of the screen's edges, where a drag is Android's back gesture. */}
      <View className="mx-5 h-[52px]">
        <View
          onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
          style={{ marginHorizontal: TRACK_INSET }}
          className="flex-1"
        >
          <Filmstrip files={[video]} range={{ startMs: 0, endMs: sourceMs }} />
          <View style={{ width: startX }} className="absolute inset-y-0 left-0 bg-background/70" />
          <View style={{ left: endX }} className="absolute inset-y-0 right-0 bg-background/70" />
          <View
            {...rangeProps}
            style={{ left: startX, width: endX - startX }}
            className={clsx(
              'absolute inset-y-0 border-y-[3px]',
              isTooLong ? 'border-danger' : 'border-accent',
            )}
          />
        </View>
        <TrimHandle edge="start" x={startX} isInvalid={isTooLong} sliderProps={startProps} />
        <TrimHandle edge="end" x={endX} isInvalid={isTooLong} sliderProps={endProps} />
      </View>
      {isTooLong && (
        <View aria-live="polite" className="flex-row items-center gap-3 px-4">
          <Note
            icon="cut-outline"
            tone="danger"
            message={`Trim your ${noun} to ${maxDurationLabel} or less to publish it.`}
            className="flex-1"
          />
          <TextAction
            label="Trim to fit"
            onPress={() => onChange({ startMs, endMs: startMs + maxDurationMs })}
          />
        </View>
      )}
    </View>
  );
}
