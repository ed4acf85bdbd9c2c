export type TextSegment =
  | { kind: 'plain'; text: string }
  | { kind: 'tag'; text: string; tag: string }
  | { kind: 'mention'; text: string; handle: string };

// The rules of server/src/posts/markup.rs. The tag's character class equals Rust's Unicode `\w`.
const MARKUP_PATTERN =
  /(#(?:[\p{Alphabetic}\p{M}\p{Nd}\p{Pc}]|\p{Join_Control})+|(?<![A-Za-z0-9_.])@[A-Za-z0-9_.]*[A-Za-z0-9_])/u;

/** Splits a caption or comment into plain text, hashtags and mentions. */
export function parseMarkup(text: string): TextSegment[] {
  // With a capture group, split() returns the matches at the odd indexes.
  return text
    .split(MARKUP_PATTERN)
    .map((part, index): TextSegment => {
      if (index % 2 === 0) return { kind: 'plain', text: part };
      const name = part.slice(1).toLowerCase();
      return part.startsWith('#')
        ? { kind: 'tag', text: part, tag: name }
        : { kind: 'mention', text: part, handle: name };
    })
    .filter((segment) => segment.text !== '');
}

/** Returns `caption` followed by those of `tags` that it does not contain, as hashtags. */
export function appendExtraTags(caption: string, tags: string[]): TextSegment[] {
  const segments = parseMarkup(caption);
  const captionTags = segments.flatMap((segment) => (segment.kind === 'tag' ? segment.tag : []));
  for (const tag of tags.filter((candidate) => !captionTags.includes(candidate))) {
    if (segments.length > 0) segments.push({ kind: 'plain', text: ' ' });
    segments.push({ kind: 'tag', text: `#${tag}`, tag });
  }
  return segments;
}

const LINE_BREAK_LENGTH = 40;

/**
 * Returns the leading segments that fit in `maxLength` code points, or null if all of them fit. A line break
 * counts as a full line. A link is never cut, and plain text is cut at whitespace where it has any.
 */
export function truncateSegments(segments: TextSegment[], maxLength: number): TextSegment[] | null {
  let remainingLength = maxLength;
  for (const [segmentIndex, segment] of segments.entries()) {
    let fittingText = '';
    for (const character of segment.text) {
      remainingLength -= character === '\n' ? LINE_BREAK_LENGTH : 1;
      if (remainingLength >= 0) {
        fittingText += character;
        continue;
      }
      const text = segment.kind === 'plain' ? fittingText.replace(/[\s.,]*\s\S{0,20}$/, '') : '';
      return [...segments.slice(0, segmentIndex), { kind: 'plain', text }];
    }
  }
  return null;
}
