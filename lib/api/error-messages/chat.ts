import type { ErrorMessages } from './types';

export const chatErrorMessages: ErrorMessages = {
  recipient_unavailable: "This account can't receive your messages.",
};
