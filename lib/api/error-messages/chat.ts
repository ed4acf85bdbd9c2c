import type { ErrorMessages } from './types';

export const chatErrorMessages: ErrorMessages = {};
