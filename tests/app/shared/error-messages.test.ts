import { AxiosError, AxiosHeaders } from 'axios';

import { convertAxiosError } from '@/lib/api/api-error';
import { getErrorMessage } from '@/lib/api/error-messages';

function describeRefusal(status: number, code: string, headers: Record<string, string> = {}): string {
  const config = { headers: new AxiosHeaders() };
  const response = { status, statusText: '', data: { code, message: 'refused' }, headers, config };
  return getErrorMessage(convertAxiosError(new AxiosError('refused', undefined, config, {}, response)));
}

test.each([
  ['1', 'Too many tries. Try again in 1 minute.'],
  ['841', 'Too many tries. Try again in 15 minutes.'],
  ['3600', 'Too many tries. Try again in 1 hour.'],
  ['80000', 'Too many tries. Try again in 23 hours.'],
])('a rate limit with Retry-After %s says how long to wait', (retryAfter, expected) => {
  expect(describeRefusal(429, 'rate_limited', { 'retry-after': retryAfter })).toBe(expected);
});

test('a rate limit without Retry-After names no time', () => {
  expect(describeRefusal(429, 'rate_limited')).toBe('Too many tries. Try again later.');
});

test.each([
  [413, 'image_too_large', '30 MB'],
  [422, 'image_resolution_too_high', '120 megapixels'],
  [413, 'file_too_large', '1 GB'],
  [422, 'source_video_too_long', '20 minutes'],
  [413, 'screenplay_too_large', '10 MB'],
])('a %i %s names the limit', (status, code, limit) => {
  expect(describeRefusal(status, code)).toContain(limit);
});
