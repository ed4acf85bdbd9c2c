import { z } from 'zod';

import type { ScreenProps } from '@/app/navigation/routes';
import { showErrorToast } from '@/components/error-toast';
import { FormField, FormTextField } from '@/components/form/form-field';
import { SubmitBar } from '@/components/form/submit-bar';
import { confirmAction } from '@/components/ui/dialogs';
import { IconButton } from '@/components/ui/icon-button';
import { FormBody, Screen } from '@/components/ui/screen';
import { useGoBack } from '@/components/ui/screen-header';
import { TagField } from '@/components/ui/tag-field';
import { showToast } from '@/components/ui/toast';
import { useAppForm } from '@/hooks/use-app-form';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { createScene, deleteScene, updateScene } from '@/lib/api/generated';
import { createTextSchema } from '@/lib/forms/text-rules';
import { invalidateOperations } from '@/lib/query/cache-updates';

import { cacheBreakdown, type OwnProject } from '../project-queries';
import { OwnProjectView } from '../project-query-view';

export const characterNameSchema = createTextSchema({ min: 1, max: 60, requiredMessage: 'Enter a name.' });

const sceneSchema = z.object({
  heading: createTextSchema({ min: 1, max: 200, requiredMessage: 'Add a heading.' }),
  characterNames: z
    .array(z.string())
    .refine(
      (names) => names.every((name) => characterNameSchema.safeParse(name).success),
      'Use at most 60 characters for a name.',
    ),
});

function SceneForm({ project, sceneId }: { project: OwnProject; sceneId: string | undefined }) {
  const goBack = useGoBack();
  const sendIdempotently = useIdempotencyKey();
  const projectId = project.id;
  const { scenes, characterNames } = project.workspace.breakdown;
  const scene = scenes.find(({ id }) => id === sceneId);
  const form = useAppForm({
    schema: sceneSchema,
    defaultValues: { heading: scene?.heading ?? '', characterNames: scene?.characterNames ?? [] },
    async onSubmit(body) {
      const { data } = sceneId
        ? await updateScene({ path: { projectId, sceneId }, body })
        : await sendIdempotently(body, (headers) => createScene({ path: { projectId }, body, headers }));
      cacheBreakdown(projectId, data);
      // A new location name can move the scene's bookings.
      void invalidateOperations('getProject');
      showToast('Scene saved.');
      goBack();
    },
  });

  async function confirmAndDelete(path: { projectId: string; sceneId: string }): Promise<void> {
    const question = { title: 'Delete this scene?', confirmLabel: 'Delete scene', isDestructive: true };
    if (!(await confirmAction(question))) return;
    form.reset();
    cacheBreakdown(projectId, (await deleteScene({ path })).data);
    showToast('Scene deleted.');
    goBack();
  }

  return (
    <Screen
      header="close"
      title={sceneId ? 'Edit scene' : 'New scene'}
      actions={
        sceneId ? (
          <IconButton
            icon="trash-outline"
            accessibilityLabel="Delete scene"
            onPress={() => void confirmAndDelete({ projectId, sceneId }).catch(showErrorToast)}
          />
        ) : undefined
      }
      footer={<SubmitBar form={form} label="Save scene" />}
    >
      <FormBody>
        <FormTextField
          control={form.control}
          name="heading"
          label="Heading"
          placeholder="INT. KITCHEN - DAY"
          hint="Scenes with the same location name are grouped."
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormField control={form.control} name="characterNames">
          {(field) => (
            <TagField
              label="Characters"
              placeholder="Add a character"
              suggestions={characterNames}
              maxTagCount={100}
              {...field}
            />
          )}
        </FormField>
      </FormBody>
    </Screen>
  );
}

export function SceneEditorScreen({ route }: ScreenProps<'SceneEditor'>) {
  return (
    <OwnProjectView projectId={route.params.projectId} header="close">
      {(project) => <SceneForm project={project} sceneId={route.params.sceneId} />}
    </OwnProjectView>
  );
}
