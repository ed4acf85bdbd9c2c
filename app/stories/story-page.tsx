import { clsx } from 'clsx';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { PostCaption } from '@/components/posts/post-caption';
import { IconButton } from '@/components/ui/icon-button';
import { PhotoScrim } from '@/components/ui/photo-scrim';
import { BackButton } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { AuthorLink } from '@/components/video/author-link';
import { MuteButton } from '@/components/video/mute-button';
import { type PlaybackPosition, usePlaybackPosition } from '@/components/video/playback';
import { ProgressLine } from '@/components/video/progress-line';
import type { Story } from '@/lib/api/generated';
import { formatRelativeTime } from '@/lib/format/dates';

import { StoryFooter } from './story-footer';
import { PHOTO_DURATION_MS, StoryMedia } from './story-media';
import { useRecordStoryView } from './story-queries';
import type { StoryPause } from './use-story-pause';

const HOLD_DELAY_MS = 250;
const COLLAPSED_CAPTION_LENGTH = 160;

type StoryProgressProps = {
  index: number;
  storyCount: number;
  position: PlaybackPosition;
  durationMs: number;
};

function StoryProgress({ index, storyCount, position, durationMs }: StoryProgressProps) {
  return (
    <View
      accessible
      aria-label={`Story ${index + 1} of ${storyCount}`}
      className="flex-row gap-[3px] px-2.5 pb-1.5 pt-2.5"
    >
      {Array.from({ length: storyCount }, (_, barIndex) => (
        <View key={barIndex} className="flex-1">
          {barIndex === index ? (
            <ProgressLine position={position} durationMs={durationMs} />
          ) : (
            <View
              className={clsx('h-[3px] rounded-full', barIndex < index ? 'bg-on-photo' : 'bg-on-photo/30')}
            />
          )}
        </View>
      ))}
    </View>
  );
}

type StoryPageProps = {
  story: Story;
  index: number;
  storyCount: number;
  pause: StoryPause;
  onMove: (offset: 1 | -1) => void;
};

export function StoryPage({ story, index, storyCount, pause, onMove }: StoryPageProps) {
  const position = usePlaybackPosition();
  const [isPressed, setIsPressed] = useState(false);
  const [isHeld, setIsHeld] = useState(false);
  const [media] = story.media;
  useRecordStoryView(story);

  const pressProps = {
    role: 'button',
    delayLongPress: HOLD_DELAY_MS,
    onPressIn: () => setIsPressed(true),
    onLongPress: () => setIsHeld(true),
    onPressOut() {
      setIsPressed(false);
      setIsHeld(false);
    },
  } as const;

  if (!media) return null;
  return (
    <>
      <View className="flex-1 overflow-hidden rounded-card bg-scrim">
        <View className="absolute inset-0 flex-row">
          <Pressable
            {...pressProps}
            aria-label="Previous story"
            onPress={() => onMove(-1)}
            className="w-1/3"
          />
          <Pressable {...pressProps} aria-label="Next story" onPress={() => onMove(1)} className="flex-1" />
        </View>
        <StoryMedia
          media={media}
          position={position}
          isPlaying={pause.canPlay && !isPressed}
          onEnd={() => onMove(1)}
        />
        <View className={clsx('absolute inset-x-0 top-0', isHeld ? 'opacity-0' : 'opacity-100')}>
          <PhotoScrim edge="top" className="h-32" />
          <StoryProgress
            index={index}
            storyCount={storyCount}
            position={position}
            durationMs={media.durationMs ?? PHOTO_DURATION_MS}
          />
          <View className="flex-row items-center pl-3 pr-1">
            <View className="flex-1 flex-row items-center gap-2">
              <AuthorLink author={story.author} />
              <Text variant="secondary" tone="onPhoto">
                {formatRelativeTime(story.createdAt)}
              </Text>
            </View>
            <IconButton
              icon={pause.isPaused ? 'play' : 'pause'}
              accessibilityLabel={pause.isPaused ? 'Play story' : 'Pause story'}
              variant="plain"
              onPress={pause.togglePause}
            />
            {media.kind === 'video' && <MuteButton variant="plain" />}
            <BackButton kind="close" />
          </View>
        </View>
        {story.caption !== '' && !isHeld && (
          <View className="absolute inset-x-4 bottom-4 items-center">
            <View className="rounded-input bg-scrim/70 px-3.5 py-2">
              <PostCaption
                post={story}
                tone="onPhoto"
                weight="medium"
                collapsedLength={COLLAPSED_CAPTION_LENGTH}
                className="text-center"
              />
            </View>
          </View>
        )}
      </View>
      <StoryFooter
        story={story}
        isLastStory={storyCount === 1}
        isViewersOpen={pause.isViewersOpen}
        onViewersOpenChange={pause.setIsViewersOpen}
      />
    </>
  );
}
