export { expect } from '@playwright/test';

export { createIdempotencyHeaders } from '@/dev/scripts/support/api-user';
export { chooseFiles } from '@/dev/scripts/support/browser';
export { swipeElement } from '@/dev/scripts/support/gestures';
export { CITY_IDS, createUniqueCredentials, type TestUser } from '@/dev/scripts/support/registration';

export { test } from './fixtures';
export { createImageFile, createVideoFile } from './media-files';
