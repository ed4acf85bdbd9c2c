import { StatusPill, type StatusTone } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import type { CatalogStatus, CatalogSummary } from '@/lib/api/generated';

export const STATUS_LABELS: Record<CatalogStatus, string> = {
  pending_review: 'In review',
  live: 'Live',
  rejected: 'Not approved',
  archived: 'Archived',
  removed: 'Removed',
};

const STATUS_TONES: Record<CatalogStatus, StatusTone> = {
  pending_review: 'warning',
  live: 'success',
  rejected: 'danger',
  archived: 'muted',
  removed: 'danger',
};

const STATUS_MESSAGES: Partial<Record<CatalogStatus, string>> = {
  pending_review: 'A moderator checks this before others can see it. A notification follows the decision.',
  archived: "Others can't see this until it's restored. Open orders carry on.",
};

export function CatalogStatusPill({ status }: { status: CatalogStatus }) {
  return <StatusPill label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}

/** Only an approved item is live, so only a live item is shown as verified. */
export function VerifiedPill({ status }: { status: CatalogStatus }) {
  return status === 'live' ? <StatusPill label="Verified" tone="success" icon="shield-checkmark" /> : null;
}

/** Says why an item is not live, with the moderator's note after a rejection. */
export function CatalogStatusBanner({ item }: { item: Pick<CatalogSummary, 'status' | 'rejectionNote'> }) {
  const message = STATUS_MESSAGES[item.status] ?? item.rejectionNote;
  if (!message) return null;
  return <Banner title={STATUS_LABELS[item.status]} message={message} tone={STATUS_TONES[item.status]} />;
}
