import { useState } from 'react';
import { type FieldPathValue, useWatch } from 'react-hook-form';

import { type AppForm, useAppForm } from '@/hooks/use-app-form';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrentUser } from '@/hooks/use-current-user';

import { createEmptyDraft, type Destination, type Draft, draftSchema } from '../draft';
import { discardUpload, startUpload } from '../uploads/upload-manager';
import { findUpload } from '../uploads/upload-store';

export type DraftForm = AppForm<Draft, Draft> & {
  draft: Draft;
  destination: Destination;
  changeField: <Name extends keyof Draft>(name: Name, value: FieldPathValue<Draft, Name>) => void;
};

function getDraftKey({ kind, groupId = '', isDemoReelRequest }: Destination): string {
  return `video:${isDemoReelRequest ? 'demo-reel' : kind}:${groupId}`;
}

/** The composer's form. Submitting starts an upload, which replaces the upload `uploadId` if there is one. */
export function useDraftForm(requestedDestination: Destination, uploadId: string | undefined): DraftForm {
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const [editedUpload] = useState(() => (uploadId ? findUpload(uploadId) : undefined));
  const destination = editedUpload?.destination ?? requestedDestination;

  const form = useAppForm({
    schema: draftSchema,
    defaultValues: editedUpload?.draft ?? createEmptyDraft(user, destination),
    draftKey: editedUpload ? undefined : getDraftKey(destination),
    async onSubmit(draft) {
      if (editedUpload) await discardUpload(editedUpload.id, draft.files);
      navigation.replace('Upload', { uploadId: startUpload(draft, destination) });
    },
  });
  const draft = useWatch({ control: form.control }) as Draft;

  return {
    ...form,
    draft,
    destination,
    changeField: (name, value) => form.setValue(name, value, { shouldDirty: true }),
  };
}
