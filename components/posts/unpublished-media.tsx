import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Photo } from '@/components/ui/photo';
import { Spinner } from '@/components/ui/progress';
import { Text } from '@/components/ui/text';
import type { Media, MediaFailureCode, Post } from '@/lib/api/generated';

import { usePostQuery } from './use-post-query';

const FAILURE_MESSAGES: Record<MediaFailureCode, string> = {
  media_unreadable: "The file is damaged or in a format we can't read.",
  processing_timed_out: 'It took too long to process.',
  storage_unavailable: "Uploads weren't available.",
  internal_error: 'Something went wrong on our side.',
};

function Notice({ title, message }: { title: string; message: string }) {
  return (
    <>
      <Text variant="cardTitle" tone="onPhoto" className="text-center">
        {title}
      </Text>
      <Text variant="secondary" tone="onPhoto" className="text-center">
        {message}
      </Text>
    </>
  );
}

function ProcessingNotice({ postId }: { postId: string }) {
  usePostQuery(postId);
  return (
    <>
      <Spinner accessibilityLabel="Processing" tone="onPhoto" />
      <Notice title="Processing your video" message="Only you can see it until it's ready." />
    </>
  );
}

type UnpublishedMediaProps = { post: Post; cover: Media; aspectRatio: number };

/** What the author sees in place of a video that is being processed or has failed. */
export function UnpublishedMedia({ post, cover, aspectRatio }: UnpublishedMediaProps) {
  return (
    <Photo photo={cover} aspectRatio={aspectRatio}>
      <View className="flex-1 items-center justify-center gap-2 bg-scrim/70 px-8">
        {post.status === 'uploading' ? (
          <ProcessingNotice postId={post.id} />
        ) : (
          <>
            <Icon name="alert-circle" size={32} tone="onPhoto" />
            <Notice
              title="This video wasn't published"
              message={`${FAILURE_MESSAGES[cover.failureCode ?? 'internal_error']} Delete it and post it again.`}
            />
          </>
        )}
      </View>
    </Photo>
  );
}
