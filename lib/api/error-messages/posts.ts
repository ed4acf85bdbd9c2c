import type { ErrorMessages } from './types';

export const postsErrorMessages: ErrorMessages = {};
