import type { IconName } from '@/components/ui/icon';
import type { Currency, SharedSubjectType } from '@/lib/api/generated';
import { formatMoney } from '@/lib/format/money';

export const SHARED_SUBJECTS: Record<SharedSubjectType, { noun: string; summary: string; icon: IconName }> = {
  post: { noun: 'post', summary: 'Shared a post', icon: 'images-outline' },
  listing: { noun: 'listing', summary: 'Shared a listing', icon: 'pricetag-outline' },
  location: { noun: 'location', summary: 'Shared a location', icon: 'location-outline' },
  casting_call: { noun: 'audition', summary: 'Shared an audition', icon: 'megaphone-outline' },
};

export function formatCardPrice(priceMinor: number, isPerDay: boolean, currency: Currency): string {
  return formatMoney(priceMinor, currency, { omitsZeroFraction: true }) + (isPerDay ? ' / day' : '');
}
