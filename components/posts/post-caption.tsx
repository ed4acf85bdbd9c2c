import { useState } from 'react';

import { Text, type TextProps } from '@/components/ui/text';
import type { Post } from '@/lib/api/generated';
import { appendExtraTags, truncateSegments } from '@/lib/posts/markup';

import { MarkupText } from './markup-text';

type PostCaptionProps = Pick<TextProps, 'tone' | 'className' | 'variant' | 'weight'> & {
  post: Post;
  /** The number of characters shown before "more". Omit it to show the whole caption. */
  collapsedLength?: number;
};

export function PostCaption({ post, collapsedLength = Infinity, ...textProps }: PostCaptionProps) {
  // An id, not a flag, because a recycled list cell receives other posts.
  const [expandedPostId, setExpandedPostId] = useState<string>();
  const segments = appendExtraTags(post.caption, post.tags);
  const excerpt = expandedPostId === post.id ? null : truncateSegments(segments, collapsedLength);
  if (segments.length === 0) return null;

  return (
    <Text
      {...textProps}
      onPress={excerpt ? () => setExpandedPostId(post.id) : undefined}
      suppressHighlighting
    >
      <MarkupText segments={excerpt ?? segments} />
      {excerpt && (
        <>
          {'… '}
          <Text role="button" tone="muted" onPress={() => setExpandedPostId(post.id)}>
            more
          </Text>
        </>
      )}
    </Text>
  );
}
