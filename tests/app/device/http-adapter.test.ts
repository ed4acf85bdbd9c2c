import { File, UploadType } from 'expo-file-system';

import { deviceFileStore } from '@/lib/device/files';
import { deviceHttpAdapter } from '@/lib/device/http-adapter';
import { initializeApp } from '@/lib/initialize-app';
import { uploadMedia } from '@/lib/media/upload';

import { buildMedia, buildPickedMedia } from '../support/builders';
import { FakeApi } from '../support/fake-api';
import { createTestServices } from '../support/test-services';
import { createPickedFile } from './support';

const uploadSpy = jest.spyOn(File.prototype, 'upload');

function buildResult(status: number, body: object) {
  return { status, headers: {}, body: JSON.stringify(body) };
}

beforeEach(async () => {
  const api = new FakeApi().on('POST /auth/refresh', { accessToken: 'access-2', refreshToken: 'refresh-2' });
  uploadSpy.mockReset().mockResolvedValue(buildResult(201, buildMedia({ key: 'media-7' })));
  await initializeApp({
    ...createTestServices(api),
    fileStore: deviceFileStore,
    httpAdapter: (config) =>
      config.url.endsWith('/media') ? deviceHttpAdapter(config) : api.adapter(config),
  });
});

test('a file is sent by a multipart upload task, with the access token and no Content-Type', async () => {
  await uploadMedia(createPickedFile());

  const [url, { uploadType, fieldName, headers }] = uploadSpy.mock.lastCall;
  expect([url, uploadType, fieldName]).toEqual(['http://api.test/media', UploadType.MULTIPART, 'file']);
  expect(headers).toEqual({ Accept: 'application/json, text/plain, */*', Authorization: 'Bearer access-1' });
});

test('an upload resolves to the parsed response', async () => {
  expect(await uploadMedia(createPickedFile())).toMatchObject({ key: 'media-7' });
});

test.each([
  ['video/quicktime', 'background'],
  ['image/jpeg', 'foreground'],
  [null, 'foreground'],
])('a file whose type is %s is sent in a %s session', async (mimeType, sessionType) => {
  jest.spyOn(File.prototype, 'type', 'get').mockReturnValueOnce(mimeType);

  await uploadMedia(createPickedFile());

  expect(uploadSpy.mock.lastCall[1].sessionType).toBe(sessionType);
});

test('an upload reports the sent fraction', async () => {
  const onProgress = jest.fn();
  await uploadMedia(createPickedFile(), { onProgress });

  uploadSpy.mock.lastCall[1].onProgress({ bytesSent: 250, totalBytes: 1000 });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test("a refused upload rejects with the server's error code", async () => {
  uploadSpy.mockResolvedValue(buildResult(415, { code: 'unsupported_media_type', message: 'not an image' }));

  await expect(uploadMedia(createPickedFile())).rejects.toMatchObject({ code: 'unsupported_media_type' });
});

test('a rate-limited upload reads Retry-After as iOS spells it', async () => {
  const result = buildResult(429, { code: 'rate_limited', message: 'too many uploads' });
  uploadSpy.mockResolvedValue({ ...result, headers: { 'Retry-After': '120' } });

  await expect(uploadMedia(createPickedFile())).rejects.toMatchObject({ retryAfterSeconds: 120 });
});

test('an upload with an expired access token is repeated with a new one', async () => {
  uploadSpy.mockResolvedValueOnce(buildResult(401, { code: 'unauthenticated', message: 'expired' }));

  await uploadMedia(createPickedFile());

  const tokens = uploadSpy.mock.calls.map(([, { headers }]) => headers.Authorization);
  expect(tokens).toEqual(['Bearer access-1', 'Bearer access-2']);
});

test('a dropped connection rejects as offline', async () => {
  uploadSpy.mockRejectedValue(new Error('Unable to upload the file'));

  await expect(uploadMedia(createPickedFile())).rejects.toMatchObject({ code: 'offline' });
});

test('an abort reaches the upload task and rejects as cancelled', async () => {
  const controller = new AbortController();
  uploadSpy.mockImplementation(
    (_url, { signal }) =>
      new Promise((_resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error('The operation was aborted.')));
        controller.abort();
      }),
  );

  const upload = uploadMedia(createPickedFile(), { signal: controller.signal });

  await expect(upload).rejects.toMatchObject({ code: 'cancelled' });
});

test('a file that the system has deleted rejects before any request', async () => {
  const upload = uploadMedia(buildPickedMedia({ uri: 'file:///cache/deleted.jpg' }));

  await expect(upload).rejects.toMatchObject({ name: 'MissingFileError' });
  expect(uploadSpy).not.toHaveBeenCalled();
});
