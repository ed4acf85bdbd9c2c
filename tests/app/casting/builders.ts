import type { Applicant, Application, CastingCall } from '@/lib/api/generated';

import { buildPerson } from '../profile/builders';
import { buildCurrentUser, buildMedia, buildUser } from '../support/builders';

export const CALL_PARAMS = { castingCallId: 'call-1' };

export function buildVideo(key: string) {
  return buildMedia({ key, kind: 'video', durationMs: 48_000 });
}

export function buildCall(overrides: Partial<CastingCall> = {}): CastingCall {
  return {
    id: 'call-1',
    creator: buildUser({ verified: true }),
    status: 'open',
    title: 'Lead: dancer returning home',
    roleNeeded: 'Dancer',
    description: '',
    productionType: 'feature_film',
    skills: ['Dance'],
    ageMin: 22,
    ageMax: 30,
    cityId: 1275339,
    city: 'Mumbai',
    deadline: '2027-06-12',
    remainingDayCount: 3,
    isAcceptingApplications: true,
    pay: { amountMinor: 35000, unit: 'day' },
    currency: 'USD',
    shootStartDate: null,
    shootEndDate: null,
    applicationCount: 42,
    isMatch: false,
    isInvited: false,
    ownApplication: null,
    applicantCounts: null,
    closedAt: null,
    createdAt: '2027-06-01T12:00:00Z',
    ...overrides,
  };
}

export function buildOwnCall(overrides: Partial<CastingCall> = {}): CastingCall {
  const applicantCounts = { new: 2, shortlisted: 0, hired: 0, rejected: 0 };
  return buildCall({ creator: buildCurrentUser({ verified: true }), applicantCounts, ...overrides });
}

export function buildApplication(overrides: Partial<Application> = {}): Application {
  const { status = 'submitted' } = overrides;
  return {
    id: 'application-1',
    castingCall: buildCall({ ownApplication: { id: 'application-1', status } }),
    status,
    note: '',
    demoReel: buildVideo('reel'),
    selfTape: null,
    createdAt: '2027-06-02T12:00:00Z',
    viewedAt: null,
    shortlistedAt: null,
    decidedAt: null,
    ...overrides,
  };
}

export function buildApplicant(name: string, overrides: Partial<Applicant> = {}): Applicant {
  return {
    id: `application-${name}`,
    person: buildPerson({ id: `user-${name}`, displayName: name }),
    stage: 'new',
    isViewed: true,
    note: `Note from ${name}`,
    privateNote: '',
    demoReel: buildVideo(`reel-${name}`),
    selfTape: null,
    createdAt: '2027-06-02T12:00:00Z',
    ...overrides,
  };
}
