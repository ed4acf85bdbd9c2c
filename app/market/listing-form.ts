import { z } from 'zod';

import { cityIdSchema } from '@/components/form/city-field';
import type {
  City,
  ListingCategory,
  ListingCondition,
  ListingDetail,
  ListingMode,
  ListingRequest,
} from '@/lib/api/generated';
import { type Currency, formatMoneyInput } from '@/lib/format/money';
import { createMoneySchema } from '@/lib/forms/money-rules';
import { createTextSchema } from '@/lib/forms/text-rules';
import { createPhotosSchema, type PhotoItem, toPhotoItem } from '@/lib/media/photo-items';

import { CATEGORIES } from './listing-labels';

export const LISTING_LIMITS = {
  title: 80,
  description: 2000,
  photoCount: 10,
  quantity: 999,
  deliveryDays: 90,
};
const DEFAULT_DELIVERY_DAYS = 7;

export type Handover = 'pickup' | 'delivery';
export type ServicePricing = 'daily' | 'fixed';

export type ListingFormValues = {
  photoKeys: PhotoItem[];
  mode: ListingMode;
  title: string;
  category: ListingCategory | null;
  description: string;
  /** The typed price, or rate per day. */
  price: string;
  servicePricing: ServicePricing;
  condition: ListingCondition | null;
  quantity: number;
  handovers: Handover[];
  deliveryDays: number;
  isRemote: boolean;
  cityId: Pick<City, 'id' | 'name'> | null;
  blockedDates: string[];
};

export function hasDayRate({
  mode,
  servicePricing,
}: Pick<ListingFormValues, 'mode' | 'servicePricing'>): boolean {
  return mode === 'rent' || (mode === 'service' && servicePricing === 'daily');
}

export function createEmptyValues(city: City | null): ListingFormValues {
  return {
    photoKeys: [],
    mode: 'sale',
    title: '',
    category: null,
    description: '',
    price: '',
    servicePricing: 'daily',
    condition: null,
    quantity: 1,
    handovers: ['pickup'],
    deliveryDays: DEFAULT_DELIVERY_DAYS,
    isRemote: false,
    cityId: city,
    blockedDates: [],
  };
}

export function toFormValues(listing: ListingDetail, currency: Currency): ListingFormValues {
  const isOffered = { pickup: listing.offersPickup, delivery: listing.offersDelivery };
  return {
    photoKeys: listing.photos.map(toPhotoItem),
    mode: listing.mode,
    title: listing.title,
    category: listing.category,
    description: listing.description,
    price: formatMoneyInput(listing.priceMinor, currency),
    servicePricing: listing.ratePerDayMinor === null ? 'fixed' : 'daily',
    condition: listing.condition,
    quantity: listing.quantity ?? 1,
    handovers: (['pickup', 'delivery'] as const).filter((handover) => isOffered[handover]),
    deliveryDays: listing.deliveryDays ?? DEFAULT_DELIVERY_DAYS,
    isRemote: listing.isRemote,
    cityId: { id: listing.cityId, name: listing.city },
    blockedDates: listing.calendar.blockedDates,
  };
}

/** Zod would otherwise skip a rule that spans fields until every field is valid. */
const ALWAYS_CHECKED = { when: (): boolean => true };

export function createListingSchema(currency: Currency): z.ZodType<ListingRequest, ListingFormValues> {
  return z
    .object({
      photoKeys: createPhotosSchema({ min: 1, max: LISTING_LIMITS.photoCount }),
      mode: z.custom<ListingMode>(),
      title: createTextSchema({ min: 3, max: LISTING_LIMITS.title, requiredMessage: 'Add a title.' }),
      category: z.enum(CATEGORIES).nullable().pipe(z.enum(CATEGORIES, 'Choose a category.')),
      description: createTextSchema({ max: LISTING_LIMITS.description }),
      price: createMoneySchema(currency),
      servicePricing: z.custom<ServicePricing>(),
      condition: z.custom<ListingCondition | null>(),
      quantity: z.number(),
      handovers: z.custom<Handover[]>(),
      deliveryDays: z.number(),
      isRemote: z.boolean(),
      cityId: cityIdSchema,
      blockedDates: z.array(z.string()),
    })
    .refine(({ mode, condition }) => mode === 'service' || condition !== null, {
      ...ALWAYS_CHECKED,
      path: ['condition'],
      message: 'Choose the condition.',
    })
    .refine(({ mode, handovers }) => mode !== 'sale' || handovers.length > 0, {
      ...ALWAYS_CHECKED,
      path: ['handovers'],
      message: 'Choose pickup, delivery or both.',
    })
    .transform(({ price, servicePricing, handovers, ...fields }) => ({
      ...fields,
      ...(hasDayRate({ mode: fields.mode, servicePricing })
        ? { ratePerDayMinor: price }
        : { priceMinor: price }),
      offersPickup: handovers.includes('pickup'),
      offersDelivery: handovers.includes('delivery'),
    }));
}
