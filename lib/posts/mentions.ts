const PARTIAL_MENTION_PATTERN = /(?<![A-Za-z0-9_.])@([A-Za-z0-9_.]{1,30})$/;

/** Returns the part of a handle that ends at `cursorIndex`, without its `@`. */
export function getPartialHandle(text: string, cursorIndex: number): string | undefined {
  return PARTIAL_MENTION_PATTERN.exec(text.slice(0, cursorIndex))?.[1];
}

/** Replaces the mention at `cursorIndex` with `handle` and one space. */
export function completeMention(text: string, cursorIndex: number, handle: string): string {
  const textBefore = text.slice(0, cursorIndex).replace(PARTIAL_MENTION_PATTERN, `@${handle} `);
  return textBefore + text.slice(cursorIndex).replace(/^[A-Za-z0-9_.]* ?/, '');
}
