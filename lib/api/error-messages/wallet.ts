import type { ErrorMessages } from './types';

export const walletErrorMessages: ErrorMessages = {};
