import { useEffect, useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  get,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { ApiError, type ApiErrorCode, hasErrorCode } from '@/lib/api/api-error';
import { getErrorMessage, getFieldErrorMessages } from '@/lib/api/error-messages';
import { createSchemaResolver } from '@/lib/forms/schema-resolver';
import { deleteDraft, loadDraft, saveDraft } from '@/lib/storage/drafts';

import { useDiscardGuard } from './use-discard-guard';

type AppFormOptions<Input extends FieldValues, Output> = {
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<Input>;
  /** Sends the values and navigates. A rejection is shown in the form, which keeps its input. */
  onSubmit: (values: Output) => Promise<unknown>;
  /** Keeps the input across restarts, until it is submitted or discarded. The values must be JSON. */
  draftKey?: string;
  /** Set to false where leaving loses little, as in a sign-in form or a sheet. */
  confirmsDiscard?: boolean;
  /** Runs before the input is discarded. A rejection is shown, and keeps the input. */
  prepareDiscard?: () => Promise<void>;
  /** Shows these error codes under a field instead of in `submitError`. */
  errorFields?: Partial<Record<ApiErrorCode, Path<NoInfer<Input>>>>;
};

export type AppForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output> & {
  submit: () => void;
  /** Leaves through `navigate` without a question and deletes the draft, because the next screen takes the input. */
  transferInput: (navigate: () => void) => void;
  isSubmitting: boolean;
  /** The last failure that belongs to no field. Render it with FormError. */
  submitError: string | null;
  /** The number of fields that block a submit the user has tried. */
  invalidFieldCount: number;
};

/** react-hook-form with zod validation, server errors under their fields, a discard guard and a draft. */
export function useAppForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
  draftKey,
  confirmsDiscard = true,
  prepareDiscard,
  errorFields,
}: AppFormOptions<Input, Output>): AppForm<Input, Output> {
  const [draft] = useState(() => (draftKey ? loadDraft<Input>(draftKey) : undefined));
  const [submitError, setSubmitError] = useState<string | null>(null);
  // A ref, because a second tap can arrive before the render that disables the button.
  const isSubmittingRef = useRef(false);
  const isTransferredRef = useRef(false);
  const form = useForm<Input, unknown, Output>({
    resolver: createSchemaResolver(schema),
    defaultValues: { ...defaultValues, ...draft } as DefaultValues<Input>,
    mode: 'onTouched',
  });
  const { subscribe, formState } = form;

  useEffect(() => {
    if (!draftKey) return undefined;
    return subscribe({
      formState: { values: true },
      // A reset has no field name, and is not input.
      callback: ({ name, values }) => name && saveDraft(draftKey, { ...values }),
    });
  }, [draftKey, subscribe]);

  function discardDraft(): void {
    if (draftKey) deleteDraft(draftKey);
  }

  useDiscardGuard({
    hasChanges:
      confirmsDiscard && (formState.isDirty || (draft !== undefined && !formState.isSubmitSuccessful)),
    canLeave: () => isSubmittingRef.current || isTransferredRef.current,
    hasDraft: draftKey !== undefined,
    prepareDiscard,
    onDiscard: discardDraft,
  });

  function showSubmitError(error: unknown): void {
    if (hasErrorCode(error, 'cancelled')) return;
    const fieldErrors = getFieldErrorMessages(error);
    const mappedField = error instanceof ApiError ? errorFields?.[error.code] : undefined;
    if (mappedField) fieldErrors[mappedField] = getErrorMessage(error);

    const unplacedMessages: string[] = [];
    for (const [name, message] of Object.entries(fieldErrors)) {
      if (get(form.getValues(), name) === undefined) unplacedMessages.push(message);
      else form.setError(name as Path<Input>, { type: 'server', message });
    }
    if (Object.keys(fieldErrors).length === 0) setSubmitError(getErrorMessage(error));
    else if (!mappedField) setSubmitError(unplacedMessages[0] ?? null);
  }

  async function submitValues(values: Output): Promise<void> {
    await onSubmit(values);
    form.reset(form.getValues());
    discardDraft();
  }

  function submit(): void {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    setSubmitError(null);
    form
      .handleSubmit(submitValues)()
      .catch(showSubmitError)
      .finally(() => {
        isSubmittingRef.current = false;
      });
  }

  function transferInput(navigate: () => void): void {
    isTransferredRef.current = true;
    discardDraft();
    navigate();
  }

  const { errors, isSubmitted, isSubmitting } = formState;
  const invalidFieldCount = isSubmitted ? Object.keys(errors).length : 0;
  return { ...form, submit, transferInput, isSubmitting, submitError, invalidFieldCount };
}
