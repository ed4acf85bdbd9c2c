import { z } from 'zod';

import { FormError } from '@/components/form/form-error';
import { FormTextField } from '@/components/form/form-field';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useAppForm } from '@/hooks/use-app-form';
import { type Applicant, setApplicationPrivateNote } from '@/lib/api/generated';
import { createTextSchema } from '@/lib/forms/text-rules';

import { updateCachedApplicants } from './applicant-queries';

const MAX_NOTE_CHARACTERS = 1000;
const noteSchema = z.object({ privateNote: createTextSchema({ max: MAX_NOTE_CHARACTERS }) });

type PrivateNoteSheetProps = { applicant: Applicant; isOpen: boolean; onClose: () => void };

/** Closing the sheet saves what was typed. Give it the applicant's id as its key. */
export function PrivateNoteSheet({ applicant, isOpen, onClose }: PrivateNoteSheetProps) {
  const form = useAppForm({
    schema: noteSchema,
    defaultValues: { privateNote: applicant.privateNote },
    confirmsDiscard: false,
    async onSubmit(body) {
      if (body.privateNote !== applicant.privateNote) {
        await setApplicationPrivateNote({ path: { applicationId: applicant.id }, body });
        updateCachedApplicants([{ id: applicant.id, ...body }]);
      }
      onClose();
    },
  });
  const hasFailed = form.submitError !== null || form.invalidFieldCount > 0;

  return (
    <Sheet
      isOpen={isOpen}
      title={`Note on ${applicant.person.displayName}`}
      onClose={hasFailed ? onClose : form.submit}
      footer={
        <Button label="Save note" isLoading={form.isSubmitting} onPress={form.submit} className="flex-1" />
      }
    >
      <FormTextField
        control={form.control}
        name="privateNote"
        label="Private note"
        hint="Only you can see it."
        maxCharacters={MAX_NOTE_CHARACTERS}
        multiline
        autoFocus
      />
      <FormError message={form.submitError} />
    </Sheet>
  );
}
