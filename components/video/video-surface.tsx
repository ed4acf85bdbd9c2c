import { useIsFocused } from '@react-navigation/native';
import type { VideoPlayer } from 'expo-video';
import { type Ref, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Photo, type PhotoSource } from '@/components/ui/photo';
import { Spinner } from '@/components/ui/progress';
import { Text } from '@/components/ui/text';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useIsOnline } from '@/hooks/use-is-online';
import { OFFLINE_MESSAGE } from '@/lib/api/error-messages';

import { type PlaybackHandle, useIsAppActive } from './playback';
import { acquirePlayer, configurePlayer } from './player-pool';
import { type PlaybackProps, PlayerView } from './player-view';

const SPINNER_DELAY_MS = 600;

type VideoSurfaceProps = PlaybackProps & {
  uri: string | null;
  /** Shown until the first frame. */
  poster?: PhotoSource;
  /** Holds one of the pooled players. With `isPlaying` false, it preloads the video. */
  isLoaded?: boolean;
  /** Keeps a remote video in the disk cache. */
  isCached?: boolean;
  ref?: Ref<PlaybackHandle>;
};

function PlaybackError({ onRetry }: { onRetry: () => void }) {
  const isOnline = useIsOnline();
  return (
    <View className="absolute inset-x-2 top-1/3 items-center">
      <View className="items-center gap-3 rounded-card bg-scrim/80 p-4">
        <Text variant="label" tone="onPhoto" className="text-center">
          {isOnline ? "This video couldn't be played." : OFFLINE_MESSAGE}
        </Text>
        <Button label="Play again" icon="refresh" variant="onPhoto" size="medium" onPress={onRetry} />
      </View>
    </View>
  );
}

/**
 * Fills its parent with a video. It releases its player while the screen is covered, and resumes from the same
 * position. Give it a `key` where `uri` can become another video.
 */
export function VideoSurface({
  uri,
  poster,
  isLoaded = true,
  isCached = false,
  contentFit = 'cover',
  isPlaying,
  onTimeUpdate,
  ref,
  ...playbackProps
}: VideoSurfaceProps) {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [loaded, setLoaded] = useState<{ player: VideoPlayer; uri: string } | null>(null);
  const [hasFrame, setHasFrame] = useState(false);
  const [isBuffering, setIsBuffering] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const positionMsRef = useRef(0);
  const needsPlayer = isLoaded && isFocused && !hasFailed;
  const player = needsPlayer && loaded?.uri === uri ? loaded.player : null;
  const isWaiting = useDebouncedValue(
    needsPlayer && isPlaying && (isBuffering || !hasFrame),
    SPINNER_DELAY_MS,
  );

  useEffect(() => {
    if (!needsPlayer || !uri) return undefined;
    let isReleased = false;
    let subscription: { remove: () => void } | undefined;
    const releasePlayer = acquirePlayer((acquiredPlayer) => {
      subscription = acquiredPlayer.addListener('statusChange', ({ status }) => {
        setIsBuffering(status === 'loading');
        if (status === 'error') setHasFailed(true);
      });
      acquiredPlayer.replaceAsync({ uri, useCaching: isCached }).then(
        () => !isReleased && setLoaded({ player: acquiredPlayer, uri }),
        () => !isReleased && setHasFailed(true),
      );
    });
    return () => {
      isReleased = true;
      subscription?.remove();
      releasePlayer();
      setLoaded(null);
      setHasFrame(false);
      setIsBuffering(false);
    };
  }, [needsPlayer, uri, isCached]);

  useEffect(() => {
    if (player && positionMsRef.current > 0)
      configurePlayer(player, { currentTime: positionMsRef.current / 1000 });
  }, [player]);

  useImperativeHandle(ref, () => ({
    seekTo(positionMs) {
      positionMsRef.current = positionMs;
      if (player) configurePlayer(player, { currentTime: positionMs / 1000 });
    },
  }));

  function handleTimeUpdate(positionMs: number): void {
    if (!hasFrame) return;
    positionMsRef.current = positionMs;
    onTimeUpdate?.(positionMs);
  }

  return (
    <>
      <View className="pointer-events-none absolute inset-0 items-center justify-center">
        {player && (
          <PlayerView
            {...playbackProps}
            player={player}
            contentFit={contentFit}
            isPlaying={isPlaying && isAppActive}
            onTimeUpdate={handleTimeUpdate}
            onFirstFrame={() => setHasFrame(true)}
          />
        )}
        {poster && !hasFrame && <Photo photo={poster} contentFit={contentFit} className="absolute inset-0" />}
        {isWaiting && <Spinner accessibilityLabel="Loading video" tone="onPhoto" className="absolute" />}
      </View>
      {hasFailed && <PlaybackError onRetry={() => setHasFailed(false)} />}
    </>
  );
}
