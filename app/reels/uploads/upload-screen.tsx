import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { showErrorToast } from '@/components/error-toast';
import { Button } from '@/components/ui/button';
import { confirmAction } from '@/components/ui/dialogs';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { ProgressBar, Spinner } from '@/components/ui/progress';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { useGoBack } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { DarkTheme } from '@/components/ui/theme-provider';
import { useAppNavigation } from '@/hooks/use-app-navigation';

import { FrameImage } from '../composer/frame-image';
import { getFileAspectRatio } from '../composer/source-files';
import { fitFrame } from '../composer/timeline';
import { getCoverMs, KIND_RULES } from '../draft';
import { discardUpload, retryUpload, stopUpload, withdrawUpload } from './upload-manager';
import { type Upload, useUploadStore } from './upload-store';
import { type UploadStatus, useUploadStatus } from './use-upload-status';

const COVER_BOUNDS = { width: 280, height: 300 };

type UploadProps = { upload: Upload; status: UploadStatus };

function UploadActions({ upload, status }: UploadProps) {
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const { id: uploadId, destination, isUnconfirmed } = upload;
  const { noun } = KIND_RULES[destination.kind];

  async function confirmDiscard(): Promise<void> {
    const title = `Discard this ${noun}?`;
    const message = isUnconfirmed ? 'If it was published, this deletes it.' : undefined;
    if (!(await confirmAction({ title, message, confirmLabel: 'Discard', isDestructive: true }))) return;
    await discardUpload(uploadId);
    if (navigation.isFocused()) goBack();
  }

  function openComposer(): void {
    const composerName = destination.kind === 'story' ? 'StoryComposer' : 'ReelComposer';
    if (navigation.isFocused()) navigation.replace(composerName, { uploadId });
  }

  const withdrawal = useMutation({
    mutationFn: withdrawUpload,
    onSuccess: openComposer,
    onError: showErrorToast,
  });

  async function confirmWithdrawal(): Promise<void> {
    const message = 'If it was published, it is removed until you publish it again.';
    if (await confirmAction({ title: `Edit this ${noun}?`, message, confirmLabel: 'Edit' }))
      withdrawal.mutate(upload);
  }

  const discardButton = (
    <Button label="Discard" variant="ghost" onPress={() => void confirmDiscard().catch(showErrorToast)} />
  );

  if (status.stage === 'stopped') {
    return (
      <>
        <Button
          label="Retry"
          variant="accent"
          isDisabled={withdrawal.isPending}
          onPress={() => retryUpload(uploadId)}
        />
        <Button
          label="Edit draft"
          variant="secondary"
          isLoading={withdrawal.isPending}
          onPress={isUnconfirmed ? () => void confirmWithdrawal() : openComposer}
        />
        {discardButton}
      </>
    );
  }
  return (
    <>
      <Button label="Keep browsing" variant="secondary" onPress={goBack} />
      {upload.postId ? (
        discardButton
      ) : (
        <Button
          label="Cancel upload"
          variant="ghost"
          isDisabled={status.stage === 'processing'}
          onPress={() => stopUpload(uploadId)}
        />
      )}
    </>
  );
}

function UploadProgress({ upload, status }: UploadProps) {
  const [file] = upload.draft.files;
  return (
    <View className="grow items-center justify-center gap-2 py-4">
      <View
        style={fitFrame(getFileAspectRatio(file), COVER_BOUNDS)}
        className="mb-4 overflow-hidden rounded-card bg-surface"
      >
        <FrameImage file={file} timeMs={getCoverMs(upload.draft)} />
        <View className="flex-1 items-center justify-center bg-scrim/40">
          {status.stage === 'processing' && (
            <Spinner accessibilityLabel="Processing" size="large" tone="onPhoto" />
          )}
          {status.stage === 'stopped' && <Icon name="alert-circle-outline" size={40} tone="onPhoto" />}
        </View>
      </View>
      <Text variant="header" role="heading" aria-live="polite" className="text-center">
        {status.title}
      </Text>
      <Text
        tone={status.stage === 'stopped' && status.hasFailed ? 'danger' : 'muted'}
        isTabular
        className="text-center"
      >
        {status.message}
      </Text>
      {status.stage === 'sending' && (
        <ProgressBar
          progress={status.progress}
          accessibilityLabel="Upload progress"
          tone="gold"
          className="mt-2 w-60"
        />
      )}
    </View>
  );
}

function UploadDetail({ upload }: { upload: Upload }) {
  const status = useUploadStatus(upload);
  return (
    <ScrollBody className="gap-2 px-4">
      <UploadProgress upload={upload} status={status} />
      <UploadActions upload={upload} status={status} />
    </ScrollBody>
  );
}

export function UploadScreen({ route }: ScreenProps<'Upload'>) {
  const goBack = useGoBack();
  const upload = useUploadStore(({ uploads }) => uploads.find(({ id }) => id === route.params.uploadId));
  return (
    <DarkTheme>
      <Screen header="close">
        {upload ? (
          <UploadDetail upload={upload} />
        ) : (
          <EmptyState
            icon="checkmark-circle-outline"
            title="This upload has ended"
            action={{ label: 'Go back', onPress: goBack }}
          />
        )}
      </Screen>
    </DarkTheme>
  );
}
