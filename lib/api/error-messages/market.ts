import type { ErrorMessages } from './types';

export const marketErrorMessages: ErrorMessages = {};
