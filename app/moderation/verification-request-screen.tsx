import { z } from 'zod';

import { FormField, FormTextField } from '@/components/form/form-field';
import { PhotoPickerField } from '@/components/form/photo-picker-field';
import { SubmitBar } from '@/components/form/submit-bar';
import { Banner } from '@/components/ui/banner';
import { FormBody, Screen } from '@/components/ui/screen';
import { useGoBack } from '@/components/ui/screen-header';
import { showToast } from '@/components/ui/toast';
import { useAppForm } from '@/hooks/use-app-form';
import { requestVerification } from '@/lib/api/generated';
import { getVerificationQueryKey } from '@/lib/api/generated/@tanstack/react-query.gen';
import { createTextSchema } from '@/lib/forms/text-rules';
import { createPhotosSchema } from '@/lib/media/photo-items';
import { queryClient } from '@/lib/query/query-client';

const MAX_PHOTO_COUNT = 5;
const MAX_STATEMENT_LENGTH = 1000;

const requestSchema = z.object({
  evidenceKeys: createPhotosSchema({ min: 1, max: MAX_PHOTO_COUNT }),
  statement: createTextSchema({ max: MAX_STATEMENT_LENGTH }),
});

export function VerificationRequestScreen() {
  const goBack = useGoBack();
  const form = useAppForm({
    schema: requestSchema,
    defaultValues: { evidenceKeys: [], statement: '' },
    async onSubmit(body) {
      const { data } = await requestVerification({ body });
      queryClient.setQueryData(getVerificationQueryKey(), data);
      showToast('Request sent.');
      goBack();
    },
  });

  return (
    <Screen
      header="close"
      title="Request verification"
      footer={<SubmitBar form={form} label="Send for review" />}
    >
      <FormBody>
        <Banner
          icon="lock-closed"
          message="Only moderators see what you send here. It's deleted 30 days after their decision."
        />
        <FormField control={form.control} name="evidenceKeys">
          {(field) => (
            <PhotoPickerField
              label="Evidence"
              hint="Something that shows your name: a photo ID, union card, call sheet, screen credit or business registration."
              maxCount={MAX_PHOTO_COUNT}
              hasCover={false}
              {...field}
            />
          )}
        </FormField>
        <FormTextField
          control={form.control}
          name="statement"
          label="About your work (optional)"
          placeholder="Credits, your agency or links to your work"
          maxCharacters={MAX_STATEMENT_LENGTH}
          multiline
        />
      </FormBody>
    </Screen>
  );
}
