import type { RouteDefinitions } from '@/app/navigation/route-definition';
import type { ApplicantStage } from '@/lib/api/generated';

import { ApplicantReviewScreen } from './applicants/applicant-review-screen';
import { ApplicantsScreen } from './applicants/applicants-screen';
import { ApplicationStatusScreen } from './applications/application-status-screen';
import { ApplyScreen } from './applications/apply-screen';
import { AuditionsScreen, type AuditionsTab } from './auditions-screen';
import { CastingCallDetailScreen } from './casting-call-detail-screen';
import { CastingEditorScreen } from './editor/casting-editor-screen';
import type { CastingPrefill } from './editor/casting-form';
import { TalentSearchScreen } from './talent-search-screen';

export type CastingParamList = {
  Auditions: { tab?: AuditionsTab } | undefined;
  CastingCallDetail: { castingCallId: string };
  CastingEditor: { castingCallId?: string; prefill?: CastingPrefill } | undefined;
  Apply: { castingCallId: string };
  ApplicationStatus: { applicationId: string };
  Applicants: { castingCallId: string };
  ApplicantReview: { castingCallId: string; applicationId: string; stage?: ApplicantStage };
  /** With `castingCallId`, the filters start from that call and invitations go to it. */
  TalentSearch: { castingCallId?: string } | undefined;
};

export const castingRoutes: RouteDefinitions<CastingParamList> = {
  Auditions: { component: AuditionsScreen, path: 'auditions', presentation: 'browse' },
  CastingCallDetail: {
    component: CastingCallDetailScreen,
    path: 'casting-calls/:castingCallId',
    presentation: 'cover',
  },
  CastingEditor: {
    component: CastingEditorScreen,
    path: 'casting-editor/:castingCallId?',
    presentation: 'modal',
  },
  Apply: { component: ApplyScreen, path: 'casting-calls/:castingCallId/apply', presentation: 'cover' },
  ApplicationStatus: {
    component: ApplicationStatusScreen,
    path: 'applications/:applicationId',
    presentation: 'cover',
  },
  Applicants: {
    component: ApplicantsScreen,
    path: 'casting-calls/:castingCallId/applicants',
    presentation: 'cover',
  },
  ApplicantReview: { component: ApplicantReviewScreen, presentation: 'cover' },
  TalentSearch: { component: TalentSearchScreen, path: 'talent', presentation: 'cover' },
};
