import { type VideoPlayer, VideoView } from 'expo-video';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';

import type { TrimRange } from '@/lib/api/generated';

import { TIME_UPDATE_INTERVAL_MS } from './playback';
import { configurePlayer } from './player-pool';

export type PlaybackProps = {
  isPlaying: boolean;
  isMuted: boolean;
  /** True repeats the whole video, and a range repeats that part. */
  loop?: boolean | TrimRange;
  contentFit?: 'cover' | 'contain';
  onTimeUpdate?: (positionMs: number) => void;
  onEnd?: () => void;
};

type PlayerViewProps = PlaybackProps & {
  player: VideoPlayer;
  onFirstFrame: () => void;
};

/** Shows a loaded player, and keeps it in step with the props. */
export function PlayerView({
  player,
  isPlaying,
  isMuted,
  loop = false,
  contentFit,
  onTimeUpdate,
  onEnd,
  onFirstFrame,
}: PlayerViewProps) {
  const loopRange = typeof loop === 'object' ? loop : null;
  const isLooping = loop === true;

  const handleEnd = useEffectEvent(() => {
    if (!isPlaying) return;
    onEnd?.();
    if (!loopRange) return;
    configurePlayer(player, { currentTime: loopRange.startMs / 1000 });
    player.play();
  });

  const handleTimeUpdate = useEffectEvent((positionMs: number) => {
    if (loopRange && positionMs >= loopRange.endMs) handleEnd();
    else if (isPlaying) onTimeUpdate?.(positionMs);
  });

  useEffect(() => {
    const subscriptions = [
      player.addListener('timeUpdate', ({ currentTime }) => handleTimeUpdate(currentTime * 1000)),
      player.addListener('playToEnd', () => handleEnd()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [player]);

  useEffect(() => {
    configurePlayer(player, { muted: isMuted, loop: isLooping });
  }, [player, isMuted, isLooping]);

  useEffect(() => {
    configurePlayer(player, { timeUpdateEventInterval: isPlaying ? TIME_UPDATE_INTERVAL_MS / 1000 : 0 });
    if (isPlaying) player.play();
    else player.pause();
  }, [player, isPlaying]);

  return (
    <VideoView
      player={player}
      contentFit={contentFit}
      nativeControls={false}
      // Android's default SurfaceView ignores clipping and transforms, and shows through overlapping videos.
      surfaceType="textureView"
      // iOS otherwise adds a Live Text button to a paused frame.
      allowsVideoFrameAnalysis={false}
      playsInline
      onFirstFrameRender={onFirstFrame}
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
