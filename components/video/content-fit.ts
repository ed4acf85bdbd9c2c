import type { Media } from '@/lib/api/generated';

/** Enough for 9:16 footage on a tall phone. */
const MAX_ASPECT_RATIO_FACTOR = 1.25;

/** Fills a screen with media of about its shape, and shows any other media whole. */
export function getFullScreenFit({ width, height }: Media, screenAspectRatio: number): 'cover' | 'contain' {
  const factor = width / height / screenAspectRatio;
  return Math.max(factor, 1 / factor) <= MAX_ASPECT_RATIO_FACTOR ? 'cover' : 'contain';
}
