import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';

import type { ChatSocket, ChatSocketOptions } from './chat/socket';
import type { MapViewProps } from './maps/types';

export type Tokens = { accessToken: string; refreshToken: string };

export type TokenStore = {
  load: () => Promise<Tokens | null>;
  save: (tokens: Tokens) => Promise<void>;
  clear: () => Promise<void>;
};

/** A file on the device. It is plain JSON, so a draft can hold it. */
export type LocalFile = { uri: string; name: string; mimeType: string; sizeBytes: number | null };

export type PickedMedia = LocalFile & {
  kind: 'image' | 'video';
  /** `width` and `height` can be swapped for rotated video; the server's probe is authoritative. */
  width: number;
  height: number;
  durationMs: number | null;
};

export type PickMediaOptions = {
  source: 'camera' | 'library';
  kinds: PickedMedia['kind'][];
  maxCount: number;
};

export type MediaPicker = {
  /** Resolves to an empty array on cancel. Rejects with `PermissionDeniedError` when access is denied. */
  pickMedia: (options: PickMediaOptions) => Promise<PickedMedia[]>;
};

export type DocumentPicker = {
  /** Resolves to null on cancel. */
  pickDocument: () => Promise<LocalFile | null>;
};

export type FileStore = {
  /** Returns the body that `httpAdapter` sends as a multipart upload of `file`. Rejects with `MissingFileError`. */
  createUploadBody: (file: LocalFile) => Promise<FormData | Blob>;
  /** Copies a picked file out of the system's cache, so that it survives a restart. Use the returned `uri`. */
  keepFile: <File extends LocalFile>(file: File) => Promise<File>;
  /** Returns where a kept file is now: iOS moves the app's directories on every update. */
  resolveUri: (storedUri: string) => string;
  /** Deletes a copy now. Otherwise it is deleted at the first start on which no account store refers to it. */
  releaseFile: (file: LocalFile) => Promise<void>;
  releaseUnusedFiles: (isInUse: (fileName: string) => boolean) => Promise<void>;
};

export type FileSharing = {
  shareTextFile: (file: { name: string; mimeType: string; content: string }) => Promise<void>;
};

export type VideoThumbnails = {
  /** Resolves to the URI of an image of the frame at `timeMs`. */
  createThumbnail: (videoUri: string, timeMs: number) => Promise<string>;
};

type Coordinates = { lat: number; lng: number };

export type DeviceLocation = {
  /** Asks for access if needed. Rejects with `PermissionDeniedError` when it is denied. */
  getCurrentPosition: () => Promise<Coordinates>;
};

export type Connectivity = {
  /** Calls `listener` with the current state and on every change. Returns the unsubscribe function. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
};

/** What an entry point hands to the app: the parts that a browser cannot run or a test must control. */
export type Services = {
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  createChatSocket: (options: ChatSocketOptions) => ChatSocket;
  connectivity: Connectivity;
  tokenStore: TokenStore;
  mediaPicker: MediaPicker;
  documentPicker: DocumentPicker;
  fileStore: FileStore;
  fileSharing: FileSharing;
  videoThumbnails: VideoThumbnails;
  deviceLocation: DeviceLocation;
  /** Null in a build without a map. */
  MapView: ComponentType<MapViewProps> | null;
};

let currentServices: Services | undefined;

export function setServices(services: Services): void {
  currentServices = services;
}

export function getServices(): Services {
  if (!currentServices) {
    throw new Error('getServices() was called before createApp(services)');
  }
  return currentServices;
}
