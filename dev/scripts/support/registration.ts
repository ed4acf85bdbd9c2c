import { randomBytes } from 'node:crypto';

import { confirmEmail, createProfile, signUp } from '@/lib/api/generated/sdk.gen';
import type { CreateProfileRequest } from '@/lib/api/generated/types.gen';

import { ApiUser, createApiClient, type Credentials } from './api-user';
import { grantModerator, readEmailCode } from './dev-routes';

/** GeoNames ids, which the gazetteer uses as its own. */
export const CITY_IDS = {
  atlanta: 4180439,
  kochi: 1273874,
  london: 2643743,
  losAngeles: 5368361,
  mumbai: 1275339,
  newYork: 5128581,
  paris: 2988507,
  toronto: 6167865,
};

export interface UserDetails extends Credentials, Omit<CreateProfileRequest, 'avatarKey'> {
  avatarPath?: string;
  isModerator: boolean;
}

export type TestUser = ApiUser & { id: string; displayName: string };

/** Signs up and confirms the email, leaving the account at onboarding. */
export async function createAccount(apiUrl: string, credentials: Credentials): Promise<ApiUser> {
  const { email, password } = credentials;
  const client = createApiClient(apiUrl);
  await signUp({ client, body: { email, password, acceptsTerms: true, isAdult: true } });
  await confirmEmail({ client, body: { email, password, code: await readEmailCode(apiUrl, email) } });
  return new ApiUser(apiUrl, credentials);
}

export function createUniqueCredentials(): Credentials {
  const handle = `user_${randomBytes(4).toString('hex')}`;
  return { handle, email: `${handle}@setfolk.test`, password: 'correct horse battery' };
}

/** Creates an onboarded user: by default an artist in Los Angeles with a unique email, handle and name. */
export async function createUser(apiUrl: string, details: Partial<UserDetails> = {}): Promise<TestUser> {
  const { email, password, avatarPath, isModerator, ...profile } = {
    ...createUniqueCredentials(),
    ...details,
  };
  const { displayName = `Test ${profile.handle.slice(-8)}` } = profile;
  const user = await createAccount(apiUrl, { email, password, handle: profile.handle });
  const avatarKey = avatarPath ? (await user.uploadMedia(avatarPath)).key : undefined;
  const { data: account } = await createProfile({
    client: user.client,
    body: {
      role: 'Artist',
      accountType: 'person',
      cityId: CITY_IDS.losAngeles,
      ...profile,
      displayName,
      avatarKey,
    },
  });
  if (isModerator) await grantModerator(apiUrl, email);
  return Object.assign(user, { id: account.id, displayName });
}
