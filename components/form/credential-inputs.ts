import type { TextFieldProps } from '@/components/ui/text-field';

/** Keyboard and autofill settings. Password managers pair a password with the field marked as the username. */
export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'email',
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
  placeholder: 'name@example.com',
} satisfies Partial<TextFieldProps>;

export const CURRENT_PASSWORD_INPUT_PROPS = {
  isSecure: true,
  autoComplete: 'current-password',
} satisfies Partial<TextFieldProps>;

export const NEW_PASSWORD_INPUT_PROPS = {
  isSecure: true,
  autoComplete: 'new-password',
  passwordRules: 'minlength: 10; maxlength: 128;',
  hint: 'At least 10 characters.',
} satisfies Partial<TextFieldProps>;
