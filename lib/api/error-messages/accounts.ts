import type { ErrorMessages } from './types';

export const HANDLE_TAKEN_MESSAGE = 'That handle is taken. Try another.';

export const accountsErrorMessages: ErrorMessages = {
  invalid_credentials: "That email and password don't match.",
  email_not_confirmed: 'Confirm your email to sign in.',
  invalid_code: 'That code is wrong or has expired. Check it, or send a new one.',
  incorrect_password: "That isn't your current password.",
  handle_taken: HANDLE_TAKEN_MESSAGE,
};
