import { createLocation, decideCatalogItem } from '@/lib/api/generated/sdk.gen';

import { LOCATIONS, type SeedLocation } from '../content/locations';
import { mapConcurrently, type SeedContext } from '../context';

/** Older than any seeded order. */
const DECIDED_LOCATION_AGE = { days: 90 };
const PENDING_LOCATION_AGE = { hours: 3 };

function uploadPhotos(context: SeedContext, { owner, photos }: SeedLocation): Promise<string[]> {
  const paths = photos.split(' ').map((name) => `${name.includes('/') ? '' : 'locations/'}${name}.jpg`);
  return Promise.all(paths.map((path) => context.uploadMedia(owner, path)));
}

async function submitLocation(
  context: SeedContext,
  location: SeedLocation,
  photoKeys: string[],
): Promise<void> {
  const { title, description, style, crewCapacity, amenities, houseRules, isPending, rejectionNote } =
    location;
  const [address, area, latitude, longitude] = location.place;
  await context.setTimeAgo(isPending ? PENDING_LOCATION_AGE : DECIDED_LOCATION_AGE);
  const { data } = await createLocation({
    client: context.getUser(location.owner).client,
    body: {
      title,
      description,
      style,
      crewCapacity,
      amenities,
      houseRules,
      address,
      area,
      latitude,
      longitude,
      photoKeys,
      dailyRateMinor: location.dailyRate * 100,
      tags: location.tags.split(', '),
      blockedDates: location.blockedDays?.map(context.getDateFromToday),
    },
  });
  if (isPending) return;
  await decideCatalogItem({
    client: context.getUser('dana.mod').client,
    path: { itemId: data.id },
    body: { isApproved: !rejectionNote, version: data.version, note: rejectionNote },
  });
}

/** Creates shooting locations. */
export async function seedLocations(context: SeedContext): Promise<void> {
  const decidedLocations = LOCATIONS.filter(({ isPending }) => !isPending).reverse();
  const pendingLocations = LOCATIONS.filter(({ isPending }) => isPending);
  const uploads = await mapConcurrently([...decidedLocations, ...pendingLocations], async (location) => ({
    location,
    photoKeys: await uploadPhotos(context, location),
  }));
  for (const { location, photoKeys } of uploads) await submitLocation(context, location, photoKeys);
}
