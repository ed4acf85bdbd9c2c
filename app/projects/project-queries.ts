import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ProjectLink } from '@/hooks/use-project-link';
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

export function removeCachedProject(projectId: string): void {
  queryClient.removeQueries({ queryKey: getProjectQueryKey({ path: { projectId } }) });
}

/** An order's response does not name its project, so this searches the cached workspaces for `orderId`. */
export function findOrderProjectLink(orderId: string): ProjectLink {
  const entries = queryClient.getQueriesData<ProjectDetail>({ queryKey: [{ _id: 'getProject' }] });
  for (const [, project] of entries) {
    const attachment = project?.workspace?.orders.find(({ order }) => order.id === orderId);
    if (project && attachment) {
      return { linkedProjectId: project.id, breakdownName: attachment.locationName ?? undefined };
    }
  }
  return {};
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
