import type { ListingCategory, ListingCondition, ListingMode, ListingTerms } from '@/lib/api/generated';
import { pluralize } from '@/lib/format/counts';

export const CATEGORY_LABELS: Record<ListingCategory, string> = {
  cameras: 'Cameras',
  lighting: 'Lighting',
  lenses: 'Lenses',
  sound: 'Sound',
  costumes: 'Costumes',
  props: 'Props',
  makeup: 'Makeup',
  services: 'Services',
};

export const CATEGORIES = Object.keys(CATEGORY_LABELS) as ListingCategory[];
export const GEAR_CATEGORIES = CATEGORIES.filter((category) => category !== 'services');

export const MODE_LABELS: Record<ListingMode, string> = { sale: 'Buy', rent: 'Rent', service: 'Service' };

export const CONDITION_LABELS: Record<ListingCondition, string> = { new: 'New', good: 'Good', used: 'Used' };

/** "3 in stock" or "Sold out" for a sale, and otherwise the kind of offer. */
export function describeOffer({ mode, quantity }: ListingTerms): string {
  if (quantity === null) return mode === 'rent' ? 'For rent' : 'Service';
  return quantity === 0 ? 'Sold out' : `${quantity} in stock`;
}

/** The facts that a listing shows as tags. */
export function listTermLabels(terms: ListingTerms): string[] {
  const labels = [
    terms.category !== 'services' && CATEGORY_LABELS[terms.category],
    describeOffer(terms),
    terms.condition && `Condition: ${CONDITION_LABELS[terms.condition].toLowerCase()}`,
    terms.offersPickup && 'Pickup',
    terms.offersDelivery && 'Delivery',
    terms.deliveryDays && `Delivered in ${pluralize(terms.deliveryDays, 'day')}`,
    terms.isRemote && 'Remote',
  ];
  return labels.filter((label) => typeof label === 'string');
}
