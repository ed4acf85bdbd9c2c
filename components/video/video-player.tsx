import { clsx } from 'clsx';
import { useRef, useState } from 'react';
import { Pressable, View } from 'react-native';

import { getAspectRatio } from '@/components/ui/photo';
import { PhotoScrim } from '@/components/ui/photo-scrim';
import { Text } from '@/components/ui/text';
import type { Media } from '@/lib/api/generated';
import { formatDuration } from '@/lib/format/durations';

import { PlayIndicator } from './play-indicator';
import { type PlaybackHandle, usePlaybackPosition, usePositionSeconds } from './playback';
import { SeekBar } from './progress-line';
import { VideoSurface } from './video-surface';

type VideoPlayerProps = { video: Media; className?: string };

/** A video that starts on a tap, with sound and a seek bar. It holds no player until then. */
export function VideoPlayer({ video, className }: VideoPlayerProps) {
  const [state, setState] = useState<'idle' | 'playing' | 'paused'>('idle');
  const surfaceRef = useRef<PlaybackHandle>(null);
  const position = usePlaybackPosition();
  const positionSeconds = usePositionSeconds(position);
  const durationMs = video.durationMs ?? 0;
  const isPlaying = state === 'playing';

  function rewindVideo(): void {
    setState('idle');
    surfaceRef.current?.seekTo(0);
    position.setPosition(0);
  }

  return (
    <View
      style={{ aspectRatio: getAspectRatio(video) }}
      className={clsx('overflow-hidden bg-scrim', className)}
    >
      <Pressable
        role="button"
        aria-label={isPlaying ? 'Pause video' : 'Play video'}
        onPress={() => setState(isPlaying ? 'paused' : 'playing')}
        className="absolute inset-0"
      />
      <VideoSurface
        key={video.key}
        ref={surfaceRef}
        uri={video.url}
        poster={video}
        contentFit="contain"
        isLoaded={state !== 'idle'}
        isPlaying={isPlaying}
        isMuted={false}
        onTimeUpdate={position.setPosition}
        onEnd={rewindVideo}
      />
      <PhotoScrim edge="bottom" className="h-16" />
      {!isPlaying && <PlayIndicator />}
      <View className="absolute inset-x-3 bottom-0 flex-row items-center gap-3">
        <View className="flex-1">
          <SeekBar
            position={position}
            durationMs={durationMs}
            onSeek={(positionMs) => surfaceRef.current?.seekTo(positionMs)}
          />
        </View>
        <Text variant="small" tone="onPhoto" isTabular>
          {formatDuration(positionSeconds * 1000)} / {formatDuration(durationMs)}
        </Text>
      </View>
    </View>
  );
}
