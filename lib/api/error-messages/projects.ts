import type { ErrorMessages } from './types';

export const projectsErrorMessages: ErrorMessages = {};
