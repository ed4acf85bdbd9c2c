import { CastingEditor } from '@/app/casting/editor/casting-editor-screen';
import type { CastingPrefill } from '@/app/casting/editor/casting-form';
import type { ScreenProps } from '@/app/navigation/routes';
import { attachProjectItem, type CastingCall, type Project } from '@/lib/api/generated';
import { invalidateOperations } from '@/lib/query/cache-updates';

import { formatScriptName, getProjectCity, getShootDates } from './project-labels';
import { OwnProjectView } from './project-query-view';

/** A call is public, so a private project's title and logline stay out of it. */
function createPrefill(project: Project, characterName: string | undefined): CastingPrefill {
  const isPublic = project.visibility === 'public';
  const roleNeeded = characterName && formatScriptName(characterName);
  return {
    title: roleNeeded && (isPublic ? `${roleNeeded} in ${project.title}` : `Casting ${roleNeeded}`),
    roleNeeded,
    description: isPublic ? project.logline : undefined,
    productionType: project.productionType ?? undefined,
    city: getProjectCity(project),
    shootDates: getShootDates(project),
  };
}

/** Creates a casting call that is attached to the project. */
export function ProjectCallScreen({ route }: ScreenProps<'ProjectCall'>) {
  const { projectId, characterName } = route.params;

  async function attachCall(call: CastingCall): Promise<void> {
    await attachProjectItem({
      path: { projectId, itemId: call.id },
      body: { itemType: 'casting_call', breakdownName: characterName },
    });
    void invalidateOperations('getProject');
  }

  return (
    <OwnProjectView projectId={projectId} header="close">
      {(project) => <CastingEditor prefill={createPrefill(project, characterName)} onCreated={attachCall} />}
    </OwnProjectView>
  );
}
