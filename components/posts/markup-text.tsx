import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { TextSegment } from '@/lib/posts/markup';

/** Text with tappable hashtags and mentions. Render it inside a Text, whose style it inherits. */
export function MarkupText({ segments }: { segments: TextSegment[] }) {
  const navigation = useAppNavigation();

  function openLink(segment: TextSegment): void {
    if (segment.kind === 'tag') navigation.push('TagPosts', { tag: segment.tag });
    if (segment.kind === 'mention') navigation.push('ProfileByHandle', { handle: segment.handle });
  }

  return segments.map((segment, index) =>
    segment.kind === 'plain' ? (
      segment.text
    ) : (
      <Text key={index} role="link" tone="info" onPress={() => openLink(segment)}>
        {segment.text}
      </Text>
    ),
  );
}
