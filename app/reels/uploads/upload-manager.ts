import { randomUUID } from 'expo-crypto';

import { ApiError, hasErrorCode, hasErrorStatus, isRefusal } from '@/lib/api/api-error';
import { getErrorMessage } from '@/lib/api/error-messages';
import { createPost, deletePost, getPost, type Post, retryPost } from '@/lib/api/generated';
import { uploadMedia } from '@/lib/media/upload';
import { cancelPublishRequest } from '@/lib/posts/post-cancellation';
import { removeCachedEntity } from '@/lib/query/cache-updates';
import { getServices, type LocalFile } from '@/lib/services';

import { buildPostRequest, type Destination, type Draft } from '../draft';
import {
  addUpload,
  findUpload,
  removeUpload,
  updateUpload,
  type Upload,
  useAttemptStore,
  useUploadStore,
} from './upload-store';

const POLL_INTERVAL_MS = 1000;

type PublicationListener = (upload: Upload, post: Post) => void;

const publicationListeners = new Set<PublicationListener>();

type AttemptContext = { signal: AbortSignal; setProgress: (progress: number | null) => void };

async function sendFiles(upload: Upload, { signal, setProgress }: AttemptContext): Promise<string[]> {
  const { files } = upload.draft;
  let { mediaKeys } = upload;
  for (const file of files.slice(mediaKeys.length)) {
    const sentCount = mediaKeys.length;
    const media = await uploadMedia(file, {
      signal,
      onProgress: (progress) => setProgress((sentCount + progress) / files.length),
    });
    mediaKeys = [...mediaKeys, media.key];
    updateUpload(upload.id, { mediaKeys });
  }
  return mediaKeys;
}

function getIdempotencyKey(upload: Upload): string {
  return upload.idempotencyKey ?? upload.id;
}

/** Marks the upload before the request leaves, because the app can close before the response arrives. */
async function sendPublishRequest(upload: Upload, sendRequest: () => Promise<{ data: Post }>): Promise<Post> {
  updateUpload(upload.id, { isUnconfirmed: true });
  try {
    const { data: post } = await sendRequest();
    updateUpload(upload.id, { postId: post.id, isUnconfirmed: false });
    return post;
  } catch (error) {
    // A refusal says nothing about an earlier request that had no answer.
    if (isRefusal(error)) updateUpload(upload.id, { isUnconfirmed: upload.isUnconfirmed });
    throw error;
  }
}

async function submitPost(upload: Upload, context: AttemptContext): Promise<Post> {
  const { postId } = upload;
  // A retry returns a post that has not failed unchanged, so it also resumes waiting after a restart.
  if (postId) return sendPublishRequest(upload, () => retryPost({ path: { postId } }));

  const mediaKeys = await sendFiles(upload, context);
  context.setProgress(null);
  const body = buildPostRequest(upload.draft, upload.destination, mediaKeys);
  const headers = { 'Idempotency-Key': getIdempotencyKey(upload) };
  return sendPublishRequest(upload, () => createPost({ body, headers }));
}

