import { z } from 'zod';

type AgeRange = { min: number | null; max: number | null };

const MIN_AGE = 1;
const MAX_AGE = 100;

/** Validates an AgeRangeField in which either end can be left open, as in a filter. */
export const openAgeRangeSchema = z
  .custom<AgeRange>()
  .refine(
    ({ min, max }) => [min, max].every((age) => age === null || (age >= MIN_AGE && age <= MAX_AGE)),
    `Use ages from ${MIN_AGE} to ${MAX_AGE}.`,
  )
  .refine(({ min, max }) => min === null || max === null || min <= max, 'Put the lower age first.');

/** Validates an AgeRangeField that has both ends or neither. */
export const optionalAgeRangeSchema = openAgeRangeSchema.refine(
  ({ min, max }) => (min === null) === (max === null),
  'Enter both ages, or leave both empty.',
);
