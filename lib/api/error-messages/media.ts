import type { ErrorMessages } from './types';

export const mediaErrorMessages: ErrorMessages = {
  media_unavailable: 'A photo or video is no longer available. Remove it and add it again.',
};
