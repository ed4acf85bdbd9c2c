import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Pressable } from '@/components/ui/pressable';
import { ProgressBar, Spinner } from '@/components/ui/progress';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';

import { FrameImage } from '../composer/frame-image';
import { getCoverMs } from '../draft';
import { retryUpload, stopUpload } from './upload-manager';
import { type Upload, useUploadStore } from './upload-store';
import { useUploadStatus } from './use-upload-status';

function UploadRow({ upload }: { upload: Upload }) {
  const navigation = useAppNavigation();
  const status = useUploadStatus(upload);
  return (
    <View className="mx-4 mb-2 flex-row items-center gap-2 rounded-card border border-border bg-surface p-2">
      <Pressable
        aria-label={`${status.title}. ${status.message}`}
        onPress={() => navigation.navigate('Upload', { uploadId: upload.id })}
        className="flex-1 flex-row items-center gap-3"
      >
        <View className="h-11 w-11 overflow-hidden rounded-lg bg-surface-muted">
          <FrameImage file={upload.draft.files[0]} timeMs={getCoverMs(upload.draft)} />
        </View>
        <View className="flex-1 gap-0.5">
          <Text variant="label">{status.title}</Text>
          {status.stage === 'sending' ? (
            <ProgressBar progress={status.progress} accessibilityLabel="Upload progress" className="my-1" />
          ) : (
            <Text
              variant="caption"
              tone={status.stage === 'stopped' && status.hasFailed ? 'danger' : 'muted'}
            >
              {status.message}
            </Text>
          )}
        </View>
      </Pressable>
      {status.stage === 'sending' && (
        <IconButton
          icon="close"
          accessibilityLabel="Cancel upload"
          variant="plain"
          onPress={() => stopUpload(upload.id)}
        />
      )}
      {status.stage === 'processing' && <Spinner accessibilityLabel="Processing" className="w-11" />}
      {status.stage === 'stopped' && (
        <Button label="Retry" size="small" onPress={() => retryUpload(upload.id)} />
      )}
    </View>
  );
}

/** A row for each upload that is running or has stopped. */
export function UploadBanner() {
  const uploads = useUploadStore((state) => state.uploads);
  return uploads.map((upload) => <UploadRow key={upload.id} upload={upload} />);
}
