import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ProjectBreakdown, ProjectDetail, ProjectWorkspace } from '@/lib/api/generated';
import { getProjectOptions, getProjectQueryKey } from '@/lib/api/generated/@tanstack/react-query.gen';
import { invalidateOperations } from '@/lib/query/cache-updates';
import { queryClient } from '@/lib/query/query-client';

export type OwnProject = ProjectDetail & { workspace: ProjectWorkspace };

export function isOwnProject(project: ProjectDetail): project is OwnProject {
  return project.workspace !== null;
}

export function useProjectQuery(projectId: string): UseQueryResult<ProjectDetail> {
  return useQuery({ ...getProjectOptions({ path: { projectId } }), staleTime: 0, meta: { persist: true } });
}

export function cacheBreakdown(projectId: string, breakdown: ProjectBreakdown): void {
  queryClient.setQueryData<ProjectDetail>(getProjectQueryKey({ path: { projectId } }), (project) =>
    project?.workspace ? { ...project, workspace: { ...project.workspace, breakdown } } : project,
  );
}

export function invalidateProjects(): Promise<void> {
  return invalidateOperations(
    'getProject',
    'listOwnProjects',
    'listProjects',
    'listProjectPosts',
    'listLocationSuggestions',
    'listOwnCredits',
    'listUserCredits',
  );
}
