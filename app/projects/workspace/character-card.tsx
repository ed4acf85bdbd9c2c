import { useState } from 'react';
import { View } from 'react-native';

import { showErrorToast } from '@/components/error-toast';
import { StatusPill, type StatusTone } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { confirmAction, showActionSheet } from '@/components/ui/dialogs';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { type CastingCall, correctCharacter } from '@/lib/api/generated';
import { pluralize } from '@/lib/format/counts';
import { invalidateOperations } from '@/lib/query/cache-updates';

import { formatSceneNumbers, formatScriptName } from '../project-labels';
import type { OwnProject } from '../project-queries';
import { characterNameSchema } from '../scenes/scene-editor-screen';
import { TextPromptSheet } from '../text-prompt-sheet';

type CharacterProps = { project: OwnProject; name: string };

function getCallProgress(call: CastingCall): { label: string; tone: StatusTone } {
  if (call.applicantCounts?.hired) return { label: 'Hired', tone: 'accent' };
  if (call.status === 'draft') return { label: 'Draft', tone: 'muted' };
  return call.isAcceptingApplications
    ? { label: 'Open', tone: 'success' }
    : { label: 'Closed', tone: 'muted' };
}

export function CallRow({ call }: { call: CastingCall }) {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="megaphone-outline"
      title={call.title}
      subtitle={
        call.applicationCount === 0 ? 'No applicants yet' : pluralize(call.applicationCount, 'applicant')
      }
      trailing={<StatusPill {...getCallProgress(call)} />}
      onPress={() => navigation.push('CastingCallDetail', { castingCallId: call.id })}
      className="px-0"
    />
  );
}

function CharacterMenu({ project, name }: CharacterProps) {
  const navigation = useAppNavigation();
  const [isRenaming, setIsRenaming] = useState(false);
  const projectId = project.id;
  const displayName = formatScriptName(name);

  async function replaceName(newName: string | null): Promise<void> {
    await correctCharacter({ path: { projectId }, body: { name, newName } });
    await invalidateOperations('getProject');
  }

  async function confirmAndRemove(): Promise<void> {
    const title = `Remove ${displayName} from every scene?`;
    if (await confirmAction({ title, confirmLabel: 'Remove', isDestructive: true })) await replaceName(null);
  }

  function showMenu(): void {
    showActionSheet({
      title: displayName,
      actions: [
        { label: 'Rename or merge', icon: 'create-outline', onPress: () => setIsRenaming(true) },
        {
          label: 'Use a call I already have',
          icon: 'link-outline',
          onPress: () =>
            navigation.push('AttachmentPicker', { projectId, itemType: 'casting_call', breakdownName: name }),
        },
        {
          label: 'Remove character',
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => void confirmAndRemove().catch(showErrorToast),
        },
      ],
    });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        variant="plain"
        accessibilityLabel={`Options for ${displayName}`}
        onPress={showMenu}
        className="-mr-2"
      />
      <TextPromptSheet
        title="Rename character"
        isOpen={isRenaming}
        onClose={() => setIsRenaming(false)}
        schema={characterNameSchema}
        initialText={name}
        submitLabel="Rename"
        onSubmit={replaceName}
      >
        {(field) => (
          <TextField
            label="Name"
            hint="Another character's name merges the two."
            autoCapitalize="characters"
            {...field}
          />
        )}
      </TextPromptSheet>
    </>
  );
}

export function CharacterCard({ project, name }: CharacterProps) {
  const navigation = useAppNavigation();
  const { breakdown, calls } = project.workspace;
  const displayName = formatScriptName(name);
  const characterCalls = calls.filter((link) => link.characterName === name);
  const sceneNumbers = breakdown.scenes.flatMap((scene, index) =>
    scene.characterNames.includes(name) ? index + 1 : [],
  );
  return (
    <Card testID="character">
      <View className="flex-row items-center gap-1">
        <View className="flex-1 gap-0.5">
          <Text variant="cardTitle">{displayName}</Text>
          <Text variant="secondary" tone="muted">
            {sceneNumbers.length > 0 ? formatSceneNumbers(sceneNumbers) : 'In no scene'}
          </Text>
        </View>
        {characterCalls.length === 0 && (
          <Button
            label="Cast"
            accessibilityLabel={`Cast ${displayName}`}
            size="small"
            onPress={() => navigation.navigate('ProjectCall', { projectId: project.id, characterName: name })}
          />
        )}
        <CharacterMenu key={name} project={project} name={name} />
      </View>
      {characterCalls.map(({ call }) => (
        <CallRow key={call.id} call={call} />
      ))}
    </Card>
  );
}
