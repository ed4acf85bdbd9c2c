import { z } from 'zod';

import { countCharacters } from '@/lib/format/text';

const MAX_LABEL_CHARACTERS = 40;

export const MAX_SKILL_COUNT = 20;

/** Validates a TagField of skills, disciplines or languages. Its `maxTagCount` limits their number. */
export const labelsSchema = z
  .custom<string[]>()
  .refine(
    (labels) => labels.every((label) => countCharacters(label) <= MAX_LABEL_CHARACTERS),
    `Keep each one to ${MAX_LABEL_CHARACTERS} characters.`,
  );
