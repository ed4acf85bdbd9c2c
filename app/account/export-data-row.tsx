import { useMutation } from '@tanstack/react-query';

import { showErrorToast } from '@/components/error-toast';
import { ListRow } from '@/components/ui/list-row';
import { Spinner } from '@/components/ui/progress';
import { showToast } from '@/components/ui/toast';
import { hasErrorCode } from '@/lib/api/api-error';
import { exportPersonalData } from '@/lib/api/generated';
import { getTodayDate } from '@/lib/format/dates';
import { getServices } from '@/lib/services';

async function shareExport(): Promise<void> {
  const { data } = await exportPersonalData();
  await getServices().fileSharing.shareTextFile({
    name: `setfolk-data-${getTodayDate()}.json`,
    mimeType: 'application/json',
    content: JSON.stringify(data, null, 2),
  });
}

function showExportError(error: unknown): void {
  if (hasErrorCode(error, 'rate_limited')) {
    showToast("You've exported your data several times. Try again in an hour.", { tone: 'info' });
  } else {
    showErrorToast(error);
  }
}

export function ExportDataRow() {
  const { mutate, isPending } = useMutation({ mutationFn: shareExport, onError: showExportError });
  return (
    <ListRow
      icon="download-outline"
      title="Export my data"
      subtitle="One file. Media links work for 6 hours"
      trailing={isPending ? <Spinner accessibilityLabel="Preparing your data" /> : undefined}
      hasChevron={false}
      isDisabled={isPending}
      onPress={() => mutate()}
    />
  );
}
