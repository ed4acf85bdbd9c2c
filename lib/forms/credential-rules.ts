import { z } from 'zod';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter your email.')
  .regex(z.regexes.unicodeEmail, 'Enter an email like name@example.com.');

export const currentPasswordSchema = z.string().min(1, 'Enter your password.');

// Unlike other text, a password is neither trimmed nor normalised.
export const newPasswordSchema = z
  .string()
  .refine((password) => Array.from(password).length >= 10, 'Use at least 10 characters.')
  .refine((password) => Array.from(password).length <= 128, 'Use at most 128 characters.');

export const emailCodeSchema = z.string().regex(/^\d{6}$/, 'Enter the 6-digit code.');
