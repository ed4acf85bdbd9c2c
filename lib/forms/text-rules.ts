import { z } from 'zod';

import { countCharacters, normalizeText } from '@/lib/format/text';

type TextLimits = {
  /** Defaults to 0, which makes the field optional. */
  min?: number;
  max: number;
  requiredMessage?: string;
};

/** A text field that is trimmed, normalised and counted as the server does. */
export function createTextSchema({
  min = 0,
  max,
  requiredMessage = 'Fill this in.',
}: TextLimits): z.ZodType<string, string> {
  return z
    .string()
    .overwrite(normalizeText)
    .refine((text) => min === 0 || text !== '', requiredMessage)
    .refine((text) => countCharacters(text) >= min, `Use at least ${min} characters.`)
    .refine((text) => countCharacters(text) <= max, `Use at most ${max} characters.`)
    .refine((text) => !text.includes('\0'), 'Remove the hidden character in this text.');
}
