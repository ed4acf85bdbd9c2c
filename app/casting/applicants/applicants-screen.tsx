import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { PaginatedList, type PaginatedQuery } from '@/components/paginated-list';
import { CounterTile } from '@/components/ui/counter-tile';
import { EmptyState } from '@/components/ui/empty-state';
import { ActionBar, Screen } from '@/components/ui/screen';
import { TextAction } from '@/components/ui/section';
import { SkeletonGrid } from '@/components/ui/skeleton';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { Applicant, ApplicantStage, CastingCall } from '@/lib/api/generated';
import { formatCount } from '@/lib/format/counts';
import { formatDate } from '@/lib/format/dates';
import { dropLaterPages, flattenPages } from '@/lib/query/pagination';

import { CastingCallView } from '../casting-call-view';
import { describeCallStatus, STAGE_LABELS, STAGES } from '../casting-labels';
import { useApplicantMove, useApplicantsQuery } from './applicant-queries';
import { ApplicantTile, HEADSHOT_ASPECT_RATIO } from './applicant-tile';
import { StageButtons } from './stage-buttons';

/** Hides the applicants who have left `stage`. They stay in the cache, so that an undo restores their position. */
function useStageQuery(castingCallId: string, stage: ApplicantStage | undefined): PaginatedQuery<Applicant> {
  const query = useApplicantsQuery(castingCallId, stage);
  const { data: cachedData, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = query;
  const data = useMemo(() => {
    if (!cachedData || !stage) return cachedData;
    const items = flattenPages(cachedData).filter((applicant) => applicant.stage === stage);
    return items.length === 0 && hasNextPage ? undefined : { pages: [{ items }], pageParams: [] };
  }, [cachedData, stage, hasNextPage]);
  const needsNextPage = !data && hasNextPage && !isFetching && !isFetchNextPageError;

  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  function refetchFirstPage(): ReturnType<typeof query.refetch> {
    if (cachedData) dropLaterPages(cachedData);
    return query.refetch();
  }

  return { ...query, data, refetch: refetchFirstPage };
}

function NoApplicants({ call, onShowAll }: { call: CastingCall; onShowAll?: () => void }) {
  const navigation = useAppNavigation();
  if (onShowAll) {
    return (
      <EmptyState
        icon="people-outline"
        title="No one here"
        action={{ label: 'Show everyone', onPress: onShowAll }}
      />
    );
  }
  const findTalent = (): void => navigation.navigate('TalentSearch', { castingCallId: call.id });
  return (
    <EmptyState
      artwork="casting"
      title="No applicants yet"
      message={call.isAcceptingApplications ? 'Invite the people you have in mind.' : undefined}
      action={call.isAcceptingApplications ? { label: 'Find talent', onPress: findTalent } : undefined}
    />
  );
}

type ApplicantGridProps = {
  call: CastingCall;
  applicantsQuery: PaginatedQuery<Applicant>;
  stage: ApplicantStage | undefined;
  onStageChange: (stage: ApplicantStage | undefined) => void;
  onRefresh: () => Promise<unknown>;
};

function ApplicantGrid({ call, applicantsQuery, stage, onStageChange, onRefresh }: ApplicantGridProps) {
  const navigation = useAppNavigation();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();
  const moveApplicants = useApplicantMove(call.id);
  const applicants = flattenPages(applicantsQuery.data);
  const selectedApplicants = applicants.filter(({ id }) => selectedIds?.has(id));
  const timing = call.isAcceptingApplications
    ? `closes ${formatDate(call.deadline)}`
    : describeCallStatus(call).label.toLowerCase();

  function selectStage(newStage: ApplicantStage | undefined): void {
    onStageChange(newStage);
    setSelectedIds(undefined);
  }

  function toggleSelection(id: string): void {
    const ids = new Set(selectedIds);
    if (!ids.delete(id)) ids.add(id);
    setSelectedIds(ids);
  }

  function handleTilePress(applicationId: string): void {
    if (selectedIds) toggleSelection(applicationId);
    else navigation.navigate('ApplicantReview', { castingCallId: call.id, applicationId, stage });
  }

  function moveSelection(newStage: ApplicantStage): void {
    moveApplicants(selectedApplicants, newStage);
    setSelectedIds(undefined);
  }

  return (
    <Screen
      title={selectedIds ? `${formatCount(selectedApplicants.length)} selected` : 'Applicants'}
      subtitle={`${call.title} · ${timing}`}
      actions={
        selectedIds ? (
          <>
            <TextAction
              label={applicantsQuery.hasNextPage ? `Select ${formatCount(applicants.length)}` : 'Select all'}
              onPress={() => setSelectedIds(new Set(applicants.map(({ id }) => id)))}
              className="mr-2"
            />
            <TextAction label="Cancel" onPress={() => setSelectedIds(undefined)} />
          </>
        ) : (
          applicants.length > 0 && <TextAction label="Select" onPress={() => setSelectedIds(new Set())} />
        )
      }
      footer={
        selectedIds && (
          <ActionBar>
            <StageButtons
              currentStages={selectedApplicants.map((applicant) => applicant.stage)}
              onMove={moveSelection}
            />
          </ActionBar>
        )
      }
    >
      <View className="flex-row gap-2 px-4 pb-3 pt-1">
        {STAGES.map((counterStage) => (
          <CounterTile
            key={counterStage}
            {...STAGE_LABELS[counterStage]}
            count={call.applicantCounts?.[counterStage] ?? 0}
            isSelected={counterStage === stage}
            onPress={() => selectStage(counterStage === stage ? undefined : counterStage)}
          />
        ))}
      </View>
      <PaginatedList
        key={stage}
        query={applicantsQuery}
        extraData={selectedIds}
        renderItem={(applicant) => (
          <ApplicantTile
            applicant={applicant}
            isSelected={selectedIds?.has(applicant.id)}
            onPress={() => handleTilePress(applicant.id)}
            onLongPress={() => toggleSelection(applicant.id)}
          />
        )}
        columnCount={2}
        gutter={16}
        gap={12}
        onRefresh={onRefresh}
        skeleton={<SkeletonGrid aspectRatio={HEADSHOT_ASPECT_RATIO} hasCaptions />}
        emptyState={<NoApplicants call={call} onShowAll={stage && (() => selectStage(undefined))} />}
      />
    </Screen>
  );
}

export function ApplicantsScreen({ route }: ScreenProps<'Applicants'>) {
  const { castingCallId } = route.params;
  const [stage, setStage] = useState<ApplicantStage>();
  const applicantsQuery = useStageQuery(castingCallId, stage);
  return (
    <CastingCallView castingCallId={castingCallId}>
      {(call, refetchCall) => (
        <ApplicantGrid
          call={call}
          applicantsQuery={applicantsQuery}
          stage={stage}
          onStageChange={setStage}
          onRefresh={refetchCall}
        />
      )}
    </CastingCallView>
  );
}
