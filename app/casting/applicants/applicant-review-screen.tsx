import { useMutation } from '@tanstack/react-query';
import { type Dispatch, type SetStateAction, useEffect, useState } from 'react';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { showErrorToast } from '@/components/error-toast';
import { QueryView } from '@/components/query-view';
import { showActionSheet, useDialogStore } from '@/components/ui/dialogs';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { ActionBar, Screen } from '@/components/ui/screen';
import { useGoBack } from '@/components/ui/screen-header';
import { SkeletonDetail } from '@/components/ui/skeleton';
import { DarkTheme } from '@/components/ui/theme-provider';
import { useSafetyActions } from '@/hooks/use-safety-actions';
import { type Applicant, type ApplicantStage, markApplicationViewed } from '@/lib/api/generated';
import { formatCount } from '@/lib/format/counts';
import { flattenPages } from '@/lib/query/pagination';

import { ApplicantPanel } from './applicant-panel';
import {
  type ApplicantsQuery,
  updateCachedApplicants,
  useApplicantMove,
  useApplicantsQuery,
} from './applicant-queries';
import { ApplicantVideos } from './applicant-videos';
import { PrivateNoteSheet } from './private-note-sheet';
import { StageButtons } from './stage-buttons';

const PREFETCH_APPLICANT_COUNT = 10;
/** Without it, fetchNextPage restarts a request that is in flight. */
const REUSE_PENDING_REQUEST = { cancelRefetch: false };

function useViewReceipt({ id, isViewed }: Applicant): void {
  // A failure is not shown: the receipt is sent again when the applicant is next opened.
  const { mutate: markViewed } = useMutation({
    mutationFn: (applicationId: string) => markApplicationViewed({ path: { applicationId } }),
    onSuccess: (_, applicationId) => updateCachedApplicants([{ id: applicationId, isViewed: true }]),
  });
  useEffect(() => {
    if (!isViewed) markViewed(id);
  }, [id, isViewed, markViewed]);
}

type ApplicantReviewProps = {
  castingCallId: string;
  query: ApplicantsQuery;
  applicants: Applicant[];
  applicant: Applicant;
  /** Sets the id of the application on screen. */
  onSelect: Dispatch<SetStateAction<string>>;
};

function ApplicantReview({ castingCallId, query, applicants, applicant, onSelect }: ApplicantReviewProps) {
  const goBack = useGoBack();
  const moveApplicants = useApplicantMove(castingCallId);
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  const isDialogOpen = useDialogStore(({ request }) => request !== null);
  const { person } = applicant;
  const actions = useSafetyActions({
    subjectType: 'user',
    subjectId: person.id,
    author: person,
    onBlocked: goBack,
  });
  const index = applicants.indexOf(applicant);
  const [previousApplicant, nextApplicant] = [applicants[index - 1], applicants[index + 1]];
  const { hasNextPage, fetchNextPage } = query;
  useViewReceipt(applicant);

  useEffect(() => {
    if (hasNextPage && index >= applicants.length - PREFETCH_APPLICANT_COUNT)
      void fetchNextPage(REUSE_PENDING_REQUEST);
  }, [index, applicants.length, hasNextPage, fetchNextPage]);

  async function loadNextApplicant(): Promise<void> {
    const { data, error } = await fetchNextPage(REUSE_PENDING_REQUEST);
    const loadedId = flattenPages(data)[index + 1]?.id;
    if (loadedId) onSelect((currentId) => (currentId === applicant.id ? loadedId : currentId));
    else if (error) showErrorToast(error);
  }

  function showNextApplicant(): void {
    if (nextApplicant) onSelect(nextApplicant.id);
    else if (hasNextPage) void loadNextApplicant();
  }

  function moveApplicant(stage: ApplicantStage): void {
    moveApplicants([applicant], stage, () => onSelect(applicant.id));
    if (stage !== 'new') showNextApplicant();
  }

  return (
    <Screen
      title={`${formatCount(index + 1)} of ${formatCount(applicants.length)}${hasNextPage ? '+' : ''}`}
      actions={
        <>
          <IconButton
            icon="arrow-back"
            accessibilityLabel="Previous applicant"
            isDisabled={!previousApplicant}
            onPress={() => previousApplicant && onSelect(previousApplicant.id)}
          />
          <IconButton
            icon="arrow-forward"
            accessibilityLabel="Next applicant"
            isDisabled={!nextApplicant && !hasNextPage}
            onPress={showNextApplicant}
          />
          <IconButton
            icon="ellipsis-horizontal"
            accessibilityLabel="More options"
            onPress={() => showActionSheet({ actions })}
          />
        </>
      }
      footer={
        <ActionBar>
          <StageButtons currentStages={[applicant.stage]} onMove={moveApplicant} />
        </ActionBar>
      }
    >
      <View className="flex-1 overflow-hidden bg-scrim">
        {applicants.slice(index, index + 2).map((loadedApplicant) => (
          <ApplicantVideos
            key={loadedApplicant.id}
            applicant={loadedApplicant}
            isVisible={loadedApplicant === applicant}
            isPlaying={!isNoteOpen && !isDialogOpen}
            onEnd={showNextApplicant}
          />
        ))}
      </View>
      <ApplicantPanel applicant={applicant} onEditNote={() => setIsNoteOpen(true)} />
      <PrivateNoteSheet
        key={applicant.id}
        applicant={applicant}
        isOpen={isNoteOpen}
        onClose={() => setIsNoteOpen(false)}
      />
    </Screen>
  );
}

export function ApplicantReviewScreen({ route }: ScreenProps<'ApplicantReview'>) {
  const { castingCallId, stage } = route.params;
  const [applicationId, setApplicationId] = useState(route.params.applicationId);
  const query = useApplicantsQuery(castingCallId, stage);
  const applicants = flattenPages(query.data);
  const applicant = applicants.find(({ id }) => id === applicationId) ?? applicants[0];

  return (
    <DarkTheme>
      {applicant ? (
        <ApplicantReview
          castingCallId={castingCallId}
          query={query}
          applicants={applicants}
          applicant={applicant}
          onSelect={setApplicationId}
        />
      ) : (
        <Screen title="Applicants">
          <QueryView query={query} skeleton={<SkeletonDetail />}>
            {() => <EmptyState artwork="casting" title="No one left to review" />}
          </QueryView>
        </Screen>
      )}
    </DarkTheme>
  );
}
