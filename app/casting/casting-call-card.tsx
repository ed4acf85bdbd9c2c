import { View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { StatusPill, TagList } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { UserName } from '@/components/user-name';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrency } from '@/hooks/use-config';
import type { CastingCall } from '@/lib/api/generated';
import { formatCount } from '@/lib/format/counts';

import {
  APPLICATION_STATUS_LABELS,
  describeApplicationCount,
  describeCallAge,
  describeCallStatus,
  describePay,
  PRODUCTION_TYPE_LABELS,
} from './casting-labels';
import { cacheCallDetail } from './casting-queries';

const MAX_SKILL_COUNT = 2;

/** The production type and the time left, above a call's title. */
export function CallOverline({ call }: { call: CastingCall }) {
  return (
    <View className="flex-row items-center justify-between gap-2">
      <Text variant="overline" tone="accent" className="shrink">
        {PRODUCTION_TYPE_LABELS[call.productionType]}
      </Text>
      <StatusPill {...describeCallStatus(call)} />
    </View>
  );
}

function CallActivity({ call }: { call: CastingCall }) {
  const { ownApplication, applicantCounts } = call;
  if (ownApplication) return <StatusPill {...APPLICATION_STATUS_LABELS[ownApplication.status]} />;
  if (call.isInvited) return <StatusPill label="Invited" tone="info" />;
  if (call.status === 'draft') return null;
  return (
    <View className="flex-row items-center gap-2">
      <Text variant="secondary" tone="muted">
        {describeApplicationCount(call)}
      </Text>
      {applicantCounts?.new ? (
        <StatusPill label={`${formatCount(applicantCounts.new)} new`} tone="primary" />
      ) : null}
    </View>
  );
}

type CastingCallCardProps = {
  call: CastingCall;
  /** Replaces opening the call. */
  onPress?: () => void;
};

export function CastingCallCard({ call, onPress }: CastingCallCardProps) {
  const navigation = useAppNavigation();
  const currency = useCurrency();
  const labels = [describeCallAge(call), ...call.skills.slice(0, MAX_SKILL_COUNT), call.city];

  function openCall(): void {
    cacheCallDetail(call);
    navigation.push('CastingCallDetail', { castingCallId: call.id });
  }

  return (
    <Card onPress={onPress ?? openCall} className="gap-2">
      <CallOverline call={call} />
      <Text variant="cardTitle" numberOfLines={2}>
        {call.title}
      </Text>
      <View className="flex-row items-center gap-2">
        <Avatar name={call.creator.displayName} photo={call.creator.avatar} size={24} />
        <UserName user={call.creator} variant="secondary" weight="regular" tone="muted" badgeSize={13} />
      </View>
      <TagList labels={[...new Set(labels)]} />
      <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-2">
        <Text weight="bold" tone={call.pay ? 'success' : 'muted'}>
          {describePay(call, currency)}
        </Text>
        <CallActivity call={call} />
      </View>
    </Card>
  );
}
