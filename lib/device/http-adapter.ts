import {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  getAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';
import { File, type UploadResult, UploadType } from 'expo-file-system';

import { UPLOAD_FIELD_NAME } from '@/lib/media/upload';

/** `File.type` is typed as a string, but is null on both platforms for an unknown extension such as `.fountain`. */
function isVideoType(mimeType: string | null): boolean {
  return mimeType?.startsWith('video/') ?? false;
}

function sendFile(file: File, config: InternalAxiosRequestConfig): Promise<UploadResult> {
  // The upload task writes its own Content-Type, with the boundary.
  const headers = config.headers.concat().setContentType(false).toJSON(true);
  return file.upload(config.url ?? '', {
    uploadType: UploadType.MULTIPART,
    fieldName: UPLOAD_FIELD_NAME,
    headers,
    // An iOS background session continues on a locked phone, but waits for an unreachable server instead of failing.
    sessionType: isVideoType(file.type) ? 'background' : 'foreground',
    signal: config.signal as AbortSignal | undefined,
    onProgress: ({ bytesSent, totalBytes }) =>
      config.onUploadProgress?.({
        loaded: bytesSent,
        total: totalBytes,
        progress: bytesSent / totalBytes,
        bytes: bytesSent,
        lengthComputable: true,
      }),
  });
}

/** Settles as an axios adapter does. axios itself parses the body, and reports an abort as a cancellation. */
async function uploadFile(file: File, config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  const { status, headers, body } = await sendFile(file, config).catch((error: unknown) =>
    Promise.reject(AxiosError.from(error, AxiosError.ERR_NETWORK, config)),
  );
  // iOS capitalizes header names, and axios gives them in lower case.
  const headerEntries = Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]);
  const response = { status, statusText: '', headers: Object.fromEntries(headerEntries), data: body, config };
  if (config.validateStatus?.(status)) return response;
  const message = `The upload failed with status ${status}`;
  throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
}

/**
 * Sends a file with expo-file-system, which streams it from disk, and any other body with XMLHttpRequest.
 * On iOS, XMLHttpRequest copies a whole multipart body into memory, and a video can have 1 GB.
 */
export const deviceHttpAdapter: AxiosAdapter = (config) =>
  config.data instanceof File ? uploadFile(config.data, config) : getAdapter('xhr')(config);
