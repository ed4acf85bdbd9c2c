import path from 'node:path';

import pMap from 'p-map';

import { getAccount } from '@/lib/api/generated/sdk.gen';

import { ApiUser, type Credentials } from '../scripts/support/api-user';
import { convertToSeconds, type Duration, ServerClock } from '../scripts/support/dev-routes';
import { DATA_DIRECTORY } from '../scripts/support/paths';
import { hashFiles } from '../scripts/support/source-files';
import accounts from './accounts.json';
import { renderIllustration } from './illustrations';
import type { Handle } from './people';

const REQUEST_CONCURRENCY = 4;
const DEFAULT_PASSWORD = 'setfolk-demo';

export interface SeedContext {
  apiUrl: string;
  /** Returns a seeded user. Pass its `client` to a generated function: `likePost({ client, path })`. */
  getUser(handle: Handle): ApiUser;
  getUserId(handle: Handle): Promise<string>;
  /** Returns the path of a photo or video such as 'sets/soundstage-crew.jpg'. */
  getMediaPath(name: string): Promise<string>;
  /** Uploads a photo or video and returns its key. Upload before `setTimeAgo`: an old unattached upload expires. */
  uploadMedia(handle: Handle, name: string): Promise<string>;
  /** Sets the server's clock to `age` before the present. Every step starts at the present. */
  setTimeAgo(age: Duration): Promise<void>;
  /** Returns the date `dayCount` days from the present as YYYY-MM-DD, in UTC. */
  getDateFromToday(dayCount: number): string;
}

/** Maps `items` with bounded concurrency. The clock is shared, so `task` must not call `setTimeAgo`. */
export function mapConcurrently<Item, Result>(
  items: readonly Item[],
  task: (item: Item, index: number) => Promise<Result>,
): Promise<Result[]> {
  return pMap(items, task, { concurrency: REQUEST_CONCURRENCY });
}

export function getAccountDetails(handle: Handle): Credentials & { isModerator: boolean } {
  const login = accounts.find((account) => account.handle === handle);
  return login ?? { email: `${handle}@setfolk.test`, password: DEFAULT_PASSWORD, handle, isModerator: false };
}

function memoize<Key, Value>(create: (key: Key) => Value): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return (key) => {
    if (!values.has(key)) values.set(key, create(key));
    return values.get(key)!;
  };
}

export function createSeedContext(apiUrl: string): SeedContext {
  const clock = new ServerClock(apiUrl);
  const photoDirectory = process.env.SEED_MEDIA_DIRECTORY;
  const illustrationDirectory = path.join(
    DATA_DIRECTORY,
    'illustrations',
    hashFiles(['dev/seed/illustrations/**']),
  );
  const getUser = memoize((handle: Handle) => new ApiUser(apiUrl, getAccountDetails(handle)));
  const getMediaPath = memoize(async (name: string) =>
    photoDirectory ? path.resolve(photoDirectory, name) : renderIllustration(name, illustrationDirectory),
  );

  return {
    apiUrl,
    getUser,
    getUserId: memoize(async (handle) => (await getAccount({ client: getUser(handle).client })).data.id),
    getMediaPath,
    uploadMedia: async (handle, name) => (await getUser(handle).uploadMedia(await getMediaPath(name))).key,
    setTimeAgo: (age) => clock.setOffset(-convertToSeconds(age)),
    getDateFromToday: (dayCount) =>
      new Date(Date.now() + convertToSeconds({ days: dayCount }) * 1000).toISOString().slice(0, 10),
  };
}
