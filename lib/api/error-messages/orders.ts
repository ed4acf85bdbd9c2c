import type { ErrorMessages } from './types';

export const ordersErrorMessages: ErrorMessages = {};
