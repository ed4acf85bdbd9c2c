import { appendExtraTags, parseMarkup, truncateSegments } from '@/lib/posts/markup';
import { completeMention, getPartialHandle } from '@/lib/posts/mentions';

const listLinks = (text) => parseMarkup(text).flatMap((segment) => segment.tag ?? segment.handle ?? []);
const joinText = (segments) => segments.map((segment) => segment.text).join('');

test.each([
  ['Night three #BTS, #on_set!', ['bts', 'on_set']],
  ['#फ़िल्म #映画 #Café', ['फ़िल्म', '映画', 'café']],
  ['Shot by @Lena.DP.', ['lena.dp']],
  ['(@kenji) @meher', ['kenji', 'meher']],
  ['Write to lena@example.com', []],
  ['# @ @.', []],
])('%s has the links %j', (text, expectedLinks) => {
  expect(listLinks(text)).toEqual(expectedLinks);
});

test('tags that the caption lacks follow it', () => {
  expect(joinText(appendExtraTags('Solo #Dance', ['dance', 'showreel']))).toBe('Solo #Dance #showreel');
});

test.each([
  ['One lamp and haze', 15, 'One lamp and'],
  ['Lamp #lighting', 8, 'Lamp '],
  ['🎬🎬🎬', 2, '🎬🎬'],
  ['a\nb\nc\nd', 60, 'a'],
])('%j cut to %i is %j', (text, maxLength, expectedText) => {
  expect(joinText(truncateSegments(parseMarkup(text), maxLength))).toBe(expectedText);
});

test('text that fits is not cut', () => {
  expect(truncateSegments(parseMarkup('Lamp'), 4)).toBeNull();
});

test('an email address is not a partial mention', () => {
  expect(getPartialHandle('lena@exa', 8)).toBeUndefined();
});

test('a mention is completed in the middle of a text', () => {
  expect(completeMention('With @ke today', 8, 'kenji')).toBe('With @kenji today');
});
