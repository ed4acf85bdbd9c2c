import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { showErrorToast } from '@/components/error-toast';
import { SubmitBar } from '@/components/form/submit-bar';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { confirmAction } from '@/components/ui/dialogs';
import { FormBody, Screen } from '@/components/ui/screen';
import { useGoBack } from '@/components/ui/screen-header';
import { TextAction } from '@/components/ui/section';
import { showToast } from '@/components/ui/toast';
import { useAppForm } from '@/hooks/use-app-form';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrency } from '@/hooks/use-config';
import { useCurrentAccount } from '@/hooks/use-current-user';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import {
  type CastingCall,
  type CastingCallRequest,
  createCastingCall,
  deleteCastingDraft,
  updateCastingCall,
} from '@/lib/api/generated';
import { removeCachedEntity } from '@/lib/query/cache-updates';

import { CastingCallView } from '../casting-call-view';
import { cacheSavedCall } from '../casting-queries';
import { CastingFields } from './casting-fields';
import { type CastingPrefill, createCastingSchema, createInitialValues, toFormValues } from './casting-form';

function DeleteDraftButton({ castingCallId, onDeleted }: { castingCallId: string; onDeleted: () => void }) {
  const deletion = useMutation({
    mutationFn: () => deleteCastingDraft({ path: { castingCallId } }),
    onSuccess() {
      removeCachedEntity(castingCallId);
      showToast('Draft deleted.');
      onDeleted();
    },
    onError: showErrorToast,
  });

  async function confirmDeletion(): Promise<void> {
    if (await confirmAction({ title: 'Delete this draft?', confirmLabel: 'Delete', isDestructive: true })) {
      deletion.mutate();
    }
  }

  return (
    <Button
      label="Delete draft"
      variant="danger"
      size="medium"
      isLoading={deletion.isPending}
      onPress={() => void confirmDeletion()}
    />
  );
}

type CastingEditorProps = {
  /** The call to edit. Without it, the editor creates one. */
  call?: CastingCall;
  prefill?: CastingPrefill;
  /**
   * Runs once a new call or draft is saved; the editor then goes back. A rejection is shown in the form, and the
   * retry passes the same call.
   */
  onCreated?: (call: CastingCall) => Promise<unknown>;
};

/** The whole editor screen. Another area can mount it in a route of its own to receive the created call. */
export function CastingEditor({ call, prefill, onCreated }: CastingEditorProps) {
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const currency = useCurrency();
  const { city, profile } = useCurrentAccount();
  const sendIdempotently = useIdempotencyKey();
  const [defaultValues] = useState(() =>
    call ? toFormValues(call, currency) : createInitialValues(city, prefill),
  );
  const [isPublished] = useState(call !== undefined && call.status !== 'draft');
  const [isDeleted, setIsDeleted] = useState(false);

  async function saveCall(body: CastingCallRequest): Promise<CastingCall> {
    if (call) return (await updateCastingCall({ path: { castingCallId: call.id }, body })).data;
    return sendIdempotently(body, async (headers) => {
      const { data } = await createCastingCall({ body, headers });
      await onCreated?.(data);
      return data;
    });
  }

  async function submitCall(body: CastingCallRequest): Promise<void> {
    const savedCall = await saveCall(body);
    cacheSavedCall(savedCall);
    if (body.isDraft) showToast('Draft saved to My calls.');
    else showToast(isPublished ? 'Changes saved.' : 'Your casting call is live.');
    if (body.isDraft || isPublished || onCreated) goBack();
    else navigation.replace('CastingCallDetail', { castingCallId: savedCall.id });
  }

  const form = useAppForm({
    schema: createCastingSchema(currency),
    defaultValues,
    draftKey: call || prefill ? undefined : 'casting-call',
    confirmsDiscard: !isDeleted,
    errorFields: { deadline_passed: 'deadline' },
    onSubmit: submitCall,
  });

  // Leaves in an effect, after the render that turns off the discard confirmation.
  const leaveEditor = useEffectEvent(goBack);
  useEffect(() => {
    if (isDeleted) leaveEditor();
  }, [isDeleted]);

  function submitForm(isDraft: boolean): void {
    form.setValue('isDraft', isDraft);
    form.submit();
  }

  return (
    <Screen
      header="close"
      title={call ? 'Edit call' : 'New call'}
      actions={
        !isPublished && (
          <TextAction label="Save draft" isDisabled={form.isSubmitting} onPress={() => submitForm(true)} />
        )
      }
      footer={
        <SubmitBar
          form={{ ...form, submit: () => submitForm(false) }}
          label={isPublished ? 'Save changes' : 'Publish'}
          isDisabled={!profile.verified}
        />
      }
    >
      <FormBody>
        {!profile.verified && (
          <Banner
            tone="warning"
            icon="shield-checkmark"
            title="Get verified to post casting calls."
            message={
              isPublished
                ? 'Until then, you can review applicants and close this call.'
                : 'Until then, you can save this call as a draft.'
            }
            action={{ label: 'Request verification', onPress: () => navigation.navigate('Verification') }}
          />
        )}
        <CastingFields control={form.control} />
        {call && !isPublished && (
          <DeleteDraftButton castingCallId={call.id} onDeleted={() => setIsDeleted(true)} />
        )}
      </FormBody>
    </Screen>
  );
}

export function CastingEditorScreen({ route }: ScreenProps<'CastingEditor'>) {
  const { castingCallId, prefill } = route.params ?? {};
  if (!castingCallId) return <CastingEditor prefill={prefill} />;
  return (
    <CastingCallView castingCallId={castingCallId} header="close">
      {(call) => <CastingEditor call={call} />}
    </CastingCallView>
  );
}
