import type { ErrorMessages } from './types';

export const locationsErrorMessages: ErrorMessages = {
  crew_too_large: "That's more people than this location holds. Enter a smaller crew.",
};
