import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
/** Ignored by git: media files, logs, build stamps and other data that the scripts can recreate. */
export const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, '.dev-data');
