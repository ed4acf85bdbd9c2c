import { pluralize } from '@/lib/format/counts';

import type { ErrorMessages } from './types';

export const OFFLINE_MESSAGE = "You're offline.";

export const generalErrorMessages: ErrorMessages = {
  offline: OFFLINE_MESSAGE,
  timeout: 'That took too long. Check your connection and try again.',
  invalid_request: "Something in that isn't valid. Check it and try again.",
  unauthenticated: 'Sign in again to continue.',
  forbidden: "You don't have access to that.",
  not_found: "That's no longer available.",
  profile_required: 'Finish your profile first.',
  account_restricted: "Your account is restricted, so you can't do that.",
  payload_too_large: "That's too large to send.",
  rate_limited: 'Too many tries. Try again later.',
  service_unavailable: 'Setfolk is unavailable right now. Try again in a moment.',
};

/** Rounds the wait up, so that a retry at the stated time succeeds. */
export function describeRateLimit(retryAfterSeconds: number): string {
  const minutes = Math.ceil(retryAfterSeconds / 60);
  const wait = minutes < 60 ? pluralize(minutes, 'minute') : pluralize(Math.ceil(minutes / 60), 'hour');
  return `Too many tries. Try again in ${wait}.`;
}
