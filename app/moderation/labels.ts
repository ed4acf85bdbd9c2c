import type { StatusTone } from '@/components/ui/badge';
import type { ModerationAction, ReportReason, SubjectType } from '@/lib/api/generated';

export const REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam',
  scam: 'Scam or fraud',
  harassment: 'Harassment or bullying',
  hate: 'Hate speech',
  sexual_content: 'Nudity or sexual content',
  violence: 'Violence or danger',
  impersonation: 'Pretending to be someone else',
  copyright: 'Stolen work',
  other: 'Something else',
};

export const SUBJECT_LABELS: Record<SubjectType, string> = {
  user: 'Profile',
  post: 'Post',
  comment: 'Comment',
  message: 'Message',
  group: 'Group',
  listing: 'Listing',
  location: 'Location',
  casting_call: 'Casting call',
  application: 'Application',
  order: 'Order',
  dispute: 'Dispute',
  review: 'Review',
  top_up: 'Top-up',
  withdrawal: 'Withdrawal',
  verification_request: 'Verification',
  promotion: 'Promotion',
  ad: 'Ad',
  project: 'Project',
  credit: 'Credit',
};

export const ACTION_PILLS: Record<ModerationAction, { label: string; tone: StatusTone }> = {
  approve: { label: 'Approved', tone: 'success' },
  reject: { label: 'Rejected', tone: 'danger' },
  dismiss: { label: 'Report dismissed', tone: 'muted' },
  remove: { label: 'Removed', tone: 'danger' },
  suspend: { label: 'Suspended', tone: 'danger' },
  restore: { label: 'Restored', tone: 'success' },
  revoke_verification: { label: 'Badge revoked', tone: 'warning' },
  resolve_for_buyer: { label: 'Decided for the buyer', tone: 'info' },
  resolve_for_seller: { label: 'Decided for the seller', tone: 'info' },
  confirm_transfer: { label: 'Confirmed', tone: 'success' },
  return_transfer: { label: 'Returned', tone: 'warning' },
  create: { label: 'Created', tone: 'info' },
  update: { label: 'Edited', tone: 'info' },
};
