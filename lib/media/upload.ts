import type { AxiosProgressEvent } from 'axios';

import { type Media, uploadMedia as sendUploadRequest } from '@/lib/api/generated';
import { getServices, type LocalFile } from '@/lib/services';

export const UPLOAD_FIELD_NAME = 'file';

type UploadOptions = {
  /** Receives the sent fraction, from 0 to 1. */
  onProgress?: (progress: number) => void;
  /** Aborting rejects with the error code `cancelled`. */
  signal?: AbortSignal;
};

type UploadRequestOptions = {
  body: never;
  bodySerializer: () => FormData | Blob;
  transformRequest: [];
  headers: { 'Content-Type': string };
  timeout: number;
  signal: AbortSignal | undefined;
  onUploadProgress: (event: AxiosProgressEvent) => void;
};

export function createUploadForm(content: Blob | string): FormData {
  const form = new FormData();
  form.append(UPLOAD_FIELD_NAME, content);
  return form;
}

/** Returns the options that make a generated multipart operation send a file, or text, in the field `file`. */
export async function createUploadRequest(
  content: LocalFile | string,
  { onProgress, signal }: UploadOptions = {},
): Promise<UploadRequestOptions> {
  const body =
    typeof content === 'string'
      ? createUploadForm(content)
      : await getServices().fileStore.createUploadBody(content);
  return {
    // The generated serializer and axios would both convert a phone's file, which must reach the adapter as it is.
    body: {} as never,
    bodySerializer: () => body,
    transformRequest: [],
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
