import { create } from 'zustand';

import { createAccountStore } from '@/lib/storage/account-store';

import type { Destination, Draft } from '../draft';

export type Upload = {
  id: string;
  /** The `Idempotency-Key` of its post, where that is not `id`: a cancelled key cannot be used again. */
  idempotencyKey?: string;
  draft: Draft;
  destination: Destination;
  /** The keys of the files that the server has, in the order of `draft.files`. */
  mediaKeys: string[];
  /** Set once the server has accepted the post and is processing it. */
  postId: string | null;
  /** A request to publish has had no answer, so the server may have carried it out. */
  isUnconfirmed: boolean;
  /** Why the last attempt failed, in the user's words. */
  errorMessage: string | null;
};

/** An attempt that is running. Its `progress` is null once every file is sent. */
export type Attempt = { controller: AbortController; progress: number | null };

export const useUploadStore = createAccountStore<{ uploads: Upload[] }>('uploads', { uploads: [] });

/** Apart from the uploads, so that progress is not written to storage. */
export const useAttemptStore = create<Record<string, Attempt | undefined>>(() => ({}));

export function findUpload(uploadId: string): Upload | undefined {
  return useUploadStore.getState().uploads.find(({ id }) => id === uploadId);
}

export function addUpload(upload: Upload): void {
  useUploadStore.setState(({ uploads }) => ({ uploads: [...uploads, upload] }));
}

export function updateUpload(uploadId: string, changes: Partial<Upload>): void {
  useUploadStore.setState(({ uploads }) => ({
    uploads: uploads.map((upload) => (upload.id === uploadId ? { ...upload, ...changes } : upload)),
  }));
}

export function removeUpload(uploadId: string): void {
  useUploadStore.setState(({ uploads }) => ({ uploads: uploads.filter(({ id }) => id !== uploadId) }));
}
