import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import type { InputBinding } from '@/components/form/form-field';
import { showMediaSourceSheet } from '@/components/media-picker';
import { Card } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Photo } from '@/components/ui/photo';
import { ProgressBar } from '@/components/ui/progress';
import { TextAction } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { getErrorMessage } from '@/lib/api/error-messages';
import type { Media } from '@/lib/api/generated';
import { formatDuration } from '@/lib/format/durations';
import { uploadMedia } from '@/lib/media/upload';
import type { PickedMedia } from '@/lib/services';

const MAX_DURATION_MS = 5 * 60 * 1000;

/** `media` is null until the file is uploaded. */
export type SelfTape = { file: PickedMedia; media: Media | null };

/** Validates a SelfTapeField and yields its media key, if it has a video. */
export const selfTapeSchema = z
  .custom<SelfTape | null>()
  .refine((selfTape) => selfTape?.media !== null, 'Wait for the upload to finish, or remove the self-tape.')
  .transform((selfTape) => selfTape?.media?.key);

/** Uploads the video as soon as it is picked, while the applicant writes their note. */
export function SelfTapeField({ value, onChange, error }: InputBinding<SelfTape | null>) {
  const [progress, setProgress] = useState(0);
  const abortControllerRef = useRef<AbortController>(null);
  const upload = useMutation({
    mutationFn({ file, signal }: { file: PickedMedia; signal: AbortSignal }) {
      return uploadMedia(file, { signal, onProgress: setProgress });
    },
  });

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function startUpload(file: PickedMedia): void {
    if ((file.durationMs ?? 0) > MAX_DURATION_MS) {
      showToast('A self-tape can be up to 5 minutes long. Choose a shorter one.', { tone: 'danger' });
      return;
    }
    abortControllerRef.current = new AbortController();
    setProgress(0);
    onChange({ file, media: null });
    upload.mutate(
      { file, signal: abortControllerRef.current.signal },
      { onSuccess: (media) => onChange({ file, media }) },
    );
  }

  function removeVideo(): void {
    abortControllerRef.current?.abort();
    upload.reset();
    onChange(null);
  }

  function pickVideo(): void {
    showMediaSourceSheet({
      title: 'Add a self-tape',
      kinds: ['video'],
      maxCount: 1,
      onPicked: ([file]) => startUpload(file),
    });
  }

  return (
    <Field
      label="Self-tape (optional)"
      hint="Only the casting team can watch it."
      error={upload.error ? getErrorMessage(upload.error) : error}
    >
      <Card isPadded={false}>
        {value ? (
          <View className="flex-row items-center gap-3 py-2.5 pl-3 pr-1">
            <Photo photo={value.media} fallbackIcon="videocam-outline" className="h-12 w-12 rounded-input" />
            <View className="flex-1 gap-1.5">
              <Text weight="semibold" numberOfLines={1}>
                {value.media ? `Self-tape · ${formatDuration(value.media.durationMs ?? 0)}` : value.file.name}
              </Text>
              {upload.isPending && (
                <ProgressBar progress={progress} accessibilityLabel="Uploading self-tape" />
              )}
            </View>
            {upload.isError && <TextAction label="Retry" onPress={() => startUpload(value.file)} />}
            <IconButton
              icon="close"
              variant="plain"
              accessibilityLabel="Remove self-tape"
              onPress={removeVideo}
            />
          </View>
        ) : (
          <ListRow
            icon="videocam-outline"
            title="Add a self-tape"
            subtitle="Up to 5 minutes"
            onPress={pickVideo}
            className="px-3"
          />
        )}
      </Card>
    </Field>
  );
}
