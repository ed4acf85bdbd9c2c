import type { ErrorMessages } from './types';

export const locationsErrorMessages: ErrorMessages = {};
