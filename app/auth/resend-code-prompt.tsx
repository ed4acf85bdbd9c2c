import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { showErrorToast } from '@/components/error-toast';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';

import { AuthPrompt } from './auth-layout';

const COOLDOWN_SECONDS = 30;

/** Offers a new code once the previous one has had time to arrive. */
export function ResendCodePrompt({ sendCode }: { sendCode: () => Promise<unknown> }) {
  const [remainingSeconds, setRemainingSeconds] = useState(COOLDOWN_SECONDS);
  const isCoolingDown = remainingSeconds > 0;
  const resendMutation = useMutation({
    mutationFn: sendCode,
    onError: showErrorToast,
    onSuccess() {
      setRemainingSeconds(COOLDOWN_SECONDS);
      showToast('We sent a new code.');
    },
  });

  useEffect(() => {
    if (!isCoolingDown) return undefined;
    const timer = setInterval(() => setRemainingSeconds((seconds) => seconds - 1), 1000);
    return () => clearInterval(timer);
  }, [isCoolingDown]);

  if (isCoolingDown) {
    return (
      <Text variant="label" weight="regular" tone="muted" isTabular className="py-3 text-center">
        {`No email? Check your spam. Resend in ${remainingSeconds}s.`}
      </Text>
    );
  }
  return (
    <AuthPrompt
      question="No email? Check your spam."
      label="Resend code"
      isDisabled={resendMutation.isPending}
      onPress={() => resendMutation.mutate()}
    />
  );
}
