import { MissingFileError } from '@/lib/device/errors';

import { ApiError } from '../api-error';
import { accountsErrorMessages } from './accounts';
import { castingErrorMessages } from './casting';
import { chatErrorMessages } from './chat';
import { describeRateLimit, generalErrorMessages } from './general';
import { groupsErrorMessages } from './groups';
import { locationsErrorMessages } from './locations';
import { marketErrorMessages } from './market';
import { mediaErrorMessages } from './media';
import { moderationErrorMessages } from './moderation';
import { ordersErrorMessages } from './orders';
import { postsErrorMessages } from './posts';
import { profileErrorMessages } from './profile';
import { projectsErrorMessages } from './projects';
import { promotionsErrorMessages } from './promotions';
import { walletErrorMessages } from './wallet';

export { OFFLINE_MESSAGE } from './general';

const errorMessages = {
  ...accountsErrorMessages,
  ...castingErrorMessages,
  ...chatErrorMessages,
  ...generalErrorMessages,
  ...groupsErrorMessages,
  ...locationsErrorMessages,
  ...marketErrorMessages,
  ...mediaErrorMessages,
  ...moderationErrorMessages,
  ...ordersErrorMessages,
  ...postsErrorMessages,
  ...profileErrorMessages,
  ...projectsErrorMessages,
  ...promotionsErrorMessages,
  ...walletErrorMessages,
};

const FALLBACK_MESSAGE = 'Something went wrong. Try again.';

/** Returns the text to show the user for any error. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof MissingFileError) return 'That file is no longer on this device. Choose it again.';
  if (!(error instanceof ApiError)) return FALLBACK_MESSAGE;
  if (error.code === 'rate_limited' && error.retryAfterSeconds)
    return describeRateLimit(error.retryAfterSeconds);
  return errorMessages[error.code] ?? FALLBACK_MESSAGE;
}

function toSentence(reason: string): string {
  return `${reason.charAt(0).toUpperCase()}${reason.slice(1).replace(/\.$/, '')}.`;
}

/** Returns a message for each field that the server refused: the code's wording, or else the server's reason. */
export function getFieldErrorMessages(error: unknown): Record<string, string> {
  if (!(error instanceof ApiError)) return {};
  const codeMessage = error.code === 'invalid_request' ? undefined : errorMessages[error.code];
  return Object.fromEntries(
    Object.entries(error.fields).map(([name, reason]) => [name, codeMessage ?? toSentence(reason)]),
  );
}
