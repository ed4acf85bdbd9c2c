import { showErrorToast } from '@/components/error-toast';
import { confirmAction, type SheetAction } from '@/components/ui/dialogs';
import { useGoBack } from '@/components/ui/screen-header';
import { showToast } from '@/components/ui/toast';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSafetyActions } from '@/hooks/use-safety-actions';
import { type CastingCall, closeCastingCall } from '@/lib/api/generated';

import { cacheSavedCall } from './casting-queries';

async function confirmAndClose(castingCallId: string): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Close this call?',
    message:
      "No one else can apply, and everyone you haven't hired or rejected is notified. You can't reopen it.",
    confirmLabel: 'Close call',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  const { data } = await closeCastingCall({ path: { castingCallId } });
  cacheSavedCall(data);
  showToast('Casting call closed.');
}

/** Returns the actions of a call's "..." menu: the creator's, or Report and Block. */
export function useCallActions(call: CastingCall): SheetAction[] {
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const castingCallId = call.id;
  const safetyActions = useSafetyActions({
    subjectType: 'casting_call',
    subjectId: castingCallId,
    author: call.creator,
    onBlocked: goBack,
  });
  if (!call.applicantCounts || call.status !== 'open') return safetyActions;
  return [
    {
      label: 'Edit',
      icon: 'create-outline',
      onPress: () => navigation.navigate('CastingEditor', { castingCallId }),
    },
    {
      label: 'Close call',
      icon: 'lock-closed-outline',
      isDestructive: true,
      onPress: () => void confirmAndClose(castingCallId).catch(showErrorToast),
    },
  ];
}
