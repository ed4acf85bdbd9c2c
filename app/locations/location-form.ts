import { z } from 'zod';

import type { LocationAmenity, LocationDetail, LocationRequest, LocationStyle } from '@/lib/api/generated';
import { type Currency, formatMoneyInput } from '@/lib/format/money';
import { labelsSchema } from '@/lib/forms/label-rules';
import { createMoneySchema } from '@/lib/forms/money-rules';
import { createTextSchema } from '@/lib/forms/text-rules';
import type { MapPoint } from '@/lib/maps/types';
import { createPhotosSchema, type PhotoItem, toPhotoItem } from '@/lib/media/photo-items';

import { STYLE_OPTIONS } from './location-labels';

export const LOCATION_LIMITS = {
  title: 80,
  description: 2000,
  address: 200,
  area: 60,
  houseRules: 1000,
  minPhotoCount: 3,
  maxPhotoCount: 20,
  tagCount: 15,
  crewCapacity: 10_000,
};

const STYLES = STYLE_OPTIONS.map(({ value }) => value);

export type LocationFormValues = {
  photoKeys: PhotoItem[];
  title: string;
  style: LocationStyle | null;
  description: string;
  tags: string[];
  address: string;
  pin: MapPoint | null;
  area: string;
  /** As typed, like `crewCapacity`. */
  dailyRateMinor: string;
  crewCapacity: string;
  amenities: LocationAmenity[];
  houseRules: string;
  blockedDates: string[];
};

export const EMPTY_VALUES: LocationFormValues = {
  photoKeys: [],
  title: '',
  style: null,
  description: '',
  tags: [],
  address: '',
  pin: null,
  area: '',
  dailyRateMinor: '',
  crewCapacity: '',
  amenities: [],
  houseRules: '',
  blockedDates: [],
};

export function toFormValues(location: LocationDetail, currency: Currency): LocationFormValues {
  const { title, style, description, tags, area, amenities, houseRules, exactAddress } = location;
  return {
    title,
    style,
    description,
    tags,
    area,
    amenities,
    houseRules,
    photoKeys: location.photos.map(toPhotoItem),
    address: exactAddress?.address ?? '',
    pin: exactAddress && { latitude: exactAddress.latitude, longitude: exactAddress.longitude },
    dailyRateMinor: formatMoneyInput(location.priceMinor, currency),
    crewCapacity: String(location.crewCapacity),
    blockedDates: location.calendar.blockedDates,
  };
}

export function createLocationSchema(currency: Currency): z.ZodType<LocationRequest, LocationFormValues> {
  const crewMessage = 'Enter the number of people, such as 25.';
  return z
    .object({
      photoKeys: createPhotosSchema({
        min: LOCATION_LIMITS.minPhotoCount,
        max: LOCATION_LIMITS.maxPhotoCount,
      }),
      title: createTextSchema({ min: 3, max: LOCATION_LIMITS.title, requiredMessage: 'Add a title.' }),
      style: z.enum(STYLES).nullable().pipe(z.enum(STYLES, 'Choose a style.')),
      description: createTextSchema({ max: LOCATION_LIMITS.description }),
      tags: labelsSchema,
      address: createTextSchema({
        min: 3,
        max: LOCATION_LIMITS.address,
        requiredMessage: 'Add the address.',
      }),
      pin: z.custom<MapPoint | null>().pipe(z.custom<MapPoint>((pin) => pin !== null, 'Set the pin.')),
      area: createTextSchema({ max: LOCATION_LIMITS.area }),
      dailyRateMinor: createMoneySchema(currency),
      crewCapacity: z
        .string()
        .transform(Number)
        .pipe(
          z.int(crewMessage).min(1, crewMessage).max(LOCATION_LIMITS.crewCapacity, 'Enter at most 10,000.'),
        ),
      amenities: z.custom<LocationAmenity[]>(),
      houseRules: createTextSchema({ max: LOCATION_LIMITS.houseRules }),
      blockedDates: z.array(z.string()),
    })
    .transform(({ pin, ...fields }) => ({ ...fields, ...pin }));
}
