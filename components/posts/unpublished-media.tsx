import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';

import { showErrorToast } from '@/components/error-toast';
import { Button } from '@/components/ui/button';
import { Photo } from '@/components/ui/photo';
import { Spinner } from '@/components/ui/progress';
import { Text } from '@/components/ui/text';
import type { Media, MediaFailureCode, Post } from '@/lib/api/generated';
import { retryPostMutation } from '@/lib/api/generated/@tanstack/react-query.gen';
import { updateCachedPost } from '@/lib/posts/post-cache';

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

function FailureNotice({
  postId,
  failureCode = 'internal_error',
}: {
  postId: string;
  failureCode?: MediaFailureCode;
}) {
  const retryMutation = useMutation({
    ...retryPostMutation(),
    onSuccess: updateCachedPost,
    onError: showErrorToast,
  });
  return (
    <>
      <Notice title="This video wasn't published" message={FAILURE_MESSAGES[failureCode]} />
      <Button
        label="Retry"
        icon="refresh"
        variant="onPhoto"
        size="medium"
        isLoading={retryMutation.isPending}
        onPress={() => retryMutation.mutate({ path: { postId } })}
      />
    </>
  );
}

type UnpublishedMediaProps = { post: Post; cover: Media; aspectRatio: number };

/** What the author sees in place of a video that is being processed or has failed. */
export function UnpublishedMedia({ post, cover, aspectRatio }: UnpublishedMediaProps) {
  const { status, failureCode } = usePostQuery(post.id).data ?? post;
  return (
    <Photo photo={cover} aspectRatio={aspectRatio}>
      <View className="flex-1 items-center justify-center gap-2 bg-scrim/70 px-8">
        {status === 'failed' ? (
          <FailureNotice postId={post.id} failureCode={failureCode} />
        ) : (
          <>
            <Spinner accessibilityLabel="Processing" tone="onPhoto" />
            <Notice title="Processing your video" message="Only you can see it until it's ready." />
          </>
        )}
      </View>
    </Photo>
  );
}
