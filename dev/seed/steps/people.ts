import { updateProfile } from '@/lib/api/generated/sdk.gen';

import { createUser } from '../../scripts/support/registration';
import { getAccountDetails, mapConcurrently, type SeedContext } from '../context';
import { ESTABLISHED_HANDLES, type Handle, NEWCOMER_HANDLE, PEOPLE, type Person } from '../people';

/** Older than anything that the later steps create. */
const ACCOUNT_AGE = { days: 180 };

async function createPerson(context: SeedContext, handle: Handle): Promise<void> {
  const { avatar, accountType = 'person', ...profile }: Person = PEOPLE[handle];
  const { displayName, role, cityId } = profile;
  await createUser(context.apiUrl, { ...getAccountDetails(handle), displayName, role, accountType, cityId });
  const avatarKey = avatar && (await context.uploadMedia(handle, avatar));
  await updateProfile({
    client: context.getUser(handle).client,
    body: { bio: '', skills: [], disciplines: [], languages: [], ...profile, handle, accountType, avatarKey },
  });
}

/** Creates every account and its profile. */
export async function seedPeople(context: SeedContext): Promise<void> {
  await createPerson(context, NEWCOMER_HANDLE);
  await context.setTimeAgo(ACCOUNT_AGE);
  await mapConcurrently(ESTABLISHED_HANDLES, (handle) => createPerson(context, handle));
}
