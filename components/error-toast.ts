import { showToast } from '@/components/ui/toast';
import { hasErrorCode } from '@/lib/api/api-error';
import { getErrorMessage } from '@/lib/api/error-messages';

/** The `onError` of a mutation that has no form: `useMutation({ ...likePostMutation(), onError: showErrorToast })`. */
export function showErrorToast(error: unknown): void {
  if (!hasErrorCode(error, 'cancelled')) showToast(getErrorMessage(error), { tone: 'danger' });
}
