import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';

import { showErrorToast } from '@/components/error-toast';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { showToast } from '@/components/ui/toast';
import { hasErrorStatus } from '@/lib/api/api-error';

type RequestButtonsProps = {
  requesterName: string;
  acceptLabel: string;
  onAccept: () => Promise<unknown>;
  onDecline: () => Promise<unknown>;
  /** Refetches whatever shows the request. The buttons stay busy until it resolves. */
  onAnswered: () => Promise<unknown>;
};

/** Answers a request to connect or to join a group. In a list, give it the requester's id as `key`. */
export function RequestButtons({
  requesterName,
  acceptLabel,
  onAccept,
  onDecline,
  onAnswered,
}: RequestButtonsProps) {
  const answerMutation = useMutation({
    mutationFn: (isAccepted: boolean) => (isAccepted ? onAccept() : onDecline()),
    onSuccess: () => onAnswered(),
    onError(error) {
      if (!hasErrorStatus(error, 404)) return showErrorToast(error);
      showToast('That request is no longer open.', { tone: 'danger' });
      return onAnswered();
    },
  });
  return (
    <View className="flex-row items-center gap-1">
      <Button
        label={acceptLabel}
        accessibilityLabel={`${acceptLabel} ${requesterName}`}
        size="small"
        isLoading={answerMutation.isPending && answerMutation.variables}
        isDisabled={answerMutation.isPending}
        onPress={() => answerMutation.mutate(true)}
      />
      <IconButton
        icon="close"
        accessibilityLabel={`Decline ${requesterName}`}
        variant="plain"
        tone="muted"
        isDisabled={answerMutation.isPending}
        onPress={() => answerMutation.mutate(false)}
      />
    </View>
  );
}
