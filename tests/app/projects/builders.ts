import type { Credit, ProjectDetail, ProjectScene, ProjectWorkspace } from '@/lib/api/generated';

import { buildCurrentUser, buildPage, buildUser } from '../support/builders';
import { FakeApi } from '../support/fake-api';

export const PROJECT_PARAMS = { projectId: 'project-1' };

export function buildScene(overrides: Partial<ProjectScene> = {}): ProjectScene {
  return {
    id: 'scene-1',
    heading: 'INT. WAREHOUSE - NIGHT',
    setting: 'interior',
    locationName: 'WAREHOUSE',
    timeOfDay: 'NIGHT',
    characterNames: ['MARA'],
    ...overrides,
  };
}

export function buildBreakdown(scenes = [buildScene()]) {
  return { scenes, characterNames: ['MARA'], isEdited: false };
}

export function buildOwnProject(workspace: Partial<ProjectWorkspace> = {}): ProjectDetail {
  return {
    id: 'project-1',
    title: 'Low Tide',
    logline: 'A woman clears out a boatyard.',
    productionType: 'short_film',
    visibility: 'public',
    cityId: 5368361,
    city: 'Los Angeles',
    startDate: '2099-06-15',
    endDate: '2099-06-17',
    cover: null,
    owner: buildCurrentUser(),
    credits: [],
    openCalls: [],
    workspace: {
      breakdown: buildBreakdown(),
      calls: [],
      orders: [],
      budget: { targetMinor: null, requestedMinor: 0, toPayMinor: 0, paidMinor: 0 },
      postIds: [],
      ...workspace,
    },
  };
}

export function buildCredit(overrides: Partial<Credit> = {}): Credit {
  return {
    id: 'credit-1',
    role: 'Mara',
    user: buildCurrentUser(),
    owner: buildUser(),
    project: null,
    isConfirmed: false,
    needsConfirmation: true,
    createdAt: '2027-01-04T12:00:00Z',
    ...overrides,
  };
}

export function createProjectApi(project = buildOwnProject()) {
  return new FakeApi()
    .on('GET /projects/project-1', project)
    .on('GET /projects/project-1/posts', buildPage([]))
    .on('GET /projects/project-1/location-suggestions', buildPage([]));
}
