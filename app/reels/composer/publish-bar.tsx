import { SubmitBar } from '@/components/form/submit-bar';
import { useIsOnline } from '@/hooks/use-is-online';
import { OFFLINE_MESSAGE } from '@/lib/api/error-messages';

import { isOverDurationLimit, KIND_RULES } from '../draft';
import type { DraftForm } from './use-draft-form';

export function PublishBar({ form }: { form: DraftForm }) {
  const isOnline = useIsOnline();
  const { kind } = form.destination;
  return (
    <SubmitBar
      form={isOnline ? form : { ...form, submitError: OFFLINE_MESSAGE }}
      label={`Publish ${KIND_RULES[kind].noun}`}
      isDisabled={!isOnline || isOverDurationLimit(form.draft, kind)}
    />
  );
}
