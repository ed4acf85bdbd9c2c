import type { RouteDefinitions } from '@/app/navigation/route-definition';
import type { ProjectLink } from '@/hooks/use-project-link';
import type { AttachmentType } from '@/lib/api/generated';

import { AttachmentPickerScreen } from './attachment-picker-screen';
import { OwnCreditsScreen, UserCreditsScreen } from './credits/credit-screens';
import { ProjectCallScreen } from './project-call-screen';
import { ProjectDetailScreen, ProjectPageScreen } from './project-detail-screens';
import { ProjectEditorScreen } from './project-editor-screen';
import { ProjectGearScreen } from './project-gear-screen';
import { ProjectsScreen } from './projects-screen';
import { SceneEditorScreen } from './scenes/scene-editor-screen';
import { SceneGroupScreen } from './scenes/scene-group-screen';
import { ScreenplayImportScreen } from './scenes/screenplay-import-screen';

export type ProjectsParamList = {
  Projects: undefined;
  ProjectDetail: { projectId: string };
  ProjectPage: { projectId: string };
  ProjectEditor: { projectId?: string } | undefined;
  ProjectCall: { projectId: string; characterName?: string };
  ScreenplayImport: { projectId: string };
  SceneGroup: { projectId: string; locationName: string };
  SceneEditor: { projectId: string; sceneId?: string };
  AttachmentPicker: { projectId: string; itemType: AttachmentType; breakdownName?: string };
  ProjectGear: ProjectLink;
  OwnCredits: undefined;
  UserCredits: { userId: string };
};

export const projectsRoutes: RouteDefinitions<ProjectsParamList> = {
  Projects: { component: ProjectsScreen, path: 'projects', presentation: 'browse' },
  ProjectDetail: { component: ProjectDetailScreen, path: 'projects/:projectId', presentation: 'cover' },
  ProjectPage: { component: ProjectPageScreen, path: 'projects/:projectId/page', presentation: 'cover' },
  ProjectEditor: {
    component: ProjectEditorScreen,
    path: 'project-editor/:projectId?',
    presentation: 'modal',
  },
  ProjectCall: { component: ProjectCallScreen, path: 'projects/:projectId/new-call', presentation: 'modal' },
  ScreenplayImport: {
    component: ScreenplayImportScreen,
    path: 'projects/:projectId/script',
    presentation: 'modal',
  },
  SceneGroup: { component: SceneGroupScreen, path: 'projects/:projectId/scenes', presentation: 'cover' },
  SceneEditor: {
    component: SceneEditorScreen,
    path: 'projects/:projectId/scene-editor/:sceneId?',
    presentation: 'modal',
  },
  AttachmentPicker: {
    component: AttachmentPickerScreen,
    path: 'projects/:projectId/attach/:itemType',
    presentation: 'cover',
  },
  ProjectGear: {
    component: ProjectGearScreen,
    path: 'projects/:linkedProjectId/gear',
    presentation: 'cover',
  },
  OwnCredits: { component: OwnCreditsScreen, path: 'credits', presentation: 'browse' },
  UserCredits: { component: UserCreditsScreen, path: 'credits/:userId', presentation: 'browse' },
};
