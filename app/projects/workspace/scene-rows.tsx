import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useAppNavigation } from '@/hooks/use-app-navigation';

import type { OwnProject } from '../project-queries';
import { SceneGroupCard } from '../scenes/scene-group-card';
import { groupScenes } from '../scenes/scene-groups';
import { createSingleRow, type WorkspaceRow } from './workspace-row';

type ProjectIdProps = { projectId: string };

export function ImportPrompt({ projectId, message }: ProjectIdProps & { message: string }) {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      artwork="project"
      title="Add your script"
      message={message}
      action={{
        label: 'Import a script',
        onPress: () => navigation.navigate('ScreenplayImport', { projectId }),
      }}
    />
  );
}

function DetailsPrompt({ projectId }: ProjectIdProps) {
  const navigation = useAppNavigation();
  return (
    <Banner
      message="Add a city and shoot dates to see only locations that are nearby and free."
      action={{ label: 'Edit project', onPress: () => navigation.navigate('ProjectEditor', { projectId }) }}
    />
  );
}

function AddSceneButton({ projectId }: ProjectIdProps) {
  const navigation = useAppNavigation();
  return (
    <Button
      label="Add a scene"
      icon="add"
      variant="ghost"
      size="medium"
      onPress={() => navigation.navigate('SceneEditor', { projectId })}
    />
  );
}

export function listSceneRows(project: OwnProject): WorkspaceRow[] {
  const rows = groupScenes(project.workspace.breakdown.scenes).map<WorkspaceRow>((group) => ({
    id: `location:${group.locationName}`,
    type: 'location',
    element: <SceneGroupCard project={project} group={group} />,
  }));
  if (rows.length === 0) {
    const message = "We'll list its scenes by location and suggest places to shoot them.";
    rows.push(createSingleRow('import', <ImportPrompt projectId={project.id} message={message} />));
  } else if (!project.city || !project.startDate) {
    rows.unshift(createSingleRow('details', <DetailsPrompt projectId={project.id} />));
  }
  return [...rows, createSingleRow('add-scene', <AddSceneButton projectId={project.id} />)];
}
