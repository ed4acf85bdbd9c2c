import { createIdempotencyHeaders } from '@/dev/scripts/support/api-user';
import { CITY_IDS, type TestUser } from '@/dev/scripts/support/registration';
import {
  createListing,
  createOrder,
  createTopUp,
  decideCatalogItem,
  payOrder,
  performOrderAction,
} from '@/lib/api/generated/sdk.gen';

import { test as baseTest } from './fixtures';
import { createImageFile } from './media-files';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Three days that start in 10 days. */
export const RENTAL_DATES = {
  startDate: new Date(Date.now() + 10 * DAY_MS).toISOString().slice(0, 10),
  endDate: new Date(Date.now() + 12 * DAY_MS).toISOString().slice(0, 10),
};

type Market = {
  buyer: TestUser;
  seller: TestUser;
  moderator: TestUser;
  /** Returns the id of a live listing: a sale of 100.00, or a rental at 20.00 a day. */
  createLiveListing(mode: 'sale' | 'rent'): Promise<string>;
  /** Returns the id of a paid rental for RENTAL_DATES. */
  createPaidRental(): Promise<string>;
};

export const test = baseTest.extend<{ market: Market }>({
  market: async ({ createUser, createModerator }, use) => {
    const [buyer, seller, moderator] = await Promise.all([
      createUser({ displayName: 'Asha Nair' }),
      createUser({ displayName: 'Tobi Ade' }),
      createModerator(),
    ]);

    async function createLiveListing(mode: 'sale' | 'rent') {
      const photo = await seller.uploadMedia(await createImageFile());
      const terms = mode === 'sale' ? { priceMinor: 10000, quantity: 1 } : { ratePerDayMinor: 2000 };
      const { data: listing } = await createListing({
        ...createRequestOptions(seller),
        body: {
          title: 'LED softbox pair',
          category: 'lighting',
          condition: 'good',
          cityId: CITY_IDS.losAngeles,
          photoKeys: [photo.key],
          offersPickup: true,
          mode,
          ...terms,
        },
      });
      const body = { isApproved: true, version: listing.version };
      await decideCatalogItem({ client: moderator.client, path: { itemId: listing.id }, body });
      return listing.id;
    }

    async function createPaidRental() {
      const body = { targetId: await createLiveListing('rent'), totalMinor: 6300, ...RENTAL_DATES };
      const { data: order } = await createOrder({ ...createRequestOptions(buyer), body });
      const path = { orderId: order.id };
      await performOrderAction({ ...createRequestOptions(seller), path, body: { action: 'accept' } });
      await createTopUp({ ...createRequestOptions(buyer), body: { amountMinor: 6300 } });
      await payOrder({ ...createRequestOptions(buyer), path, body: { totalMinor: 6300 } });
      return order.id;
    }

    await use({ buyer, seller, moderator, createLiveListing, createPaidRental });
  },
});

function createRequestOptions({ client }: TestUser) {
  return { client, headers: createIdempotencyHeaders() };
}
