import { useRef, useState } from 'react';
import { z } from 'zod';

import { showErrorToast } from '@/components/error-toast';
import { FormError } from '@/components/form/form-error';
import { FormTextField } from '@/components/form/form-field';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useAppForm } from '@/hooks/use-app-form';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { useMoneyFormat } from '@/hooks/use-money-format';
import { hasErrorStatus } from '@/lib/api/api-error';
import {
  type OrderDetail,
  type OrderStatusAction,
  type OrderSummary,
  performOrderAction,
} from '@/lib/api/generated';
import { createTextSchema } from '@/lib/forms/text-rules';
import { refetchMoneyQueries } from '@/lib/query/money-queries';

import { createActionPrompt, getActionLabel } from './order-actions';
import { applyOrderChange } from './order-queries';

const MAX_NOTE_LENGTH = 500;
const noteSchema = z.object({ note: createTextSchema({ max: MAX_NOTE_LENGTH }) });

export type OrderActionRequest = { order: OrderSummary; action: OrderStatusAction };

/** Confirms an action and sends it. It opens when it mounts. */
export function OrderActionSheet({
  order,
  action,
  onDismissed,
}: OrderActionRequest & { onDismissed: () => void }) {
  const [isOpen, setIsOpen] = useState(true);
  const changedOrderRef = useRef<OrderDetail | null>(null);
  const sendIdempotently = useIdempotencyKey();
  const prompt = createActionPrompt(action, order, useMoneyFormat());
  const label = getActionLabel(action, order);
  const form = useAppForm({
    schema: noteSchema,
    defaultValues: { note: '' },
    confirmsDiscard: false,
    async onSubmit({ note }) {
      const request = { path: { orderId: order.id }, body: { action, note } };
      try {
        const { data } = await sendIdempotently(request, (headers) =>
          performOrderAction({ ...request, headers }),
        );
        changedOrderRef.current = data;
        showToast(prompt.successMessage);
      } catch (error) {
        // After a conflict the order on screen is out of date, so a retry cannot succeed.
        if (!hasErrorStatus(error, 409)) throw error;
        showErrorToast(error);
      }
      setIsOpen(false);
    },
  });

  // The update waits until now because it can unmount this sheet.
  function handleDismissed(): void {
    onDismissed();
    if (changedOrderRef.current) applyOrderChange(changedOrderRef.current);
    else void refetchMoneyQueries();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={prompt.title}
      onClose={() => setIsOpen(form.isSubmitting)}
      onDismissed={handleDismissed}
      footer={
        <Button
          label={label}
          accessibilityLabel={`Yes, ${label.toLowerCase()}`}
          variant={prompt.isDestructive ? 'danger' : 'accent'}
          isLoading={form.isSubmitting}
          onPress={form.submit}
          className="flex-1"
        />
      }
    >
      <Text tone="muted">{prompt.message}</Text>
      {prompt.noteLabel && (
        <FormTextField
          control={form.control}
          name="note"
          label={prompt.noteLabel}
          maxCharacters={MAX_NOTE_LENGTH}
          multiline
        />
      )}
      <FormError message={form.submitError} />
    </Sheet>
  );
}
