import { archiveCatalogItem, createListing, decideCatalogItem } from '@/lib/api/generated/sdk.gen';

import { mapConcurrently, type SeedContext } from '../context';
import { LISTINGS, type SeedListing } from '../listings';
import { PEOPLE } from '../people';

/** Older than any seeded order. */
const APPROVED_LISTING_AGE = { days: 90 };
const PENDING_LISTING_AGE = { hours: 5 };

async function submitListing(context: SeedContext, listing: SeedListing, photoKeys: string[]): Promise<void> {
  const { seller, title, description, category, terms, status, rejectionNote } = listing;
  const { client } = context.getUser(seller);
  const cityId = listing.cityId ?? PEOPLE[seller].cityId;
  const blockedDates = listing.blockedDays?.map(context.getDateFromToday);
  const body = { title, description, category, ...terms, cityId, photoKeys, blockedDates };
  const { id: itemId, version } = (await createListing({ client, body })).data;
  if (status === 'pending_review') return;

  await decideCatalogItem({
    client: context.getUser('dana.mod').client,
    path: { itemId },
    body: { isApproved: !rejectionNote, version, note: rejectionNote },
  });
  if (status === 'archived') await archiveCatalogItem({ client, path: { itemId } });
}

/** Creates gear and service listings. */
export async function seedListings(context: SeedContext): Promise<void> {
  const uploads = await mapConcurrently(LISTINGS, async (listing) => ({
    listing,
    photoKeys: await Promise.all(listing.photos.map((name) => context.uploadMedia(listing.seller, name))),
  }));
  const isPending = ({ listing }: { listing: SeedListing }): boolean => listing.status === 'pending_review';
  const batches = [
    { age: APPROVED_LISTING_AGE, batchUploads: uploads.filter((upload) => !isPending(upload)) },
    { age: PENDING_LISTING_AGE, batchUploads: uploads.filter(isPending) },
  ];
  for (const { age, batchUploads } of batches) {
    await context.setTimeAgo(age);
    for (const { listing, photoKeys } of batchUploads.reverse())
      await submitListing(context, listing, photoKeys);
  }
}