/** The server carries on whatever happens to the connection, so only a refusal ends the wait. */
async function waitForProcessing(submittedPost: Post, signal: AbortSignal): Promise<Post> {
  let post = submittedPost;
  while (post.status === 'uploading') {
    await new Promise<void>((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    if (signal.aborted) break;
    try {
      post = (await getPost({ path: { postId: post.id } })).data;
    } catch (error) {
      if (hasErrorStatus(error, 401, 403, 404)) throw error;
    }
  }
  if (post.status === 'failed') {
    throw new ApiError(post.failureCode ?? 'internal_error', `Rendering post ${post.id} failed`);
  }
  return post;
}

function deleteUpload({ id, draft }: Upload, keptFiles: LocalFile[] = []): void {
  removeUpload(id);
  for (const file of draft.files) {
    if (!keptFiles.some(({ uri }) => uri === file.uri)) void getServices().fileStore.releaseFile(file);
  }
}

function recordFailure(upload: Upload, error: unknown): void {
  const wasPostDeleted = findUpload(upload.id)?.postId && hasErrorStatus(error, 404);
  if (wasPostDeleted) {
    deleteUpload(upload);
    return;
  }
  // The server deletes an upload that no post has used for a week.
  if (hasErrorCode(error, 'media_unavailable')) updateUpload(upload.id, { mediaKeys: [] });
  updateUpload(upload.id, { errorMessage: getErrorMessage(error) });
}

async function runAttempt(upload: Upload): Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;
  function setProgress(progress: number | null): void {
    if (!signal.aborted) useAttemptStore.setState({ [upload.id]: { controller, progress } });
  }

  setProgress(upload.postId ? null : upload.mediaKeys.length / upload.draft.files.length);
  updateUpload(upload.id, { errorMessage: null });
  try {
    const post = await waitForProcessing(await submitPost(upload, { signal, setProgress }), signal);
    if (signal.aborted) return;
    publicationListeners.forEach((listener) => listener(upload, post));
    deleteUpload(upload);
  } catch (error) {
    if (signal.aborted) return;
    recordFailure(upload, error);
  }
  stopUpload(upload.id);
}

/** Uploads and publishes `draft` in the background. Returns the upload's id. */
export function startUpload(draft: Draft, destination: Destination): string {
  const upload: Upload = {
    id: randomUUID(),
    draft,
    destination,
    mediaKeys: [],
    postId: null,
    isUnconfirmed: false,
    errorMessage: null,
  };
  addUpload(upload);
  void runAttempt(upload);
  return upload.id;
}

/** Continues from the first file that the server does not have. */
export function retryUpload(uploadId: string): void {
  const upload = findUpload(uploadId);
  if (upload && !useAttemptStore.getState()[uploadId]) void runAttempt(upload);
}

/** Ends the running attempt and keeps the draft. */
export function stopUpload(uploadId: string): void {
  useAttemptStore.getState()[uploadId]?.controller.abort();
  useAttemptStore.setState({ [uploadId]: undefined });
}

/** Deletes the post that the server has made of `upload`, if any, and keeps it from making one later. */
async function deleteSubmittedPost(upload: Upload): Promise<void> {
  if (upload.postId) {
    await deletePost({ path: { postId: upload.postId } }).catch((error: unknown) => {
      if (!hasErrorStatus(error, 404)) throw error;
    });
    removeCachedEntity(upload.postId);
  } else if (upload.isUnconfirmed) {
    await cancelPublishRequest(getIdempotencyKey(upload));
  }
}

/** Makes sure that an upload is not published, and keeps its draft. The server deletes its files with the post. */
export async function withdrawUpload(upload: Upload): Promise<void> {
  await deleteSubmittedPost(upload);
  updateUpload(upload.id, {
    idempotencyKey: randomUUID(),
    mediaKeys: [],
    postId: null,
    isUnconfirmed: false,
    errorMessage: null,
  });
}

/** Deletes an upload with its post and its files, except `keptFiles`. */
export async function discardUpload(uploadId: string, keptFiles?: LocalFile[]): Promise<void> {
  const upload = findUpload(uploadId);
  if (!upload) return;
  await deleteSubmittedPost(upload);
  stopUpload(uploadId);
  deleteUpload(upload, keptFiles);
}

/** Waits again for the posts that were processing when the app closed. Other uploads wait for Retry. */
export function resumeUploads(): void {
  for (const { id, postId, errorMessage } of useUploadStore.getState().uploads) {
    if (postId && !errorMessage) retryUpload(id);
  }
}

export function subscribeToPublications(listener: PublicationListener): () => void {
  publicationListeners.add(listener);
  return () => publicationListeners.delete(listener);
}

export function stopUploads(): void {
  Object.keys(useAttemptStore.getState()).forEach(stopUpload);
}
