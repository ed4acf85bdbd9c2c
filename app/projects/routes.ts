import type { RouteDefinitions } from '@/app/navigation/route-definition';

export type ProjectsParamList = {
  Projects: undefined;
  ProjectDetail: { projectId: string };
};

export const projectsRoutes: RouteDefinitions<ProjectsParamList> = {};
