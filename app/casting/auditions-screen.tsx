import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { PaginatedList } from '@/components/paginated-list';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { SkeletonCards } from '@/components/ui/skeleton';
import { SegmentedControl } from '@/components/ui/tabs';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { Application, CastingCall } from '@/lib/api/generated';
import { listOwnApplicationsInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { cursorPagination } from '@/lib/query/pagination';

import { CastingCallCard } from './casting-call-card';
import { CastingCallResults } from './casting-call-results';
import { cacheApplicationDetail, useOwnCastingCallsQuery } from './casting-queries';

const TABS = [
  { value: 'browse', label: 'Browse' },
  { value: 'applications', label: 'Applied' },
  { value: 'calls', label: 'My calls' },
] as const;

export type AuditionsTab = (typeof TABS)[number]['value'];

const CARD_LIST_PROPS = {
  gutter: 16,
  gap: 12,
  header: <View className="h-3" />,
  skeleton: <SkeletonCards />,
};

function OwnApplications({ onBrowse }: { onBrowse: () => void }) {
  const navigation = useAppNavigation();
  const applicationsQuery = useInfiniteQuery({
    ...listOwnApplicationsInfiniteOptions(),
    ...cursorPagination,
    staleTime: 0,
    meta: { persist: true },
  });

  function openApplication(application: Application): void {
    cacheApplicationDetail(application);
    navigation.push('ApplicationStatus', { applicationId: application.id });
  }

  return (
    <PaginatedList
      {...CARD_LIST_PROPS}
      query={applicationsQuery}
      renderItem={(application) => (
        <CastingCallCard call={application.castingCall} onPress={() => openApplication(application)} />
      )}
      emptyState={
        <EmptyState
          artwork="casting"
          title="No applications yet"
          message="Applying is free, and you can follow each application here."
          action={{ label: 'Browse auditions', onPress: onBrowse }}
        />
      }
    />
  );
}

function OwnCalls() {
  const navigation = useAppNavigation();
  const callsQuery = useOwnCastingCallsQuery();

  function renderCall(call: CastingCall): ReactElement {
    const editDraft = (): void => navigation.navigate('CastingEditor', { castingCallId: call.id });
    return <CastingCallCard call={call} onPress={call.status === 'draft' ? editDraft : undefined} />;
  }

  return (
    <PaginatedList
      {...CARD_LIST_PROPS}
      query={callsQuery}
      renderItem={renderCall}
      emptyState={
        <EmptyState
          artwork="casting"
          title="No casting calls yet"
          message="Post a role, and the people it fits are told at once."
          action={{ label: 'Post a casting call', onPress: () => navigation.navigate('CastingEditor') }}
        />
      }
    />
  );
}

export function AuditionsScreen({ route }: ScreenProps<'Auditions'>) {
  const navigation = useAppNavigation();
  const tab = TABS.find(({ value }) => value === route.params?.tab)?.value ?? 'browse';
  const selectTab = (newTab: AuditionsTab): void => navigation.setParams({ tab: newTab });

  return (
    <Screen
      title="Auditions"
      actions={
        <>
          <IconButton
            icon="people-outline"
            accessibilityLabel="Talent search"
            onPress={() => navigation.navigate('TalentSearch')}
          />
          <IconButton
            icon="add"
            accessibilityLabel="New casting call"
            onPress={() => navigation.navigate('CastingEditor')}
          />
        </>
      }
    >
      <SegmentedControl options={TABS} value={tab} onChange={selectTab} className="mx-4" />
      {tab === 'browse' && <CastingCallResults query="" />}
      {tab === 'applications' && <OwnApplications onBrowse={() => selectTab('browse')} />}
      {tab === 'calls' && <OwnCalls />}
    </Screen>
  );
}
