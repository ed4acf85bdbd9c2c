import type { StatusTone } from '@/components/ui/badge';
import type { BankTransferKind, BankTransferStatus } from '@/lib/api/generated';

export const TRANSFER_KIND_LABELS: Record<BankTransferKind, string> = {
  top_up: 'Top-up',
  withdrawal: 'Withdrawal',
};

export const TRANSFER_STATUS_TONES: Record<BankTransferStatus, StatusTone> = {
  pending: 'warning',
  confirmed: 'success',
  rejected: 'danger',
  cancelled: 'muted',
};

type StatusText = { label: string; message: string };

export const TRANSFER_STATUS_TEXTS: Record<BankTransferKind, Record<BankTransferStatus, StatusText>> = {
  top_up: {
    pending: {
      label: 'Pending',
      message: "Send this amount from your bank with the reference below. We'll notify you when it arrives.",
    },
    confirmed: { label: 'Received', message: 'The money is in your wallet.' },
    rejected: { label: 'Not received', message: "We couldn't confirm this transfer." },
    cancelled: { label: 'Cancelled', message: 'Nothing was added to your wallet.' },
  },
  withdrawal: {
    pending: {
      label: 'Pending',
      message: "This has left your wallet. We'll notify you when it's sent to your bank.",
    },
    confirmed: { label: 'Sent', message: 'The money has been sent to your bank.' },
    rejected: { label: 'Returned', message: 'The money is back in your wallet.' },
    cancelled: { label: 'Cancelled', message: 'The money is back in your wallet.' },
  },
};
