import { createTextSchema } from '@/lib/forms/text-rules';

const noteSchema = createTextSchema({ min: 1, max: 500, requiredMessage: 'Write a note.' });

test('a 500-character note with CRLF and emoji is accepted', () => {
  const note = ` ${'🎬'.repeat(498)}\r\ne\u0301 `;

  expect(noteSchema.parse(note)).toBe(`${'🎬'.repeat(498)}\n\u00e9`);
});

test.each([
  ['501 characters', '🎬'.repeat(501), 'Use at most 500 characters.'],
  ['only spaces', '   ', 'Write a note.'],
  ['a NUL character', 'a\0b', 'Remove the hidden character in this text.'],
])('a note with %s is refused', (_, note, message) => {
  expect(noteSchema.safeParse(note).error.issues[0].message).toBe(message);
});
