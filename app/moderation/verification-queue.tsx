import { useInfiniteQuery } from '@tanstack/react-query';

import { CaseCard } from '@/components/moderation/case-card';
import { CasePhotos } from '@/components/moderation/case-photos';
import { DecisionButtons } from '@/components/moderation/decision-buttons';
import type { Decision } from '@/components/moderation/decision-sheet';
import { QueueList } from '@/components/moderation/queue-list';
import { Tag } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { decideVerificationRequest, type VerificationCase } from '@/lib/api/generated';
import { listVerificationCasesInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { cursorPagination } from '@/lib/query/pagination';

import { HistoryNote } from './history-note';

function listDecisions({ id, user }: VerificationCase): Decision[] {
  const path = { requestId: id };
  return [
    {
      label: 'Reject',
      variant: 'danger',
      title: 'Reject this request?',
      message: `${user.displayName} reads your note and can send a new request.`,
      isNoteRequired: true,
      successMessage: 'Request rejected.',
      submit: (note) => decideVerificationRequest({ path, body: { isApproved: false, note } }),
    },
    {
      label: 'Approve',
      variant: 'primary',
      title: `Verify ${user.displayName}?`,
      message: 'They get the badge, can post casting calls and can read your note.',
      successMessage: `${user.displayName} is verified.`,
      submit: (note) => decideVerificationRequest({ path, body: { isApproved: true, note } }),
    },
  ];
}

function VerificationCaseCard({ request }: { request: VerificationCase }) {
  const { user, history, evidence, statement, createdAt } = request;
  return (
    <CaseCard
      user={user}
      openedAt={createdAt}
      badges={<Tag label={user.accountType === 'company' ? 'Company' : 'Person'} />}
    >
      <HistoryNote history={history} />
      <CasePhotos photos={evidence} />
      {statement ? <Text selectable>{statement}</Text> : null}
      <DecisionButtons decisions={listDecisions(request)} />
    </CaseCard>
  );
}

export function VerificationQueue() {
  const casesQuery = useInfiniteQuery({ ...listVerificationCasesInfiniteOptions(), ...cursorPagination });
  return (
    <QueueList
      query={casesQuery}
      renderItem={(request) => <VerificationCaseCard request={request} />}
      emptyMessage="Requests for the verified badge appear here."
    />
  );
}
