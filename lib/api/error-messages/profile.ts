import type { ErrorMessages } from './types';

export const profileErrorMessages: ErrorMessages = {
  self_relationship: "That's your own profile.",
};
