import { MissingFileError } from '@/lib/device/errors';
import { createUploadForm } from '@/lib/media/upload';
import type {
  DocumentPicker,
  FileSharing,
  FileStore,
  LocalFile,
  MediaPicker,
  PickedMedia,
  VideoThumbnails,
} from '@/lib/services';

const THUMBNAIL_WIDTH = 320;

function chooseFiles(accept: string, isMultiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    multiple: isMultiple,
  });
  input.hidden = true;
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

function toLocalFile(file: File): LocalFile {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    mimeType: file.type || 'application/octet-stream',
    sizeBytes: file.size,
  };
}

function waitForEvent(element: HTMLElement, eventName: string): Promise<void> {
  return new Promise((resolve, reject) => {
    element.addEventListener(eventName, () => resolve(), { once: true });
    element.addEventListener('error', () => reject(new Error('The browser cannot decode this file')));
  });
}

function createVideoElement(uri: string): HTMLVideoElement {
  return Object.assign(document.createElement('video'), { crossOrigin: 'anonymous', muted: true, src: uri });
}

/** A format that the browser cannot decode, such as HEIC or HEVC, has no size or duration but still uploads. */
async function toPickedMedia(file: File): Promise<PickedMedia> {
  const localFile = toLocalFile(file);
  if (file.type.startsWith('video/')) {
    const video = createVideoElement(localFile.uri);
    await Promise.allSettled([waitForEvent(video, 'loadedmetadata')]);
    const durationMs = Number.isFinite(video.duration) ? Math.round(video.duration * 1000) : null;
    return { ...localFile, kind: 'video', width: video.videoWidth, height: video.videoHeight, durationMs };
  }
  const image = Object.assign(new Image(), { src: localFile.uri });
  await Promise.allSettled([waitForEvent(image, 'load')]);
  return {
    ...localFile,
    kind: 'image',
    width: image.naturalWidth,
    height: image.naturalHeight,
    durationMs: null,
  };
}

/** Both the camera and the library open a file input. */
export const browserMediaPicker: MediaPicker = {
  async pickMedia({ kinds, maxCount }) {
    const files = await chooseFiles(kinds.map((kind) => `${kind}/*`).join(), maxCount > 1);
    return Promise.all(files.slice(0, maxCount).map(toPickedMedia));
  },
};

export const browserDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const [file] = await chooseFiles('', false);
    return file ? toLocalFile(file) : null;
  },
};

/** Files are object URLs, so one that has not been uploaded is lost when the page reloads. */
export const browserFileStore: FileStore = {
  async createUploadBody(file) {
    const response = await fetch(file.uri).catch(() => Promise.reject(new MissingFileError(file.uri)));
    return createUploadForm(await response.blob());
  },
  keepFile: async (file) => file,
  resolveUri: (storedUri) => storedUri,
  releaseFile: async () => undefined,
  releaseUnusedFiles: async () => undefined,
};

export const browserFileSharing: FileSharing = {
  async shareTextFile({ name, mimeType, content }) {
    const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
};

export const browserVideoThumbnails: VideoThumbnails = {
  async createThumbnail(videoUri, timeMs) {
    const video = createVideoElement(videoUri);
    await waitForEvent(video, 'loadeddata');
    video.currentTime = timeMs / 1000;
    await waitForEvent(video, 'seeked');
    const canvas = document.createElement('canvas');
    canvas.width = THUMBNAIL_WIDTH;
    canvas.height = Math.round((THUMBNAIL_WIDTH * video.videoHeight) / video.videoWidth);
    canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
    return canvas.toDataURL('image/jpeg', 0.6);
  },
};
