import type { ScreenProps } from '@/app/navigation/routes';
import { ItemQueryView } from '@/components/catalog/catalog-detail';

import { ProjectPage, useProjectPostsQuery } from './project-page';
import { isOwnProject, useProjectQuery } from './project-queries';
import { NOT_FOUND_TITLE, OwnProjectView } from './project-query-view';
import { Workspace } from './workspace/workspace';

/** The workspace for the project's owner, and the public page for everyone else. */
export function ProjectDetailScreen({ route }: ScreenProps<'ProjectDetail'>) {
  const projectQuery = useProjectQuery(route.params.projectId);
  // Starts loading the public page's posts, which would otherwise wait for the project.
  useProjectPostsQuery(route.params.projectId);
  return (
    <ItemQueryView query={projectQuery} notFoundTitle={NOT_FOUND_TITLE}>
      {(project) =>
        isOwnProject(project) ? (
          <Workspace key={project.id} project={project} projectQuery={projectQuery} />
        ) : (
          <ProjectPage project={project} />
        )
      }
    </ItemQueryView>
  );
}

/** The public page, for its owner. */
export function ProjectPageScreen({ route }: ScreenProps<'ProjectPage'>) {
  return (
    <OwnProjectView projectId={route.params.projectId}>
      {(project) => <ProjectPage project={project} />}
    </OwnProjectView>
  );
}
