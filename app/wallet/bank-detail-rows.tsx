import { CopyableRow } from '@/components/copyable-row';
import type { BankDetails } from '@/lib/api/generated';

export function BankDetailRows({ details }: { details: BankDetails }) {
  return (
    <>
      <CopyableRow label="Account holder" value={details.accountHolder} />
      <CopyableRow label="Bank" value={details.bankName} />
      <CopyableRow label="Account number" value={details.accountNumber} />
      {details.routingCode ? <CopyableRow label="Bank code" value={details.routingCode} /> : null}
    </>
  );
}
