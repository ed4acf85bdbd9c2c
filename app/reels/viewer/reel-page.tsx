import { useEffect, useRef } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDoubleTapLike } from '@/components/posts/use-double-tap-like';
import { PhotoScrim } from '@/components/ui/photo-scrim';
import { getFullScreenFit } from '@/components/video/content-fit';
import { useIsMuted } from '@/components/video/mute-button';
import { PlayIndicator } from '@/components/video/play-indicator';
import { type PlaybackHandle, usePauseToggle, usePlaybackPosition } from '@/components/video/playback';
import { SeekBar } from '@/components/video/progress-line';
import { VideoSurface } from '@/components/video/video-surface';
import type { Post } from '@/lib/api/generated';
import { getPostVideo } from '@/lib/posts/post-rules';

import { ReelActions, ReelByline } from './reel-overlay';

const SEEK_BAR_HEIGHT = 44;
const PAGING_ACTIONS = [
  { name: 'next', label: 'Next reel' },
  { name: 'previous', label: 'Previous reel' },
];

type ReelPageProps = {
  post: Post;
  height: number;
  isActive: boolean;
  isLoaded: boolean;
  onCommentPress: () => void;
  onDeleted: () => void;
  /** Scrolls by `offset` pages, for a screen reader. */
  onMove: (offset: number) => void;
};

export function ReelPage({
  post,
  height,
  isActive,
  isLoaded,
  onCommentPress,
  onDeleted,
  onMove,
}: ReelPageProps) {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isMuted = useIsMuted();
  const { isPaused, togglePause } = usePauseToggle();
  const { handleTap, heartOverlay } = useDoubleTapLike(post);
  const surfaceRef = useRef<PlaybackHandle>(null);
  const position = usePlaybackPosition();
  const video = getPostVideo(post);
  const overlayBottom = insets.bottom + SEEK_BAR_HEIGHT;

  useEffect(() => {
    if (isActive || position.getPosition() === 0) return;
    surfaceRef.current?.seekTo(0);
    position.setPosition(0);
  }, [isActive, position]);

  if (!video) return null;
  return (
    <View aria-hidden={!isActive} style={{ height }} className="overflow-hidden bg-scrim">
      <Pressable
        role="button"
        aria-label={`${isPaused ? 'Play' : 'Pause'} ${post.author.displayName}'s reel`}
        accessibilityActions={PAGING_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => onMove(nativeEvent.actionName === 'next' ? 1 : -1)}
        onPress={() => handleTap(togglePause)}
        className="absolute inset-0"
      />
      <VideoSurface
        ref={surfaceRef}
        uri={video.url}
        poster={video}
        // A crop would cut into a template's title card.
        contentFit={post.templateId ? 'contain' : getFullScreenFit(video, width / height)}
        isLoaded={isLoaded}
        isPlaying={isActive && !isPaused}
        isMuted={isMuted}
        isCached
        loop
        onTimeUpdate={position.setPosition}
      />
      <PhotoScrim edge="top" className="h-40" />
      <PhotoScrim edge="bottom" className="h-3/5" />
      {isPaused && <PlayIndicator />}
      {heartOverlay}
      <View style={{ bottom: overlayBottom }} className="absolute left-4 right-16">
        <ReelByline post={post} />
      </View>
      <View style={{ bottom: overlayBottom }} className="absolute right-1">
        <ReelActions post={post} onCommentPress={onCommentPress} onDeleted={onDeleted} />
      </View>
      <View style={{ bottom: insets.bottom }} className="absolute inset-x-4">
        <SeekBar
          position={position}
          durationMs={video.durationMs ?? 0}
          onSeek={(positionMs) => surfaceRef.current?.seekTo(positionMs)}
        />
      </View>
    </View>
  );
}
