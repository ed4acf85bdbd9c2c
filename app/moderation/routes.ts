import type { RouteDefinitions } from '@/app/navigation/route-definition';
import type { ReportSubjectType } from '@/lib/api/generated';

import { AdminQueueScreen, type QueueName } from './admin-queue-screen';
import { AuditLogScreen } from './audit-log-screen';
import { ReportScreen } from './report-screen';
import { UserHistoryScreen } from './user-history-screen';
import { VerificationRequestScreen } from './verification-request-screen';
import { VerificationScreen } from './verification-screen';

export type ModerationParamList = {
  Report: { subjectType: ReportSubjectType; subjectId: string };
  Verification: undefined;
  VerificationRequest: undefined;
  AdminQueue: { tab?: QueueName } | undefined;
  AuditLog: undefined;
  UserHistory: { userId: string };
};

export const moderationRoutes: RouteDefinitions<ModerationParamList> = {
  Report: { component: ReportScreen, path: 'report/:subjectType/:subjectId', presentation: 'modal' },
  Verification: { component: VerificationScreen, path: 'verification', presentation: 'cover' },
  VerificationRequest: {
    component: VerificationRequestScreen,
    path: 'verification/request',
    presentation: 'modal',
  },
  AdminQueue: { component: AdminQueueScreen, path: 'admin', presentation: 'browse' },
  AuditLog: { component: AuditLogScreen, path: 'admin/audit-log', presentation: 'browse' },
  UserHistory: { component: UserHistoryScreen, path: 'admin/users/:userId', presentation: 'browse' },
};
