import { describePlayingAge } from '@/components/people/person-description';
import type { StatusTone } from '@/components/ui/badge';
import { createOptions } from '@/components/ui/option';
import type {
  ApplicantStage,
  ApplicationStatus,
  CastingCall,
  PayUnit,
  ProductionType,
} from '@/lib/api/generated';
import { formatCount, pluralize } from '@/lib/format/counts';
import { type Currency, formatMoney } from '@/lib/format/money';

export type StatusLabel = { label: string; tone: StatusTone };

export const PRODUCTION_TYPE_LABELS: Record<ProductionType, string> = {
  feature_film: 'Feature film',
  short_film: 'Short film',
  series: 'Series',
  commercial: 'Commercial',
  music_video: 'Music video',
  documentary: 'Documentary',
  theatre: 'Theatre',
  photo_shoot: 'Photo shoot',
  other: 'Other',
};

export const PRODUCTION_TYPE_OPTIONS = createOptions(PRODUCTION_TYPE_LABELS);

export const PAY_SUFFIXES: Record<PayUnit, string> = { hour: '/ hour', day: '/ day', flat: 'flat' };

export const APPLICATION_STATUS_LABELS: Record<ApplicationStatus, StatusLabel> = {
  submitted: { label: 'Submitted', tone: 'primary' },
  viewed: { label: 'Viewed', tone: 'info' },
  shortlisted: { label: 'Shortlisted', tone: 'success' },
  hired: { label: 'Hired', tone: 'accent' },
  rejected: { label: 'Rejected', tone: 'muted' },
  withdrawn: { label: 'Withdrawn', tone: 'muted' },
};

export const STAGE_LABELS: Record<ApplicantStage, StatusLabel> = {
  new: { label: 'New', tone: 'primary' },
  shortlisted: APPLICATION_STATUS_LABELS.shortlisted,
  hired: APPLICATION_STATUS_LABELS.hired,
  rejected: APPLICATION_STATUS_LABELS.rejected,
};

export const STAGES = Object.keys(STAGE_LABELS) as ApplicantStage[];

export const CALL_NOT_FOUND_TITLE = "This casting call isn't available";
export const DELETED_REEL_MESSAGE = 'The demo reel sent with this application was deleted.';

/** "$350 / day", "$500 flat" or "Unpaid". */
export function describePay({ pay, status }: CastingCall, currency: Currency): string {
  if (!pay) return status === 'draft' ? 'Pay not set' : 'Unpaid';
  return `${formatMoney(pay.amountMinor, currency, { omitsZeroFraction: true })} ${PAY_SUFFIXES[pay.unit]}`;
}

/** The days left are the server's, because the deadline is a day in the call's time zone. */
export function describeCallStatus({
  status,
  isAcceptingApplications,
  remainingDayCount,
}: CastingCall): StatusLabel {
  if (status === 'draft') return { label: 'Draft', tone: 'muted' };
  if (status !== 'open') return { label: 'Closed', tone: 'muted' };
  if (!isAcceptingApplications) return { label: 'Deadline passed', tone: 'muted' };
  return {
    label: remainingDayCount === 0 ? 'Last day' : `${pluralize(remainingDayCount, 'day')} left`,
    tone: 'warning',
  };
}

export function describeCallAge({ ageMin, ageMax }: CastingCall): string {
  return describePlayingAge(ageMin, ageMax) ?? 'Any age';
}

export function describeApplicationCount({ applicationCount }: CastingCall): string {
  return applicationCount === 0 ? 'No applicants yet' : `${formatCount(applicationCount)} applied`;
}
