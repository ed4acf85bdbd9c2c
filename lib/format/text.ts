/** Returns `text` as the server stores it: trimmed, with LF line endings, in Unicode NFC. */
export function normalizeText(text: string): string {
  return text.replace(/\r\n/g, '\n').normalize('NFC').trim();
}

/** Counts the code points of the normalised `text`, as the server's length limits do. */
export function countCharacters(text: string): number {
  return Array.from(normalizeText(text)).length;
}

/** Returns the first letters of the first and last words of `name`. */
export function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = normalizeText(name).split(/\s+/);
  return [firstWord, otherWords.at(-1) ?? '']
    .map((word) => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}
