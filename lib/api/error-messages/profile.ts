import type { ErrorMessages } from './types';

export const profileErrorMessages: ErrorMessages = {};
