import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import type { Media } from '@/lib/api/generated';
import { pluralize } from '@/lib/format/counts';
import { getServices, type PickedMedia } from '@/lib/services';

import { uploadMedia } from './upload';

/** A photo in a form: one that the server already has, or a picked file with its upload once that ends. */
export type PhotoItem = {
  id: string;
  file: PickedMedia | null;
  media: Media | null;
  uploadedAtMs: number | null;
};

// The server deletes an upload that nothing uses after a week, so an older draft uploads its files again.
const UPLOAD_MAX_AGE_MS = 6 * 24 * 60 * 60 * 1000;

/** Turns an entity's photo into a form value. */
export function toPhotoItem(media: Media): PhotoItem {
  return { id: media.key, file: null, media, uploadedAtMs: null };
}

export async function createPhotoItem(pickedFile: PickedMedia): Promise<PhotoItem> {
  const file = await getServices().fileStore.keepFile(pickedFile);
  return { id: randomUUID(), file, media: null, uploadedAtMs: null };
}

export function isUploaded({ media, uploadedAtMs }: PhotoItem): boolean {
  return media !== null && (uploadedAtMs === null || Date.now() - uploadedAtMs < UPLOAD_MAX_AGE_MS);
}

/** Uploads the picked files of `photos` again, one at a time, and returns the photos with their new media. */
export async function reuploadPhotos(photos: PhotoItem[]): Promise<PhotoItem[]> {
  const uploadedPhotos: PhotoItem[] = [];
  for (const photo of photos) {
    uploadedPhotos.push(
      photo.file ? { ...photo, media: await uploadMedia(photo.file), uploadedAtMs: Date.now() } : photo,
    );
  }
  return uploadedPhotos;
}

export function listMediaKeys(photos: PhotoItem[]): string[] {
  return photos.flatMap(({ media }) => media?.key ?? []);
}

const UPLOAD_PENDING_MESSAGE = 'Wait for uploads to finish, and retry or remove any that failed.';

/** Validates a PhotoPickerField and yields its media keys, in order. */
export function createPhotosSchema({
  min = 0,
  max,
}: {
  min?: number;
  max: number;
}): z.ZodType<string[], PhotoItem[]> {
  return z
    .custom<PhotoItem[]>()
    .refine((photos) => photos.length >= min, `Add at least ${pluralize(min, 'photo')}.`)
    .refine((photos) => photos.length <= max, `Add at most ${pluralize(max, 'photo')}.`)
    .refine((photos) => photos.every(isUploaded), UPLOAD_PENDING_MESSAGE)
    .transform(listMediaKeys);
}

/** Validates an AvatarPicker and yields its media key, or null for no photo. */
export const optionalPhotoSchema = z
  .custom<PhotoItem | null>()
  .refine((photo) => photo === null || isUploaded(photo), UPLOAD_PENDING_MESSAGE)
  .transform((photo) => photo?.media?.key ?? null);
