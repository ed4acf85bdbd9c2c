import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { OverlayBadge } from '@/components/ui/badge';
import { useReducedMotion } from '@/components/ui/use-reduced-motion';
import type { Media } from '@/lib/api/generated';
import { formatDuration } from '@/lib/format/durations';

import { MuteButton, useIsMuted } from './mute-button';
import { PlayIndicator } from './play-indicator';
import { VideoSurface } from './video-surface';

type InlineVideoProps = {
  video: Media;
  aspectRatio: number;
  /** True for the one video of a list that is on screen. */
  isActive: boolean;
  onPress: () => void;
  /** Drawn over the video. */
  children?: ReactNode;
};

/** A card's video, which loops while it is active, except under reduced motion. */
export function InlineVideo({ video, aspectRatio, isActive, onPress, children }: InlineVideoProps) {
  const isMuted = useIsMuted();
  const isMotionReduced = useReducedMotion();
  const isPlaying = isActive && !isMotionReduced;
  return (
    <View style={{ aspectRatio }} className="overflow-hidden bg-scrim">
      <Pressable role="button" aria-label="Play video" onPress={onPress} className="absolute inset-0" />
      <VideoSurface
        key={video.key}
        uri={video.url}
        poster={video}
        isLoaded={isPlaying}
        isPlaying={isPlaying}
        isMuted={isMuted}
        isCached
        loop
      />
      <OverlayBadge
        label={formatDuration(video.durationMs ?? 0)}
        className="pointer-events-none absolute right-3 top-3"
      />
      {isPlaying ? <MuteButton className="absolute bottom-2 right-2" /> : <PlayIndicator />}
      {children}
    </View>
  );
}
