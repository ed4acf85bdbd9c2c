import { Image } from 'expo-image';
import { useEffect, useRef } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import {
  type PlaybackHandle,
  type PlaybackPosition,
  usePlaybackPosition,
  usePlaybackTimer,
} from '@/components/video/playback';
import { VideoSurface } from '@/components/video/video-surface';
import type { ReelTemplateCatalog, TitleCardStyle, TrimRange } from '@/lib/api/generated';
import type { PickedMedia } from '@/lib/services';

import { type Draft, getDraftVideo, getRangeDurationMs } from '../draft';
import { FrameImage } from './frame-image';
import { findTemplate, fitFrame, getOutputAspectRatio, getPublishedRange } from './timeline';
import { type FrameSize, TitleCard } from './title-card';

type SlideshowProps = {
  photos: PickedMedia[];
  catalog: ReelTemplateCatalog;
  position: PlaybackPosition;
  isCropped: boolean;
  isPlaying: boolean;
};

function Slideshow({ photos, catalog, position, isCropped, isPlaying }: SlideshowProps) {
  const { slideDurationMs, slideFadeMs } = catalog;
  usePlaybackTimer(isPlaying, (elapsedMs) =>
    position.setPosition((position.getPosition() + elapsedMs) % (photos.length * slideDurationMs)),
  );
  return photos.map(({ uri }, index) => {
    const startMs = index * slideDurationMs;
    const opacity = position.animatedMs.interpolate({
      inputRange: [startMs, startMs + slideFadeMs],
      outputRange: [index === 0 ? 1 : 0, 1],
      extrapolate: 'clamp',
    });
    return (
      <Animated.View key={uri} style={[styles.slide, { opacity }]}>
        <Image
          source={{ uri }}
          accessibilityLabel=""
          contentFit={isCropped ? 'cover' : 'contain'}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
    );
  });
}

function getCardOpacity(
  { durationMs, fadeOutMs }: TitleCardStyle,
  range: TrimRange | null,
  position: PlaybackPosition,
): Animated.AnimatedInterpolation<number> | number {
  if (durationMs === null) return 1;
  const shownMs = Math.min(durationMs, range ? getRangeDurationMs(range) / 2 : durationMs);
  const endMs = (range?.startMs ?? 0) + shownMs;
  return position.animatedMs.interpolate({
    inputRange: [endMs - Math.min(fadeOutMs, shownMs), endMs],
    outputRange: [1, 0],
    extrapolate: 'clamp',
  });
}

type DraftPreviewProps = {
  draft: Draft;
  /** Absent for a story, and until it has loaded. */
  catalog: ReelTemplateCatalog | undefined;
  bounds: FrameSize;
  isPlaying: boolean;
  /** Holds the frame at this time of the source. Playback then starts again from the beginning. */
  stillMs: number | null;
};

/** Plays a draft as it will be published: its trimmed range or slides, cropped and titled by its template. */
export function DraftPreview({ draft, catalog, bounds, isPlaying, stillMs }: DraftPreviewProps) {
  const surfaceRef = useRef<PlaybackHandle>(null);
  const position = usePlaybackPosition();
  const video = getDraftVideo(draft);
  const template = findTemplate(draft, catalog);
  const range = getPublishedRange(draft, catalog);
  const frame = fitFrame(getOutputAspectRatio(draft, template), bounds);
  const isRunning = isPlaying && stillMs === null;
  const targetMs = stillMs ?? range?.startMs ?? 0;

  // A change of template rewinds too, because its title card shows at the start.
  useEffect(() => {
    surfaceRef.current?.seekTo(targetMs);
    position.setPosition(targetMs);
  }, [targetMs, stillMs, draft.templateId, position]);

  return (
    <View testID="draft-preview" style={frame} className="overflow-hidden rounded-card bg-surface">
      {video && (
        <VideoSurface
          key={video.uri}
          ref={surfaceRef}
          uri={video.uri}
          isPlaying={isRunning}
          isMuted={draft.isMuted}
          loop={range ?? true}
          onTimeUpdate={position.setPosition}
        />
      )}
      {!video && !catalog && <FrameImage file={draft.files[0]} />}
      {!video && catalog && (
        <Slideshow
          photos={draft.files}
          catalog={catalog}
          position={position}
          isCropped={Boolean(template?.aspectRatio)}
          isPlaying={isRunning}
        />
      )}
      {template?.titleCard && (
        <Animated.View
          key={template.id}
          style={[styles.overlay, { opacity: getCardOpacity(template.titleCard, range, position) }]}
        >
          <TitleCard style={template.titleCard} text={draft.titleCard} frame={frame} />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The renderer pads a photo with black, in every theme.
  slide: { position: 'absolute', inset: 0, backgroundColor: 'black', pointerEvents: 'none' },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
