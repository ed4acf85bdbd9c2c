import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { View } from 'react-native';

import { QueryView } from '@/components/query-view';
import { Avatar } from '@/components/ui/avatar';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card, GradientCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { ActionBar, Screen, ScrollBody } from '@/components/ui/screen';
import { SkeletonCards } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { Timeline, type TimelineStep } from '@/components/ui/timeline';
import { UserName } from '@/components/user-name';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrentUser } from '@/hooks/use-current-user';
import type { VerificationRequest, VerificationStatus } from '@/lib/api/generated';
import { getVerificationOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { formatDateTime } from '@/lib/format/dates';
import { invalidateOperations } from '@/lib/query/cache-updates';

const STATUS_TEXTS: Record<VerificationStatus | 'none', { title: string; message: string }> = {
  none: { title: 'Get verified', message: 'Show people that you are who you say you are.' },
  pending: { title: 'In review', message: "We'll notify you as soon as a moderator decides." },
  approved: { title: "You're verified", message: 'The badge shows wherever your name does.' },
  rejected: { title: 'Not approved', message: "Read the moderator's note, then send a new request." },
  revoked: {
    title: 'Your badge was removed',
    message: "Read the moderator's note. You can send a new request.",
  },
};

function listSteps({ status, createdAt, decidedAt }: VerificationRequest): TimelineStep[] {
  const sentStep: TimelineStep = { title: 'Request sent', detail: formatDateTime(createdAt), state: 'done' };
  if (decidedAt === null) {
    return [
      sentStep,
      { title: 'Moderator review', state: 'current' },
      { title: 'Decision', state: 'upcoming' },
    ];
  }
  const detail = formatDateTime(decidedAt);
  if (status === 'rejected') return [sentStep, { title: 'Rejected', detail, state: 'failed' }];
  const steps: TimelineStep[] = [sentStep, { title: 'Approved', detail, state: 'done' }];
  return status === 'revoked' ? [...steps, { title: 'Badge removed', state: 'failed' }] : steps;
}

function VerificationDetails({ request }: { request: VerificationRequest | null }) {
  const user = useCurrentUser();
  const { title, message } = STATUS_TEXTS[request?.status ?? 'none'];
  const isApproved = request?.status === 'approved';
  return (
    <>
      <GradientCard className="gap-4">
        <View className="flex-row items-center gap-3">
          <Avatar name={user.displayName} photo={user.avatar} size={48} />
          <UserName user={{ ...user, verified: isApproved }} variant="cardTitle" badgeSize={18} />
        </View>
        <View className="gap-1">
          <Text variant="detailTitle" role="heading">
            {title}
          </Text>
          <Text tone="muted">{message}</Text>
        </View>
      </GradientCard>
      {request?.note ? (
        <Banner tone={isApproved ? 'success' : 'warning'} title="Moderator's note" message={request.note} />
      ) : null}
      {request && (
        <Card>
          <Timeline steps={listSteps(request)} />
        </Card>
      )}
      <Card isPadded={false} className="py-1.5">
        <ListRow
          icon="checkmark-circle-outline"
          title="A badge beside your name"
          subtitle="On your profile, posts, listings and messages"
        />
        <ListRow
          icon="megaphone-outline"
          title="Post casting calls"
          subtitle="Only verified members can publish them"
        />
        <ListRow
          icon="search-outline"
          title="Rank higher in search"
          subtitle="Verified people come first among equal matches"
        />
      </Card>
    </>
  );
}

export function VerificationScreen() {
  const navigation = useAppNavigation();
  const { verified } = useCurrentUser();
  const verificationQuery = useQuery({ ...getVerificationOptions(), staleTime: 0, meta: { persist: true } });
  const request = verificationQuery.data?.latestRequest;
  const canRequest = request === null || request?.status === 'rejected' || request?.status === 'revoked';
  const isAccountStale = request !== undefined && verified !== (request?.status === 'approved');

  useEffect(() => {
    if (isAccountStale) void invalidateOperations('getAccount', 'getProfile');
  }, [isAccountStale]);

  const footer = canRequest && (
    <ActionBar>
      <Button
        label={request ? 'Send a new request' : 'Request verification'}
        variant="accent"
        onPress={() => navigation.navigate('VerificationRequest')}
        className="flex-1"
      />
    </ActionBar>
  );
  return (
    <Screen title="Verification" footer={footer}>
      <QueryView query={verificationQuery} skeleton={<SkeletonCards />}>
        {({ latestRequest }) => (
          <ScrollBody onRefresh={verificationQuery.refetch}>
            <VerificationDetails request={latestRequest} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
