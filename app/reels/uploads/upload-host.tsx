import { useEffect } from 'react';

import { announcePublication } from './publication';
import { resumeUploads, stopUploads, subscribeToPublications } from './upload-manager';

/** Ties the uploads to the session: none continues under another account's token. */
export function UploadHost() {
  useEffect(() => subscribeToPublications(announcePublication), []);
  useEffect(() => {
    resumeUploads();
    return stopUploads;
  }, []);
  return null;
}
