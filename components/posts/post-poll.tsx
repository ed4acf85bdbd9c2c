import { useMutation } from '@tanstack/react-query';
import { clsx } from 'clsx';
import { View } from 'react-native';

import { showErrorToast } from '@/components/error-toast';
import { playHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useCurrentUser } from '@/hooks/use-current-user';
import { hasErrorCode } from '@/lib/api/api-error';
import { getPost, type Poll, type Post, voteInPoll } from '@/lib/api/generated';
import { pluralize } from '@/lib/format/counts';
import { formatTimeLeft } from '@/lib/format/dates';
import { updateCachedPost } from '@/lib/posts/post-cache';

async function submitVote(postId: string, optionIndex: number): Promise<void> {
  try {
    updateCachedPost((await voteInPoll({ path: { postId }, body: { optionIndex } })).data);
  } catch (error) {
    // These refusals mean that the cached poll is out of date.
    if (hasErrorCode(error, 'poll_closed', 'already_voted')) {
      updateCachedPost((await getPost({ path: { postId } })).data);
    }
    throw error;
  }
}

type PollResultProps = { text: string; percent: number; isChosen: boolean; isLeading: boolean };

function PollResult({ text, percent, isChosen, isLeading }: PollResultProps) {
  const weight = isLeading ? 'bold' : 'medium';
  return (
    <View
      accessible
      aria-label={`${text}, ${percent}%${isChosen ? ', your vote' : ''}`}
      className="overflow-hidden rounded-input border border-border"
    >
      <View
        className={clsx('absolute bottom-0 left-0 top-0', isLeading ? 'bg-accent/30' : 'bg-text-muted/15')}
        style={{ width: `${percent}%` }}
      />
      <View className="min-h-11 flex-row items-center gap-1.5 px-3.5 py-2">
        <Text weight={weight} className="shrink">
          {text}
        </Text>
        {isChosen && <Icon name="checkmark-circle" size={17} tone="primary" />}
        <Text weight={weight} isTabular className="ml-auto pl-2">{`${percent}%`}</Text>
      </View>
    </View>
  );
}

function PollChoice({
  text,
  isDisabled,
  onPress,
}: {
  text: string;
  isDisabled: boolean;
  onPress: () => void;
}) {
  return (
    <Pressable
      aria-label={`Vote for ${text}`}
      disabled={isDisabled}
      onPress={onPress}
      className="min-h-[46px] justify-center rounded-input border border-primary/40 px-3.5 py-2"
    >
      <Text weight="semibold" tone="primary">
        {text}
      </Text>
    </Pressable>
  );
}

/** Shows the results to the author, to voters and, once the poll closes, to everyone. */
export function PostPoll({ post, poll }: { post: Post; poll: Poll }) {
  const isOwnPost = useCurrentUser().id === post.author.id;
  const voteMutation = useMutation({
    mutationFn: (optionIndex: number) => submitVote(post.id, optionIndex),
    onMutate: playHaptic,
    onError: showErrorToast,
  });
  const timeLeft = poll.isClosed ? null : formatTimeLeft(poll.closesAt);
  const canVote = !isOwnPost && poll.votedOptionIndex === null && timeLeft !== null;
  const voteCounts = poll.options.map((option) => option.voteCount);
  const totalCount = voteCounts.reduce((sum, count) => sum + count, 0);

  return (
    <View className="gap-2 px-4 pt-3">
      {poll.options.map(({ text, voteCount }, index) =>
        canVote ? (
          <PollChoice
            key={index}
            text={text}
            isDisabled={voteMutation.isPending}
            onPress={() => voteMutation.mutate(index)}
          />
        ) : (
          <PollResult
            key={index}
            text={text}
            percent={Math.round((100 * voteCount) / Math.max(totalCount, 1))}
            isChosen={index === poll.votedOptionIndex}
            isLeading={voteCount > 0 && voteCount === Math.max(...voteCounts)}
          />
        ),
      )}
      <Text variant="secondary" tone="muted">
        {`${pluralize(totalCount, 'vote')} · ${timeLeft ?? 'Final results'}`}
      </Text>
    </View>
  );
}
