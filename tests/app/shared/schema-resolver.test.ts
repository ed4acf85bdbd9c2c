import { z } from 'zod';

import { createSchemaResolver } from '@/lib/forms/schema-resolver';

function resolveValues(schema, values) {
  return createSchemaResolver(schema)(values, undefined, { fields: {}, shouldUseNativeValidation: false });
}

test("valid input resolves to the schema's output", async () => {
  const result = await resolveValues(z.object({ title: z.string().trim() }), { title: ' Lens ' });

  expect(result).toEqual({ values: { title: 'Lens' }, errors: {} });
});

test('a field reports its first issue', async () => {
  const schema = z.object({ handle: z.string().min(3, 'Too short.').regex(/^\w+$/, 'Letters only.') });

  const { errors } = await resolveValues(schema, { handle: '!' });

  expect(errors.handle.message).toBe('Too short.');
});

test('a field and its nested field both report their issues', async () => {
  const schema = z.object({ options: z.array(z.string().min(1, 'Fill it in.')).min(2, 'Add two.') });

  const { errors } = await resolveValues(schema, { options: [''] });

  expect([errors.options.message, errors.options[0].message]).toEqual(['Add two.', 'Fill it in.']);
});
