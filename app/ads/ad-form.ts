import { z } from 'zod';

import { audienceSchema, EVERYONE } from '@/components/form/audience-fields';
import type { AdCampaign, AdRequest } from '@/lib/api/generated';
import { createTextSchema } from '@/lib/forms/text-rules';
import { createPhotosSchema, toPhotoItem } from '@/lib/media/photo-items';

export const AD_TEXT_LIMITS = { advertiser: 40, headline: 60, description: 140, actionLabel: 20, url: 2000 };

const HTTPS_URL_PATTERN = /^https:\/\/[^\s/?#@]+([/?#]\S*)?$/i;

export const adSchema = z
  .object({
    photos: createPhotosSchema({ min: 1, max: 1 }),
    advertiser: createTextSchema({ min: 1, max: AD_TEXT_LIMITS.advertiser }),
    headline: createTextSchema({ min: 1, max: AD_TEXT_LIMITS.headline }),
    description: createTextSchema({ max: AD_TEXT_LIMITS.description }),
    actionLabel: createTextSchema({ min: 1, max: AD_TEXT_LIMITS.actionLabel }),
    url: createTextSchema({ max: AD_TEXT_LIMITS.url }).refine(
      (url) => HTTPS_URL_PATTERN.test(url),
      'Enter a link that starts with https://',
    ),
    audience: audienceSchema,
    startDate: z.string(),
    endDate: z.string().nullable(),
  })
  .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
    path: ['endDate'],
    message: "The last day can't be before the first.",
  })
  .transform(({ photos, audience, ...fields }): AdRequest => ({
    ...fields,
    ...audience,
    imageKey: photos[0]!,
  }));

/** Ads are scheduled in UTC dates. */
export function getUtcDate(): string {
  return new Date().toISOString().slice(0, 10);
}

export function createAdDefaults(campaign?: AdCampaign): z.input<typeof adSchema> {
  if (!campaign) {
    const texts = { advertiser: '', headline: '', description: '', actionLabel: 'Learn more', url: '' };
    return { ...texts, photos: [], audience: EVERYONE, startDate: getUtcDate(), endDate: null };
  }
  const { image, roles, city, cityId, ...fields } = campaign;
  const audience = { roles, city: city === null || cityId === null ? null : { id: cityId, name: city } };
  return { ...fields, photos: [toPhotoItem(image)], audience };
}
