import { Card } from '@/components/ui/card';
import { showActionSheet } from '@/components/ui/dialogs';
import { SectionHeader } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';

import { CreditCard } from '../credits/credit-card';
import type { OwnProject } from '../project-queries';
import { CallRow, CharacterCard } from './character-card';
import { ImportPrompt } from './scene-rows';
import { createSingleRow, type WorkspaceRow } from './workspace-row';

/** The calls that cast no character of the breakdown, such as crew calls. */
function OtherCalls({ project }: { project: OwnProject }) {
  const navigation = useAppNavigation();
  const { breakdown, calls } = project.workspace;
  const otherCalls = calls.filter((link) => !breakdown.characterNames.includes(link.characterName ?? ''));

  function showAddMenu(): void {
    showActionSheet({
      actions: [
        {
          label: 'Post a new call',
          icon: 'add-circle-outline',
          onPress: () => navigation.navigate('ProjectCall', { projectId: project.id }),
        },
        {
          label: 'Add or remove my calls',
          icon: 'link-outline',
          onPress: () =>
            navigation.push('AttachmentPicker', { projectId: project.id, itemType: 'casting_call' }),
        },
      ],
    });
  }

  return (
    <>
      <SectionHeader title="Crew and other calls" action={{ label: 'Add a call', onPress: showAddMenu }} />
      <Card className="mt-1">
        {otherCalls.map(({ call }) => (
          <CallRow key={call.id} call={call} />
        ))}
        {otherCalls.length === 0 && (
          <Text variant="secondary" tone="muted">
            Post a call for crew or extras. Everyone you hire is offered a credit.
          </Text>
        )}
      </Card>
    </>
  );
}

export function listCastRows(project: OwnProject): WorkspaceRow[] {
  const characterRows = project.workspace.breakdown.characterNames.map((name) => ({
    id: `character:${name}`,
    type: 'character',
    element: <CharacterCard project={project} name={name} />,
  }));
  const creditRows = project.credits.map((credit) => ({
    id: credit.id,
    type: 'credit',
    element: <CreditCard credit={credit} isProjectHidden />,
  }));
  const message = 'Each speaking character becomes a casting call with one tap.';
  return [
    ...(characterRows.length > 0
      ? characterRows
      : [createSingleRow('import', <ImportPrompt projectId={project.id} message={message} />)]),
    createSingleRow('other-calls', <OtherCalls project={project} />),
    ...(creditRows.length > 0 ? [createSingleRow('credits', <SectionHeader title="Credits" />)] : []),
    ...creditRows,
  ];
}
