import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { DocumentPicker, FileSharing, FileStore } from '@/lib/services';

import { MissingFileError } from './errors';

const KEPT_DIRECTORY_NAME = 'kept-files';

function getKeptDirectory(): Directory {
  return new Directory(Paths.document, KEPT_DIRECTORY_NAME);
}

function isKept(uri: string): boolean {
  return uri.includes(`/${KEPT_DIRECTORY_NAME}/`);
}

export const deviceFileStore: FileStore = {
  async createUploadBody({ uri }) {
    const file = new File(uri);
    if (!file.exists) throw new MissingFileError(uri);
    return file;
  },

  async keepFile(file) {
    const directory = getKeptDirectory();
    directory.create({ idempotent: true });
    const source = new File(file.uri);
    const copy = new File(directory, `${randomUUID()}${source.extension}`);
    await source.copy(copy);
    return { ...file, uri: copy.uri };
  },

  resolveUri: (storedUri) =>
    isKept(storedUri) ? new File(getKeptDirectory(), Paths.basename(storedUri)).uri : storedUri,

  async releaseFile({ uri }) {
    if (!isKept(uri)) return;
    const copy = new File(uri);
    if (copy.exists) copy.delete();
  },

  async releaseUnusedFiles(isInUse) {
    const directory = getKeptDirectory();
    if (!directory.exists) return;
    for (const file of directory.list()) {
      if (!isInUse(file.name)) file.delete();
    }
  },
};

export const deviceDocumentPicker: DocumentPicker = {
  async pickDocument() {
    // No type filter: screenplay formats such as Fountain and FDX have no registered MIME type.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    return {
      uri: asset.uri,
      name: asset.name,
      mimeType: asset.mimeType ?? 'application/octet-stream',
      sizeBytes: asset.size ?? null,
    };
  },
};

export const deviceFileSharing: FileSharing = {
  async shareTextFile({ name, mimeType, content }) {
    // The kept directory is emptied on sign-out, which the system's cache is not.
    const file = new File(getKeptDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    await file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
