import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import type { ScreenProps } from '@/app/navigation/routes';
import { showErrorToast } from '@/components/error-toast';
import { FormField, FormTextField } from '@/components/form/form-field';
import { SubmitBar } from '@/components/form/submit-bar';
import { Note } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { confirmAction } from '@/components/ui/dialogs';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress';
import { FormBody, Screen } from '@/components/ui/screen';
import { useGoBack } from '@/components/ui/screen-header';
import { SegmentedControl, type TabOption } from '@/components/ui/tabs';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useAppForm } from '@/hooks/use-app-form';
import { ApiError, hasErrorCode } from '@/lib/api/api-error';
import { importScreenplay, type ProjectBreakdown } from '@/lib/api/generated';
import { pluralize } from '@/lib/format/counts';
import { createUploadRequest } from '@/lib/media/upload';
import { getServices, type LocalFile } from '@/lib/services';

import { cacheBreakdown } from '../project-queries';

const MAX_SCREENPLAY_BYTES = 10 * 1024 * 1024;

const SOURCES: TabOption<'file' | 'text'>[] = [
  { value: 'file', label: 'Upload a file' },
  { value: 'text', label: 'Paste text' },
];

const importSchema = z
  .object({ source: z.enum(['file', 'text']), file: z.custom<LocalFile | null>(), text: z.string() })
  .refine(({ source, file }) => source === 'text' || file !== null, {
    path: ['file'],
    error: 'Choose a file.',
  })
  .refine(({ source, text }) => source === 'file' || /\S/.test(text), {
    path: ['text'],
    error: 'Paste your script.',
  })
  .transform(({ source, file, text }) => (source === 'file' && file ? file : text));

/** Asks before it replaces corrections, and rejects with `cancelled` if the user keeps them. */
async function uploadScreenplay(
  projectId: string,
  content: LocalFile | string,
  onProgress: (progress: number) => void,
): Promise<ProjectBreakdown> {
  if (typeof content !== 'string' && (content.sizeBytes ?? 0) > MAX_SCREENPLAY_BYTES) {
    throw new ApiError(
      'screenplay_too_large',
      `sizeBytes (${content.sizeBytes}) exceeds ${MAX_SCREENPLAY_BYTES}`,
    );
  }
  async function sendRequest(replacesEdits: boolean): Promise<ProjectBreakdown> {
    const request = await createUploadRequest(content, { onProgress });
    return (await importScreenplay({ ...request, path: { projectId }, query: { replacesEdits } })).data;
  }
  try {
    return await sendRequest(false);
  } catch (error) {
    if (!hasErrorCode(error, 'breakdown_edited')) throw error;
  }
  const isConfirmed = await confirmAction({
    title: 'Replace your corrections?',
    message:
      'The new script replaces the scenes and characters you changed by hand. Bookings and calls stay.',
    confirmLabel: 'Replace',
    cancelLabel: 'Keep corrections',
    isDestructive: true,
  });
  if (!isConfirmed) throw new ApiError('cancelled', 'The user kept the edited breakdown');
  return sendRequest(true);
}

type FileFieldProps = { value: LocalFile | null; onChange: (file: LocalFile) => void; error?: string };

function FileField({ value, onChange, error }: FileFieldProps) {
  async function pickFile(): Promise<void> {
    const file = await getServices().documentPicker.pickDocument();
    if (file) onChange(file);
  }

  return (
    <View className="gap-1.5">
      <Card
        onPress={() => void pickFile().catch(showErrorToast)}
        isPadded={false}
        className="items-center gap-2 px-6 py-10"
      >
        <Icon name={value ? 'document-text' : 'cloud-upload-outline'} size={36} tone="primary" />
        <Text variant="cardTitle" className="text-center">
          {value?.name ?? 'Choose a file'}
        </Text>
        <Text variant="secondary" tone="muted" className="text-center">
          {value ? 'Tap to choose another' : 'Fountain, text, Final Draft or PDF. 10 MB at most.'}
        </Text>
      </Card>
      {error && <Note icon="alert-circle" tone="danger" message={error} />}
    </View>
  );
}

export function ScreenplayImportScreen({ route }: ScreenProps<'ScreenplayImport'>) {
  const { projectId } = route.params;
  const goBack = useGoBack();
  const [progress, setProgress] = useState(0);
  const form = useAppForm({
    schema: importSchema,
    defaultValues: { source: 'file', file: null, text: '' },
    async onSubmit(content) {
      const breakdown = await uploadScreenplay(projectId, content, setProgress);
      const { scenes, characterNames } = breakdown;
      cacheBreakdown(projectId, breakdown);
      showToast(
        `Found ${pluralize(scenes.length, 'scene')} and ${pluralize(characterNames.length, 'character')}.`,
      );
      goBack();
    },
  });
  const { control } = form;
  const source = useWatch({ control, name: 'source' });

  return (
    <Screen header="close" title="Import a script" footer={<SubmitBar form={form} label="Break it down" />}>
      <FormBody>
        <SegmentedControl
          options={SOURCES}
          value={source}
          onChange={(value) => form.setValue('source', value)}
        />
        {source === 'file' ? (
          <FormField control={control} name="file">
            {(field) => <FileField {...field} />}
          </FormField>
        ) : (
          <FormTextField
            control={control}
            name="text"
            label="Script"
            placeholder="INT. KITCHEN - DAY"
            multiline
            autoCorrect={false}
            spellCheck={false}
          />
        )}
        {form.isSubmitting && <ProgressBar progress={progress} accessibilityLabel="Uploading the script" />}
        <Note
          icon="lock-closed-outline"
          message="We keep only the scene headings and character names, and only you can see them."
        />
      </FormBody>
    </Screen>
  );
}
