import { useRef, useState } from 'react';
import { z } from 'zod';

import { showErrorToast } from '@/components/error-toast';
import { FormError } from '@/components/form/form-error';
import { FormTextField } from '@/components/form/form-field';
import { Button, type ButtonVariant } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useAppForm } from '@/hooks/use-app-form';
import { hasErrorStatus } from '@/lib/api/api-error';
import { createTextSchema } from '@/lib/forms/text-rules';
import { queryClient } from '@/lib/query/query-client';

const MAX_NOTE_LENGTH = 1000;

export type Decision = {
  /** The label of the button, such as "Reject". */
  label: string;
  variant?: ButtonVariant;
  /** The sheet's question, such as "Reject this listing?". */
  title: string;
  /** What follows from the decision, and who reads the note. */
  message?: string;
  isNoteRequired?: boolean;
  successMessage: string;
  submit: (note: string) => Promise<unknown>;
};

type DecisionSheetProps = { decision: Decision; onDismissed: () => void };

/** Asks for a note and sends the decision. It opens when it mounts. */
export function DecisionSheet({ decision, onDismissed }: DecisionSheetProps) {
  const [isOpen, setIsOpen] = useState(true);
  const hasCaseChangedRef = useRef(false);
  const noteSchema = createTextSchema({
    min: decision.isNoteRequired ? 1 : 0,
    max: MAX_NOTE_LENGTH,
    requiredMessage: 'Add a note that says why.',
  });
  const form = useAppForm({
    schema: z.object({ note: noteSchema }),
    defaultValues: { note: '' },
    confirmsDiscard: false,
    async onSubmit({ note }) {
      try {
        await decision.submit(note);
        showToast(decision.successMessage);
      } catch (error) {
        // After a conflict the case on screen is out of date, so a retry cannot succeed.
        if (!hasErrorStatus(error, 409)) throw error;
        showErrorToast(error);
      }
      hasCaseChangedRef.current = true;
      setIsOpen(false);
    },
  });

  function handleDismissed(): void {
    onDismissed();
    // A decision can change any list or count. The refetch waits until now because it unmounts this sheet.
    if (hasCaseChangedRef.current) void queryClient.invalidateQueries();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={decision.title}
      onClose={() => setIsOpen(form.isSubmitting)}
      onDismissed={handleDismissed}
      footer={
        <Button
          label={decision.label}
          accessibilityLabel={`Confirm: ${decision.label}`}
          variant={decision.variant === 'danger' ? 'danger' : 'primary'}
          isLoading={form.isSubmitting}
          onPress={form.submit}
          className="flex-1"
        />
      }
    >
      {decision.message ? <Text tone="muted">{decision.message}</Text> : null}
      <FormTextField
        control={form.control}
        name="note"
        label={decision.isNoteRequired ? 'Note' : 'Note (optional)'}
        maxCharacters={MAX_NOTE_LENGTH}
        multiline
      />
      <FormError message={form.submitError} />
    </Sheet>
  );
}
