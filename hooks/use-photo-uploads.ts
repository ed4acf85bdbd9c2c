import { useEffect, useRef, useState } from 'react';

import { getErrorMessage } from '@/lib/api/error-messages';
import { isUploaded, type PhotoItem } from '@/lib/media/photo-items';
import { uploadMedia } from '@/lib/media/upload';
import type { LocalFile } from '@/lib/services';

// Android allows five connections to a host, and other requests need some of them.
const MAX_CONCURRENT_UPLOAD_COUNT = 3;

export type UploadStatus = { progress: number; errorMessage?: string };

type PhotoUploads = {
  /** Returns null once the photo is uploaded. */
  getUploadStatus: (photo: PhotoItem) => UploadStatus | null;
  retryUpload: (photo: PhotoItem) => void;
};

/** Uploads each of `photos` that needs it and reports it through `onChange`. Removing a photo cancels its upload. */
export function usePhotoUploads(photos: PhotoItem[], onChange: (photos: PhotoItem[]) => void): PhotoUploads {
  const [statuses, setStatuses] = useState<Record<string, UploadStatus | undefined>>({});
  const [controllers] = useState(() => new Map<string, AbortController>());
  const latestRef = useRef({ photos, onChange });

  useEffect(() => {
    latestRef.current = { photos, onChange };
  }, [photos, onChange]);

  useEffect(() => {
    function setStatus(id: string, status: UploadStatus): void {
      setStatuses((previous) => ({ ...previous, [id]: status }));
    }

    async function uploadPhoto(id: string, file: LocalFile): Promise<void> {
      const controller = new AbortController();
      controllers.set(id, controller);
      try {
        const media = await uploadMedia(file, {
          signal: controller.signal,
          onProgress: (progress) => setStatus(id, { progress }),
        });
        // Written to the ref as well, because two uploads can end before the next render.
        const latest = latestRef.current;
        latest.photos = latest.photos.map((photo) =>
          photo.id === id ? { ...photo, media, uploadedAtMs: Date.now() } : photo,
        );
        latest.onChange(latest.photos);
      } catch (error) {
        setStatus(id, { progress: 0, errorMessage: getErrorMessage(error) });
      } finally {
        controllers.delete(id);
      }
    }

    for (const [id, controller] of controllers) {
      if (!photos.some((photo) => photo.id === id)) controller.abort();
    }
    for (const photo of latestRef.current.photos) {
      const isWaiting = !isUploaded(photo) && !controllers.has(photo.id) && !statuses[photo.id]?.errorMessage;
      if (isWaiting && photo.file && controllers.size < MAX_CONCURRENT_UPLOAD_COUNT) {
        void uploadPhoto(photo.id, photo.file);
      }
    }
  }, [photos, statuses, controllers]);

  useEffect(() => () => controllers.forEach((controller) => controller.abort()), [controllers]);

  return {
    getUploadStatus: (photo) => (isUploaded(photo) ? null : (statuses[photo.id] ?? { progress: 0 })),
    retryUpload: (photo) => setStatuses((previous) => ({ ...previous, [photo.id]: undefined })),
  };
}
