import { clsx } from 'clsx';
import { useRef, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { PhotoScrim } from '@/components/ui/photo-scrim';
import { PlayIndicator } from '@/components/video/play-indicator';
import { type PlaybackHandle, usePauseToggle, usePlaybackPosition } from '@/components/video/playback';
import { SeekBar } from '@/components/video/progress-line';
import { VideoSurface } from '@/components/video/video-surface';
import type { Applicant, Media } from '@/lib/api/generated';

import { DELETED_REEL_MESSAGE } from '../casting-labels';

type PlaybackOptions = { isPlaying: boolean; onEnd: () => void };

function ReviewVideo({ video, isPlaying, onEnd }: PlaybackOptions & { video: Media }) {
  const { isPaused, togglePause } = usePauseToggle();
  const surfaceRef = useRef<PlaybackHandle>(null);
  const position = usePlaybackPosition();

  function handleEnd(): void {
    togglePause();
    surfaceRef.current?.seekTo(0);
    position.setPosition(0);
    onEnd();
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={isPaused ? 'Play video' : 'Pause video'}
        onPress={togglePause}
        className="absolute inset-0"
      />
      <VideoSurface
        ref={surfaceRef}
        uri={video.url}
        poster={video}
        contentFit="contain"
        isPlaying={isPlaying && !isPaused}
        isMuted={false}
        onTimeUpdate={position.setPosition}
        onEnd={handleEnd}
      />
      <PhotoScrim edge="bottom" className="h-16" />
      {isPaused && <PlayIndicator />}
      <View className="absolute inset-x-4 bottom-0">
        <SeekBar
          position={position}
          durationMs={video.durationMs ?? 0}
          onSeek={(positionMs) => surfaceRef.current?.seekTo(positionMs)}
        />
      </View>
    </>
  );
}

function MissingVideo({ video }: { video: Media | null }) {
  if (!video)
    return <EmptyState icon="videocam-off-outline" title="No demo reel" message={DELETED_REEL_MESSAGE} />;
  if (video.failureCode) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="This self-tape can't be played"
        message="Message the applicant to ask for another."
      />
    );
  }
  return (
    <EmptyState
      icon="hourglass-outline"
      title="This self-tape is being prepared"
      message="Check back in a few minutes."
    />
  );
}

type ApplicantVideosProps = PlaybackOptions & {
  applicant: Applicant;
  /** False for the next applicant, whose first video loads unseen. */
  isVisible: boolean;
};

/** Plays the self-tape and then the demo reel, and calls `onEnd` after the last of them. */
export function ApplicantVideos({ applicant, isVisible, isPlaying, onEnd }: ApplicantVideosProps) {
  const { selfTape, demoReel } = applicant;
  const [showsSelfTape, setShowsSelfTape] = useState(Boolean(selfTape?.url));
  const video = showsSelfTape ? selfTape : demoReel;

  return (
    <View
      aria-hidden={!isVisible}
      className={clsx('absolute inset-0 justify-center', !isVisible && 'pointer-events-none opacity-0')}
    >
      {video?.url ? (
        <ReviewVideo
          key={video.key}
          video={video}
          isPlaying={isVisible && isPlaying}
          onEnd={showsSelfTape && demoReel ? () => setShowsSelfTape(false) : onEnd}
        />
      ) : (
        <MissingVideo video={video} />
      )}
      {selfTape && (
        <View className="absolute left-4 top-3 flex-row gap-2">
          <Chip label="Self-tape" isSelected={showsSelfTape} onPress={() => setShowsSelfTape(true)} />
          <Chip label="Demo reel" isSelected={!showsSelfTape} onPress={() => setShowsSelfTape(false)} />
        </View>
      )}
    </View>
  );
}
