import type { ErrorMessages } from './types';

export const moderationErrorMessages: ErrorMessages = {
  already_decided: 'Another moderator has already decided this.',
  already_verified: "You're already verified.",
  own_case: 'This involves you, so another moderator has to decide it.',
  own_content: "You can't report your own content.",
  verification_pending: 'Your request is already being reviewed.',
};
