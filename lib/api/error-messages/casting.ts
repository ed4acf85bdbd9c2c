import type { ErrorMessages } from './types';

export const castingErrorMessages: ErrorMessages = {};
