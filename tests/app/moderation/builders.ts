import type { ReportCase, UserHistory } from '@/lib/api/generated';

import { buildAccount, buildUser } from '../support/builders';

export const moderatorAccount = buildAccount({ isModerator: true });
export const author = buildUser({
  id: 'user-sam',
  displayName: 'Sam Rivera',
  handle: 'sam',
  verified: false,
});

export function buildHistory(overrides: Partial<UserHistory> = {}): UserHistory {
  return {
    userId: author.id,
    status: 'active',
    joinedAt: '2020-03-04T12:00:00Z',
    removalCount: 0,
    suspensionCount: 0,
    rejectionCount: 0,
    dismissalCount: 0,
    ...overrides,
  };
}

export function buildReportCase(overrides: Partial<ReportCase> = {}): ReportCase {
  const createdAt = '2020-06-01T12:00:00Z';
  return {
    id: 'case-1',
    subjectType: 'post',
    subjectId: 'post-1',
    author,
    authorHistory: buildHistory({ removalCount: 2 }),
    snapshots: [{ id: 'snapshot-1', title: '', text: 'Pay to audition', media: [], createdAt }],
    reasons: [{ reason: 'scam', reportCount: 3 }],
    reports: [
      { caseId: 'case-1', reporterHandle: 'tobi', reason: 'scam', details: 'Asked me for $50', createdAt },
    ],
    createdAt,
    ...overrides,
  };
}
