import { useState } from 'react';

import { getAspectRatio } from '@/components/ui/photo';
import { PhotoCarousel } from '@/components/ui/photo-carousel';
import { PhotoViewer } from '@/components/ui/photo-viewer';
import { InlineVideo } from '@/components/video/inline-video';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { Media, Post } from '@/lib/api/generated';

import { useIsActiveVideo } from './active-video';
import { UnpublishedMedia } from './unpublished-media';
import { useDoubleTapLike } from './use-double-tap-like';

const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 2.4;

type MediaProps = { post: Post; aspectRatio: number };

function PostPhotos({ post, aspectRatio }: MediaProps) {
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const { handleTap, heartOverlay } = useDoubleTapLike(post);
  return (
    <>
      <PhotoCarousel
        photos={post.media}
        aspectRatio={aspectRatio}
        onPress={(index) => handleTap(() => setViewerIndex(index))}
      >
        {heartOverlay}
      </PhotoCarousel>
      <PhotoViewer
        photos={post.media}
        index={viewerIndex}
        onIndexChange={setViewerIndex}
        placeholderVariant="card"
      />
    </>
  );
}

function PostVideo({ post, video, aspectRatio }: MediaProps & { video: Media }) {
  const navigation = useAppNavigation();
  const { handleTap, heartOverlay } = useDoubleTapLike(post);
  const isActive = useIsActiveVideo(post.id);
  return (
    <InlineVideo
      video={video}
      aspectRatio={aspectRatio}
      isActive={isActive}
      onPress={() => handleTap(() => navigation.navigate('ReelViewer', { postId: post.id }))}
    >
      {heartOverlay}
    </InlineVideo>
  );
}

export function PostMedia({ post }: { post: Post }) {
  const [cover] = post.media;
  if (!cover) return null;
  const props = { post, aspectRatio: getAspectRatio(cover, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO) };
  if (post.status !== 'published') return <UnpublishedMedia {...props} cover={cover} />;
  return cover.kind === 'video' ? <PostVideo {...props} video={cover} /> : <PostPhotos {...props} />;
}
