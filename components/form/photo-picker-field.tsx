import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import { OverlayBadge } from '@/components/ui/badge';
import { type SheetAction, showActionSheet } from '@/components/ui/dialogs';
import { Field, type FieldProps } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Photo } from '@/components/ui/photo';
import { Pressable } from '@/components/ui/pressable';
import { ProgressBar } from '@/components/ui/progress';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { type UploadStatus, usePhotoUploads } from '@/hooks/use-photo-uploads';
import type { PhotoItem } from '@/lib/media/photo-items';

import { choosePhotos, getPhotoSource } from './photo-source';

type PhotoTileProps = {
  photo: PhotoItem;
  position: number;
  isCover: boolean;
  status: UploadStatus | null;
  onPress: () => void;
  onRetry: () => void;
  onRemove: () => void;
};

function PhotoTile({ photo, position, isCover, status, onPress, onRetry, onRemove }: PhotoTileProps) {
  const hasFailed = status?.errorMessage !== undefined;
  return (
    <View className="w-1/3 p-1">
      <Pressable
        aria-label={hasFailed ? `Retry photo ${position}` : `Photo ${position}`}
        accessibilityHint={hasFailed ? undefined : 'Reorder or remove'}
        onPress={hasFailed ? onRetry : onPress}
      >
        <Photo photo={getPhotoSource(photo)} aspectRatio={1} className="rounded-input">
          {isCover && !status && <OverlayBadge label="Cover" className="absolute bottom-1.5 left-1.5" />}
          {hasFailed && (
            <View className="absolute inset-0 items-center justify-center gap-1 bg-scrim/70">
              <Icon name="refresh" size={22} tone="onPhoto" />
              <Text variant="label" tone="onPhoto" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                Retry
              </Text>
            </View>
          )}
        </Photo>
      </Pressable>
      {status && !hasFailed && (
        <View className="absolute inset-x-3 bottom-3">
          <ProgressBar
            progress={status.progress}
            tone="gold"
            accessibilityLabel={`Uploading photo ${position}`}
          />
        </View>
      )}
      <Pressable
        aria-label={`Remove photo ${position}`}
        onPress={onRemove}
        className="absolute right-0 top-0 h-11 w-11 items-center justify-center"
      >
        <View className="h-6 w-6 items-center justify-center rounded-full bg-scrim/70">
          <Icon name="close" size={16} tone="onPhoto" />
        </View>
      </Pressable>
    </View>
  );
}

function AddPhotoTile({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <View className="w-1/3 p-1">
      <Pressable
        aria-label={label}
        onPress={onPress}
        className="aspect-square items-center justify-center gap-1 rounded-input border border-dashed border-text-muted bg-surface-muted"
      >
        <Icon name="camera-outline" size={26} tone="primary" />
        <Text
          variant="secondary"
          weight="semibold"
          tone="primary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          className="px-1.5 text-center"
        >
          {label}
        </Text>
      </Pressable>
    </View>
  );
}

type PhotoPickerFieldProps = FieldProps & {
  value: PhotoItem[];
  onChange: (photos: PhotoItem[]) => void;
  maxCount: number;
  /** Labels the first photo "Cover". */
  hasCover?: boolean;
};

/** Picks, uploads and orders photos. Validate it with `createPhotosSchema`, which yields the media keys. */
export function PhotoPickerField({
  value,
  onChange,
  maxCount,
  hasCover = true,
  error,
  ...fieldProps
}: PhotoPickerFieldProps) {
  const { getUploadStatus, retryUpload } = usePhotoUploads(value, onChange);
  const uploadError = value.map((photo) => getUploadStatus(photo)?.errorMessage).find(Boolean);
  // Uploads end while a sheet or the picker is open, so their callbacks must not use the rendered value.
  const photosRef = useRef(value);
  useEffect(() => {
    photosRef.current = value;
  }, [value]);

  function addPhotos(): void {
    choosePhotos({
      title: 'Add photos',
      maxCount: maxCount - value.length,
      onChosen: (photos) => onChange([...photosRef.current, ...photos].slice(0, maxCount)),
    });
  }

  function removePhoto(index: number): void {
    onChange(photosRef.current.filter((_, photoIndex) => photoIndex !== index));
  }

  function movePhoto(fromIndex: number, toIndex: number): void {
    const photos = [...photosRef.current];
    photos.splice(toIndex, 0, ...photos.splice(fromIndex, 1));
    onChange(photos);
  }

  function showPhotoActions(index: number): void {
    const actions: (SheetAction | false)[] = [
      hasCover &&
        index > 0 && { label: 'Make cover', icon: 'star-outline', onPress: () => movePhoto(index, 0) },
      index > 0 && { label: 'Move earlier', icon: 'arrow-back', onPress: () => movePhoto(index, index - 1) },
      index < value.length - 1 && {
        label: 'Move later',
        icon: 'arrow-forward',
        onPress: () => movePhoto(index, index + 1),
      },
      { label: 'Remove', icon: 'trash-outline', isDestructive: true, onPress: () => removePhoto(index) },
    ];
    showActionSheet({ title: `Photo ${index + 1}`, actions: actions.filter((action) => action !== false) });
  }

  return (
    <Field
      hint={value.length > 1 ? 'Tap a photo to reorder it.' : undefined}
      {...fieldProps}
      error={uploadError ?? error}
      counter={<Text variant="secondary" tone="muted" isTabular>{`${value.length}/${maxCount}`}</Text>}
    >
      <View className="-m-1 flex-row flex-wrap">
        {value.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            position={index + 1}
            isCover={hasCover && index === 0 && maxCount > 1}
            status={getUploadStatus(photo)}
            onPress={() => showPhotoActions(index)}
            onRetry={() => retryUpload(photo)}
            onRemove={() => removePhoto(index)}
          />
        ))}
        {value.length < maxCount && (
          <AddPhotoTile label={maxCount === 1 ? 'Add a photo' : 'Add photos'} onPress={addPhotos} />
        )}
      </View>
    </Field>
  );
}
