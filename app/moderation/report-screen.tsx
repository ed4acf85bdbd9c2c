import { z } from 'zod';

import type { ScreenProps } from '@/app/navigation/routes';
import { FormField, FormTextField } from '@/components/form/form-field';
import { SubmitBar } from '@/components/form/submit-bar';
import { Note } from '@/components/ui/banner';
import { RadioList } from '@/components/ui/choice';
import { FormBody, Screen } from '@/components/ui/screen';
import { useGoBack } from '@/components/ui/screen-header';
import { showToast } from '@/components/ui/toast';
import { useAppForm } from '@/hooks/use-app-form';
import { createReport, type ReportReason } from '@/lib/api/generated';
import { createTextSchema } from '@/lib/forms/text-rules';

import { REASON_LABELS, SUBJECT_LABELS } from './labels';

const MAX_DETAILS_LENGTH = 1000;
const REASONS = Object.keys(REASON_LABELS) as ReportReason[];
const REASON_OPTIONS = REASONS.map((value) => ({ value, label: REASON_LABELS[value] }));

const reportSchema = z
  .object({
    reason: z.custom<ReportReason | null>().pipe(z.enum(REASONS, 'Choose a reason.')),
    details: createTextSchema({ max: MAX_DETAILS_LENGTH }),
  })
  .refine(({ reason, details }) => reason !== 'other' || details !== '', {
    path: ['details'],
    message: "Tell us what's wrong.",
  });

export function ReportScreen({ route }: ScreenProps<'Report'>) {
  const { subjectType, subjectId } = route.params;
  const goBack = useGoBack();
  const form = useAppForm({
    schema: reportSchema,
    defaultValues: { reason: null, details: '' },
    async onSubmit(values) {
      await createReport({ body: { subjectType, subjectId, ...values } });
      showToast('Thanks. A moderator will review your report.');
      goBack();
    },
  });
  // A link can carry any subject type.
  const subjectName = SUBJECT_LABELS[subjectType]?.toLowerCase() ?? 'content';

  return (
    <Screen
      header="close"
      title={`Report ${subjectName}`}
      footer={<SubmitBar form={form} label="Send report" />}
    >
      <FormBody>
        <Note
          icon="lock-closed-outline"
          message={
            subjectType === 'message'
              ? "Moderators see this message only, not your conversation. The sender isn't told who reported it."
              : 'Only moderators see who sent a report.'
          }
        />
        <FormField control={form.control} name="reason">
          {(field) => <RadioList label="What's wrong?" options={REASON_OPTIONS} {...field} />}
        </FormField>
        <FormTextField
          control={form.control}
          name="details"
          label="Details"
          hint="If someone is in danger, call your local emergency number first."
          maxCharacters={MAX_DETAILS_LENGTH}
          multiline
        />
      </FormBody>
    </Screen>
  );
}
