import type { ErrorMessages } from './types';

export const groupsErrorMessages: ErrorMessages = {};
