import type { ErrorMessages } from './types';

export const mediaErrorMessages: ErrorMessages = {
  media_unavailable: 'A photo or video is no longer available. Remove it and add it again.',
  media_unreadable: "That file is damaged or in a format we can't read. Choose another.",
  unsupported_media_type: "That file isn't a photo or video we can use. Choose another.",
  file_too_large: 'That file is over 1 GB. Choose a smaller one.',
  image_too_large: 'That photo is over 30 MB. Choose a smaller one.',
  image_resolution_too_high: 'That photo is over 120 megapixels. Choose a smaller one.',
  source_video_too_long: 'That video is over 20 minutes long. Choose a shorter one.',
  video_resolution_too_high: 'That video is larger than 8K. Choose a smaller one.',
  processing_timed_out: 'That file took too long to process. Try again.',
  storage_unavailable: "Uploads aren't available right now. Try again later.",
  video_too_long: 'That video is too long. Trim it and try again.',
};
