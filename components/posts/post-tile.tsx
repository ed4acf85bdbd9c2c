import { memo } from 'react';
import { View } from 'react-native';

import { OverlayBadge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Photo } from '@/components/ui/photo';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { Post } from '@/lib/api/generated';
import { formatDuration } from '@/lib/format/durations';
import { getPostVideo } from '@/lib/posts/post-rules';

const BADGE_POSITION = 'absolute right-1.5 top-1.5';

function TileBadge({ post }: { post: Post }) {
  const durationMs = getPostVideo(post)?.durationMs;
  if (post.status === 'uploading') return <OverlayBadge label="Processing" className={BADGE_POSITION} />;
  if (post.status === 'failed')
    return <OverlayBadge icon="alert-circle" label="Failed" className={BADGE_POSITION} />;
  if (durationMs)
    return <OverlayBadge icon="play" label={formatDuration(durationMs)} className={BADGE_POSITION} />;
  if (post.media.length < 2) return null;
  return <OverlayBadge icon="copy" label={String(post.media.length)} className={BADGE_POSITION} />;
}

type PostTileProps = {
  post: Post;
  /** Replaces opening the post's detail screen. */
  onPress?: (post: Post) => void;
};

/** A square for a three-column grid: the post's thumbnail, or the start of its text. */
export const PostTile = memo(function PostTile({ post, onPress }: PostTileProps) {
  const navigation = useAppNavigation();
  const [cover] = post.media;
  return (
    <Pressable
      aria-label={post.caption || `Post by ${post.author.displayName}`}
      onPress={() => (onPress ? onPress(post) : navigation.push('PostDetail', { postId: post.id }))}
    >
      {cover ? (
        <Photo photo={cover} aspectRatio={1}>
          <TileBadge post={post} />
        </Photo>
      ) : (
        <View className="aspect-square gap-1.5 overflow-hidden bg-surface-muted p-2.5">
          <Icon name={post.poll ? 'stats-chart' : 'chatbox-ellipses'} size={16} tone="muted" />
          <Text variant="caption" weight="medium" numberOfLines={4}>
            {post.caption}
          </Text>
        </View>
      )}
    </Pressable>
  );
});
