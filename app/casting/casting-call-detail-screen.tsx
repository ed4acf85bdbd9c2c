import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { formatAgeRange } from '@/components/people/person-description';
import { StatusPill, TagList } from '@/components/ui/badge';
import { Banner, Note } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { showActionSheet } from '@/components/ui/dialogs';
import { Icon, type IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { UserRow } from '@/components/user-row';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrency } from '@/hooks/use-config';
import type { CastingCall } from '@/lib/api/generated';
import { formatDate, formatDateRange } from '@/lib/format/dates';

import { CallActionBar } from './call-action-bar';
import { CallOverline } from './casting-call-card';
import { CastingCallView } from './casting-call-view';
import { APPLICATION_STATUS_LABELS, describeApplicationCount, describePay } from './casting-labels';
import { useCallActions } from './use-call-actions';

function Fact({ icon, label, value }: { icon: IconName; label: string; value: string }) {
  return (
    <View accessible className="w-1/2 flex-row gap-2.5 py-2 pr-2">
      <Icon name={icon} size={20} tone="accent" />
      <View className="flex-1">
        <Text variant="caption" tone="muted">
          {label}
        </Text>
        <Text weight="semibold">{value || 'Not set'}</Text>
      </View>
    </View>
  );
}

function CallFacts({ call }: { call: CastingCall }) {
  const currency = useCurrency();
  const { ageMin, ageMax, shootStartDate: startDate, shootEndDate: endDate } = call;
  return (
    <Card isPadded={false} className="flex-row flex-wrap px-3.5 py-1.5">
      <Fact icon="person-outline" label="Role" value={call.roleNeeded} />
      <Fact icon="cash-outline" label="Pay" value={describePay(call, currency)} />
      <Fact
        icon="happy-outline"
        label="Playing age"
        value={ageMin === null ? 'Any age' : formatAgeRange(ageMin, ageMax)}
      />
      <Fact icon="location-outline" label="City" value={call.city} />
      <Fact
        icon="videocam-outline"
        label="Shoot"
        value={startDate && endDate ? formatDateRange({ startDate, endDate }) : 'To be confirmed'}
      />
      <Fact icon="time-outline" label="Apply by" value={formatDate(call.deadline)} />
    </Card>
  );
}

function CallDetail({ call, onRefresh }: { call: CastingCall; onRefresh: () => Promise<unknown> }) {
  const navigation = useAppNavigation();
  const actions = useCallActions(call);
  const canApply = call.isAcceptingApplications && !call.ownApplication && !call.applicantCounts;

  return (
    <Screen
      footer={<CallActionBar call={call} />}
      actions={
        <>
          {call.status !== 'draft' && (
            <IconButton
              icon="paper-plane-outline"
              accessibilityLabel="Share"
              onPress={() =>
                navigation.navigate('Share', { subjectType: 'casting_call', subjectId: call.id })
              }
            />
          )}
          {actions.length > 0 && (
            <IconButton
              icon="ellipsis-horizontal"
              accessibilityLabel="More options"
              onPress={() => showActionSheet({ actions })}
            />
          )}
        </>
      }
    >
      <ScrollBody onRefresh={onRefresh}>
        <CallOverline call={call} />
        <Text variant="detailTitle" role="heading">
          {call.title}
        </Text>
        <UserRow user={call.creator} className="" />
        {canApply && call.isInvited && (
          <Banner icon="mail-open" message={`${call.creator.displayName} invited you to apply.`} />
        )}
        <CallFacts call={call} />
        <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="secondary" tone="muted">
            {describeApplicationCount(call)}
          </Text>
          {call.ownApplication && <StatusPill {...APPLICATION_STATUS_LABELS[call.ownApplication.status]} />}
          {canApply && call.isMatch && (
            <StatusPill icon="checkmark" label="Fits your profile" tone="success" />
          )}
        </View>
        {call.description !== '' && (
          <View className="gap-1">
            <SectionHeader title="About the role" />
            <Text selectable>{call.description}</Text>
          </View>
        )}
        {call.skills.length > 0 && (
          <View className="gap-1">
            <SectionHeader title="Skills" />
            <TagList labels={call.skills} />
          </View>
        )}
        {canApply && (
          <Note
            icon="shield-checkmark-outline"
            className="mt-3"
            message={`Applications close at midnight in ${call.city}. Applying is free: report anyone who asks you to pay.`}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

export function CastingCallDetailScreen({ route }: ScreenProps<'CastingCallDetail'>) {
  return (
    <CastingCallView castingCallId={route.params.castingCallId}>
      {(call, refetchCall) => <CallDetail call={call} onRefresh={refetchCall} />}
    </CastingCallView>
  );
}
