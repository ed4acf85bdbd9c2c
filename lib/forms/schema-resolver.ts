import { type FieldErrors, type FieldValues, get, type Resolver, set } from 'react-hook-form';
import type { z } from 'zod';

/**
 * Validates a form with `schema`, and reports each field's first issue. Metro resolves @hookform/resolvers/zod to
 * its CommonJS build, which would add a second copy of react-hook-form to the bundle.
 */
export function createSchemaResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return async (values) => {
    const result = await schema.safeParseAsync(values);
    if (result.success) return { values: result.data, errors: {} };

    const errors: FieldErrors<Input> = {};
    for (const { path, code, message } of result.error.issues) {
      const name = path.join('.');
      // It holds an earlier message for this field, or the errors of its nested fields.
      const earlierError: object | undefined = get(errors, name);
      set(errors, name, { type: code, message, ...earlierError });
    }
    return { values: {}, errors };
  };
}
