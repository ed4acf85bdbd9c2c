import type { ErrorMessages } from './types';

export const promotionsErrorMessages: ErrorMessages = {};
