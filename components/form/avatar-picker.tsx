import { useMemo } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { ProgressBar } from '@/components/ui/progress';
import { Text } from '@/components/ui/text';
import { usePhotoUploads } from '@/hooks/use-photo-uploads';
import type { PhotoItem } from '@/lib/media/photo-items';

import { choosePhotos, getPhotoSource } from './photo-source';

type AvatarPickerProps = {
  value: PhotoItem | null;
  onChange: (photo: PhotoItem | null) => void;
  error?: string;
};

/** Picks and uploads a profile photo. Validate it with `optionalPhotoSchema`, which yields the media key. */
export function AvatarPicker({ value, onChange, error }: AvatarPickerProps) {
  const photos = useMemo(() => (value ? [value] : []), [value]);
  const handleChange = ([photo]: PhotoItem[]): void => onChange(photo ?? null);
  const { getUploadStatus, retryUpload } = usePhotoUploads(photos, handleChange);
  const status = value && getUploadStatus(value);

  function choosePhoto(): void {
    choosePhotos({
      title: 'Profile photo',
      maxCount: 1,
      onChosen: handleChange,
      extraActions: value
        ? [
            {
              label: 'Remove photo',
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => onChange(null),
            },
          ]
        : [],
    });
  }

  return (
    <Field label="Profile photo" isLabelHidden error={status?.errorMessage ?? error}>
      <View className="flex-row items-center gap-3">
        <Pressable
          onPress={choosePhoto}
          aria-label={value ? 'Change photo' : 'Add a photo'}
          className="flex-1 flex-row items-center gap-4"
        >
          {value ? (
            <Avatar name="" photo={getPhotoSource(value)} size={76} />
          ) : (
            <View className="h-[76px] w-[76px] items-center justify-center rounded-full border border-dashed border-text-muted bg-surface-muted">
              <Icon name="camera-outline" size={28} tone="primary" />
            </View>
          )}
          <View className="flex-1 gap-0.5">
            <Text weight="semibold" tone="primary">
              {value ? 'Change photo' : 'Add a photo'}
            </Text>
            <Text variant="secondary" tone="muted">
              A headshot or a logo. Optional.
            </Text>
          </View>
        </Pressable>
        {value && status?.errorMessage && (
          <Button label="Retry" variant="secondary" size="small" onPress={() => retryUpload(value)} />
        )}
      </View>
      {status && !status.errorMessage && (
        <ProgressBar progress={status.progress} accessibilityLabel="Uploading photo" />
      )}
    </Field>
  );
}
