export type Permission = 'camera' | 'location';

export class PermissionDeniedError extends Error {
  constructor(readonly permission: Permission) {
    super(`The ${permission} permission is denied`);
    this.name = 'PermissionDeniedError';
  }
}

export class MissingFileError extends Error {
  constructor(uri: string) {
    super(`No file exists at uri (${uri})`);
    this.name = 'MissingFileError';
  }
}
