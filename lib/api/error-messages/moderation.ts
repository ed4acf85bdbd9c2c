import type { ErrorMessages } from './types';

export const moderationErrorMessages: ErrorMessages = {};
