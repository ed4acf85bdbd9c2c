import { useMutation } from '@tanstack/react-query';

import { showErrorToast } from '@/components/error-toast';
import type { SheetAction } from '@/components/ui/dialogs';
import { showToast } from '@/components/ui/toast';
import { archiveCatalogItem, type CatalogSummary, restoreCatalogItem } from '@/lib/api/generated';

/** What differs between a listing and a location when its owner manages it. */
export type OwnerControls = {
  onEdit: () => void;
  /** Refetches the queries that show the item. */
  onChanged: () => Promise<unknown>;
};

/** Returns the Edit action, and Archive or Restore. */
export function useOwnerActions(
  item: Pick<CatalogSummary, 'id' | 'status'>,
  { onEdit, onChanged }: OwnerControls,
): SheetAction[] {
  const { mutate: setArchived } = useMutation({
    mutationFn: (isArchived: boolean) =>
      (isArchived ? archiveCatalogItem : restoreCatalogItem)({ path: { itemId: item.id } }),
    onSuccess(_, isArchived) {
      showToast(isArchived ? 'Archived.' : 'Restored.');
      return onChanged();
    },
    onError: showErrorToast,
  });

  return [
    { label: 'Edit', icon: 'create-outline', onPress: onEdit },
    item.status === 'archived'
      ? { label: 'Restore', icon: 'arrow-undo-outline', onPress: () => setArchived(false) }
      : {
          label: 'Archive',
          description: 'Hides it until you restore it. Open orders carry on.',
          icon: 'archive-outline',
          onPress: () => setArchived(true),
        },
  ];
}
