import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
} from '@tanstack/react-query';

import { showErrorToast } from '@/components/error-toast';
import { playHaptic } from '@/components/ui/haptics';
import { showToast } from '@/components/ui/toast';
import {
  type Applicant,
  type ApplicantStage,
  type CastingCall,
  setApplicantStages,
} from '@/lib/api/generated';
import { listApplicantsInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { pluralize } from '@/lib/format/counts';
import { updateCachedEntity } from '@/lib/query/cache-updates';
import { cursorPagination, type Page } from '@/lib/query/pagination';
import { queryClient } from '@/lib/query/query-client';

const PAGE_SIZE = 50;
const LIST_QUERY_FILTER = { queryKey: [{ _id: 'listApplicants' }] };

const MOVE_DESCRIPTIONS: Record<ApplicantStage, string> = {
  new: 'moved back to New',
  shortlisted: 'shortlisted',
  hired: 'hired',
  rejected: 'rejected',
};

export type ApplicantsQuery = UseInfiniteQueryResult<InfiniteData<Page<Applicant>>>;

/** Loaded for each visit and not in between, because a refetch would reorder the list during a review. */
export function useApplicantsQuery(castingCallId: string, stage?: ApplicantStage): ApplicantsQuery {
  return useInfiniteQuery({
    ...listApplicantsInfiniteOptions({ path: { castingCallId }, query: { stage, limit: PAGE_SIZE } }),
    ...cursorPagination,
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Applies all changes in one pass over the cached lists, however many applicants they name. */
export function updateCachedApplicants(changes: (Pick<Applicant, 'id'> & Partial<Applicant>)[]): void {
  const changesById = new Map(changes.map((change) => [change.id, change]));
  const applyChange = (applicant: Applicant): Applicant =>
    changesById.has(applicant.id) ? { ...applicant, ...changesById.get(applicant.id) } : applicant;
  queryClient.setQueriesData<InfiniteData<Page<Applicant>>>(
    LIST_QUERY_FILTER,
    (data) =>
      data && { ...data, pages: data.pages.map((page) => ({ ...page, items: page.items.map(applyChange) })) },
  );
}

type StageEntry = Pick<Applicant, 'id' | 'stage'>;
type StageMove = { from: StageEntry[]; to: StageEntry[]; onSaved?: () => void };
type MoveApplicants = (applicants: Applicant[], stage: ApplicantStage, onUndo?: () => void) => void;

/** Returns a function that moves applicants to a stage at once on screen, and offers Undo when it is saved. */
export function useApplicantMove(castingCallId: string): MoveApplicants {
  const { mutate: saveMove } = useMutation({
    // The scope sends a call's moves in order, so an undo cannot overtake the move that it undoes.
    scope: { id: `applicant-stages:${castingCallId}` },
    mutationFn: ({ to }: StageMove) =>
      setApplicantStages({
        path: { castingCallId },
        body: { changes: to.map(({ id, stage }) => ({ applicationId: id, stage })) },
      }),
    onMutate: ({ to }) => updateCachedApplicants(to),
    onSuccess({ data }, { onSaved }) {
      updateCachedEntity<CastingCall>(castingCallId, data);
      onSaved?.();
    },
    onError(error, { from }) {
      updateCachedApplicants(from);
      showErrorToast(error);
    },
  });

  return (applicants, stage, onUndo) => {
    const from = applicants.map((applicant) => ({ id: applicant.id, stage: applicant.stage }));
    const to = applicants.map(({ id }) => ({ id, stage }));
    const subject =
      applicants.length === 1 ? applicants[0]?.person.displayName : pluralize(applicants.length, 'applicant');

    function undoMove(): void {
      saveMove({ from: to, to: from });
      onUndo?.();
    }

    playHaptic();
    saveMove({
      from,
      to,
      onSaved: () =>
        showToast(`${subject} ${MOVE_DESCRIPTIONS[stage]}.`, {
          action: { label: 'Undo', onPress: undoMove },
        }),
    });
  };
}
