import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { OverlayBadge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { getAspectRatio, Photo } from '@/components/ui/photo';
import { PhotoCarousel } from '@/components/ui/photo-carousel';
import { PhotoViewer } from '@/components/ui/photo-viewer';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { Media, Post } from '@/lib/api/generated';
import { formatDuration } from '@/lib/format/durations';

import { UnpublishedMedia } from './unpublished-media';
import { useDoubleTapLike } from './use-double-tap-like';

const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 2.4;

type PhotoVariant = 'thumbnail' | 'display';
type MediaProps = { post: Post; aspectRatio: number };

function PostPhotos({ post, aspectRatio, variant }: MediaProps & { variant: PhotoVariant }) {
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const { handleTap, heartOverlay } = useDoubleTapLike(post);
  return (
    <>
      <PhotoCarousel
        photos={post.media}
        variant={variant}
        aspectRatio={aspectRatio}
        onPress={(index) => handleTap(() => setViewerIndex(index))}
      >
        {heartOverlay}
      </PhotoCarousel>
      <PhotoViewer photos={post.media} index={viewerIndex} onIndexChange={setViewerIndex} />
    </>
  );
}

function PostVideo({ post, video, aspectRatio }: MediaProps & { video: Media }) {
  const navigation = useAppNavigation();
  const { handleTap, heartOverlay } = useDoubleTapLike(post);
  return (
    <Pressable
      role="button"
      aria-label="Play video"
      onPress={() => handleTap(() => navigation.navigate('ReelViewer', { postId: post.id }))}
    >
      <Photo photo={video} aspectRatio={aspectRatio} className="items-center justify-center">
        <View className="h-16 w-16 items-center justify-center rounded-full bg-scrim/60 pl-1">
          <Icon name="play" size={30} tone="onPhoto" />
        </View>
        <OverlayBadge label={formatDuration(video.durationMs ?? 0)} className="absolute right-3 top-3" />
        {heartOverlay}
      </Photo>
    </Pressable>
  );
}

export function PostMedia({ post, variant }: { post: Post; variant: PhotoVariant }) {
  const [cover] = post.media;
  if (!cover) return null;
  const props = { post, aspectRatio: getAspectRatio(cover, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO) };
  if (post.status !== 'published') return <UnpublishedMedia {...props} cover={cover} />;
  return cover.kind === 'video' ? (
    <PostVideo {...props} video={cover} />
  ) : (
    <PostPhotos {...props} variant={variant} />
  );
}
