import type { ReactNode } from 'react';

import { ItemQueryView } from '@/components/catalog/catalog-detail';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

import { isOwnProject, type OwnProject, useProjectQuery } from './project-queries';

export const NOT_FOUND_TITLE = "This project isn't available";

type OwnProjectViewProps = {
  projectId: string;
  header?: 'back' | 'close';
  children: (project: OwnProject) => ReactNode;
};

/** Renders the screen that `children` returns once the user's own project has loaded. */
export function OwnProjectView({ projectId, header, children }: OwnProjectViewProps) {
  return (
    <ItemQueryView query={useProjectQuery(projectId)} header={header} notFoundTitle={NOT_FOUND_TITLE}>
      {(project) =>
        isOwnProject(project) ? (
          children(project)
        ) : (
          <Screen header={header}>
            <EmptyState icon="lock-closed-outline" title="Only the project's owner can see this" />
          </Screen>
        )
      }
    </ItemQueryView>
  );
}
