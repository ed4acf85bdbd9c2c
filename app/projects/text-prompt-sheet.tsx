import type { ReactElement } from 'react';
import { z } from 'zod';

import { FormError } from '@/components/form/form-error';
import { FormField, type InputBinding } from '@/components/form/form-field';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useAppForm } from '@/hooks/use-app-form';

type TextPromptSheetProps<Value> = {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  schema: z.ZodType<Value, string>;
  initialText: string;
  submitLabel: string;
  onSubmit: (value: Value) => Promise<unknown>;
  children: (
    field: Omit<InputBinding<string>, 'onChange'> & { onChangeText: (text: string) => void },
  ) => ReactElement;
};

/** A sheet with one text field. It closes once `onSubmit` succeeds, and shows its failure otherwise. */
export function TextPromptSheet<Value>({
  schema,
  initialText,
  submitLabel,
  onSubmit,
  children,
  ...sheetProps
}: TextPromptSheetProps<Value>) {
  const form = useAppForm({
    schema: z.object({ text: schema }) as z.ZodType<{ text: Value }, { text: string }>,
    defaultValues: { text: initialText },
    confirmsDiscard: false,
    async onSubmit({ text }) {
      await onSubmit(text);
      sheetProps.onClose();
    },
  });
  return (
    <Sheet
      {...sheetProps}
      footer={
        <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submit} className="flex-1" />
      }
    >
      <FormField control={form.control} name="text">
        {({ onChange, ...field }) => children({ ...field, onChangeText: onChange })}
      </FormField>
      <FormError message={form.submitError} />
    </Sheet>
  );
}
