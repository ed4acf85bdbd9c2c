import { Button, type ButtonProps } from '@/components/ui/button';
import { ActionBar } from '@/components/ui/screen';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { CastingCall } from '@/lib/api/generated';

import { describeCallStatus } from './casting-labels';

/** The creator's next step, or Message and Apply for everyone else. */
export function CallActionBar({ call }: { call: CastingCall }) {
  const navigation = useAppNavigation();
  const params = { castingCallId: call.id };
  const isCreator = call.applicantCounts !== null;

  function getMainAction(): ButtonProps {
    const { ownApplication, isAcceptingApplications } = call;
    if (call.status === 'draft') {
      return { label: 'Edit draft', onPress: () => navigation.navigate('CastingEditor', params) };
    }
    if (isCreator)
      return { label: 'Review applicants', onPress: () => navigation.navigate('Applicants', params) };
    if (ownApplication) {
      return {
        label: 'Application status',
        onPress: () => navigation.navigate('ApplicationStatus', { applicationId: ownApplication.id }),
      };
    }
    return {
      label: isAcceptingApplications ? 'Apply' : describeCallStatus(call).label,
      variant: 'accent',
      isDisabled: !isAcceptingApplications,
      onPress: () => navigation.navigate('Apply', params),
    };
  }

  return (
    <ActionBar>
      {!isCreator && (
        <Button
          label="Message"
          icon="chatbubble-outline"
          variant="secondary"
          onPress={() => navigation.navigate('Thread', { userId: call.creator.id })}
        />
      )}
      {isCreator && call.isAcceptingApplications && (
        <Button
          label="Find talent"
          variant="secondary"
          onPress={() => navigation.navigate('TalentSearch', params)}
        />
      )}
      <Button {...getMainAction()} className="flex-1" />
    </ActionBar>
  );
}
