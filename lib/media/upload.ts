import type { AxiosProgressEvent } from 'axios';

import { type Media, uploadMedia as sendUploadRequest } from '@/lib/api/generated';
import { getServices, type LocalFile } from '@/lib/services';

export type UploadOptions = {
  /** Receives the sent fraction, from 0 to 1. */
  onProgress?: (progress: number) => void;
  /** Aborting rejects with the error code `cancelled`. */
  signal?: AbortSignal;
};

type UploadRequestOptions = {
  body: never;
  bodySerializer: () => FormData;
  headers: { 'Content-Type': string };
  timeout: number;
  signal: AbortSignal | undefined;
  onUploadProgress: (event: AxiosProgressEvent) => void;
};

/** Returns the options that make a generated multipart operation send a file, or text, in the field `file`. */
export async function createUploadRequest(
  content: LocalFile | string,
  { onProgress, signal }: UploadOptions = {},
): Promise<UploadRequestOptions> {
  const form = new FormData();
  if (typeof content === 'string') form.append('file', content);
  else await getServices().fileStore.appendToForm(form, 'file', content);
  return {
    // The generated serializer would turn a phone's file reference into JSON, so the form replaces the body.
    body: {} as never,
    bodySerializer: () => form,
    // Without it axios labels the body as URL-encoded on phones. The platform adds the boundary.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: 0,
    signal,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(Math.min(progress, 1)),
  };
}

export async function uploadMedia(file: LocalFile, options?: UploadOptions): Promise<Media> {
  const { data } = await sendUploadRequest(await createUploadRequest(file, options));
  return data;
}
