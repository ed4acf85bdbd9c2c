import type { ErrorMessages } from './types';

export const promotionsErrorMessages: ErrorMessages = {
  post_not_promotable: 'You can promote your published posts and reels, except those in a private group.',
  post_already_promoted: "You're already promoting this post.",
};
