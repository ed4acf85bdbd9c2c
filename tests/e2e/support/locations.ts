import type { TestUser } from '@/dev/scripts/support/registration';
import type { LocationRequest } from '@/lib/api/generated';
import { createLocation, decideCatalogItem } from '@/lib/api/generated/sdk.gen';

import { createImageFile } from './media-files';

/** Returns the id of an approved loft in Los Angeles at 850.00 a day. */
export async function createLiveLocation(
  owner: TestUser,
  moderator: TestUser,
  overrides: Partial<LocationRequest> = {},
) {
  const photoPath = await createImageFile();
  const photos = await Promise.all([1, 2, 3].map(() => owner.uploadMedia(photoPath)));
  const { data: location } = await createLocation({
    client: owner.client,
    body: {
      title: 'Brick loft',
      style: 'industrial',
      address: '418 Molino Street',
      latitude: 34.0418,
      longitude: -118.2333,
      dailyRateMinor: 85000,
      crewCapacity: 25,
      photoKeys: photos.map(({ key }) => key),
      ...overrides,
    },
  });
  const body = { isApproved: true, version: location.version };
  await decideCatalogItem({ client: moderator.client, path: { itemId: location.id }, body });
  return location.id;
}
