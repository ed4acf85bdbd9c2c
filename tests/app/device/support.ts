import { File, Paths } from 'expo-file-system';

import { buildPickedMedia } from '../support/builders';

/** Writes a file to the cache directory of expo-file-system's own in-memory mock, as a picker would. */
export function createPickedFile(name = 'take.mp4') {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  return buildPickedMedia({ uri: file.uri, name });
}
