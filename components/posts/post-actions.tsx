import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Pressable, type PressableProps } from '@/components/ui/pressable';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import type { Tone } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { Post } from '@/lib/api/generated';
import { formatCompactCount, pluralize } from '@/lib/format/counts';

import { usePostLike } from './use-post-like';

type ActionButtonProps = PressableProps & { icon: IconName; tone?: Tone; count?: number };

function ActionButton({ icon, tone, count = 0, ...props }: ActionButtonProps) {
  return (
    <Pressable {...props} className="min-h-11 min-w-11 flex-row items-center gap-1.5 px-2.5">
      <Icon name={icon} size={24} tone={tone} />
      {count > 0 && (
        <Text variant="label" isTabular maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {formatCompactCount(count)}
        </Text>
      )}
    </Pressable>
  );
}

export function PostActions({ post, onCommentPress }: { post: Post; onCommentPress: () => void }) {
  const navigation = useAppNavigation();
  const { isLiked, likeCount, toggleLike } = usePostLike(post);
  return (
    <View className="flex-row px-1.5">
      <ActionButton
        icon={isLiked ? 'heart' : 'heart-outline'}
        tone={isLiked ? 'danger' : 'default'}
        count={likeCount}
        aria-label={`${isLiked ? 'Unlike' : 'Like'}, ${pluralize(likeCount, 'like')}`}
        onPress={toggleLike}
        onLongPress={() => navigation.push('PostLikers', { postId: post.id })}
      />
      <ActionButton
        icon="chatbubble-outline"
        count={post.commentCount}
        aria-label={`Comment, ${pluralize(post.commentCount, 'comment')}`}
        onPress={onCommentPress}
      />
      <ActionButton
        icon="paper-plane-outline"
        aria-label="Share"
        onPress={() => navigation.navigate('Share', { subjectType: 'post', subjectId: post.id })}
      />
    </View>
  );
}
