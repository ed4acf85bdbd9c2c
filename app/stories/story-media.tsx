import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { getImageSource, Photo } from '@/components/ui/photo';
import { Spinner } from '@/components/ui/progress';
import { getFullScreenFit } from '@/components/video/content-fit';
import { useIsMuted } from '@/components/video/mute-button';
import { type PlaybackPosition, usePlaybackTimer } from '@/components/video/playback';
import { VideoSurface } from '@/components/video/video-surface';
import type { Media } from '@/lib/api/generated';

export const PHOTO_DURATION_MS = 5000;
const STORY_ASPECT_RATIO = 9 / 16;

type StoryMediaProps = { media: Media; position: PlaybackPosition; isPlaying: boolean; onEnd: () => void };

/** Its time runs only once the photo shows. */
function StoryPhoto({ media, position, isPlaying, onEnd }: StoryMediaProps) {
  const [state, setState] = useState<'loading' | 'loaded' | 'failed' | 'ended'>('loading');

  usePlaybackTimer(isPlaying && state === 'loaded', (elapsedMs) => {
    position.setPosition(position.getPosition() + elapsedMs);
    if (position.getPosition() < PHOTO_DURATION_MS) return;
    setState('ended');
    onEnd();
  });

  if (state === 'failed') {
    return (
      <Button
        label="Load photo again"
        icon="refresh"
        variant="secondary"
        size="medium"
        onPress={() => setState('loading')}
        className="absolute top-1/2 self-center"
      />
    );
  }
  return (
    <View className="pointer-events-none absolute inset-0 justify-center">
      <Image
        testID="story-photo"
        source={getImageSource(media, 'display')}
        accessibilityLabel=""
        contentFit={getFullScreenFit(media, STORY_ASPECT_RATIO)}
        cachePolicy="memory"
        onLoad={() => setState((previous) => (previous === 'loading' ? 'loaded' : previous))}
        onError={() => setState('failed')}
        style={StyleSheet.absoluteFill}
      />
      {state === 'loading' && <Spinner tone="onPhoto" />}
    </View>
  );
}

/** A story over a blur of its own colours. Nothing is cached on disk, where it would outlive the story. */
export function StoryMedia(props: StoryMediaProps) {
  const { media, position, isPlaying, onEnd } = props;
  const isMuted = useIsMuted();
  return (
    <>
      <Photo
        photo={{ key: media.key, placeholder: media.placeholder }}
        className="pointer-events-none absolute inset-0 opacity-60"
      />
      {media.kind === 'image' ? (
        <StoryPhoto {...props} />
      ) : (
        <VideoSurface
          uri={media.url}
          contentFit={getFullScreenFit(media, STORY_ASPECT_RATIO)}
          isPlaying={isPlaying}
          isMuted={isMuted}
          onTimeUpdate={position.setPosition}
          onEnd={onEnd}
        />
      )}
    </>
  );
}
