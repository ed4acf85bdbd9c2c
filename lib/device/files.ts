import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { DocumentPicker, FileSharing, FileStore, LocalFile } from '@/lib/services';

import { MissingFileError } from './errors';

const KEPT_DIRECTORY_NAME = 'kept-files';

function getKeptDirectory(): Directory {
  return new Directory(Paths.document, KEPT_DIRECTORY_NAME);
}

function isKept(file: LocalFile): boolean {
  return file.uri.includes(`/${KEPT_DIRECTORY_NAME}/`);
}

/** iOS moves the app's container on every update, so a kept file is found by name, not by its stored URI. */
function resolveFile(file: LocalFile): File {
  return isKept(file) ? new File(getKeptDirectory(), Paths.basename(file.uri)) : new File(file.uri);
}

export const deviceFileStore: FileStore = {
  async appendToForm(form, fieldName, file) {
    const { exists, uri } = resolveFile(file);
    if (!exists) throw new MissingFileError(uri);
    // React Native streams a part of this shape from disk; the DOM's FormData type does not describe it.
    form.append(fieldName, { uri, name: file.name, type: file.mimeType } as unknown as Blob);
  },

  async keepFile(file) {
    const directory = getKeptDirectory();
    directory.create({ idempotent: true });
    const source = new File(file.uri);
    const copy = new File(directory, `${randomUUID()}${source.extension}`);
    await source.copy(copy);
    return { ...file, uri: copy.uri };
  },

  async releaseFile(file) {
    const copy = resolveFile(file);
    if (isKept(file) && copy.exists) copy.delete();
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
