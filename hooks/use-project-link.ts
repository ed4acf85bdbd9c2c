import { NavigationRouteContext } from '@react-navigation/native';
import { use } from 'react';

import { showToast } from '@/components/ui/toast';
import { attachProjectItem, type AttachmentType } from '@/lib/api/generated';
import { invalidateOperations } from '@/lib/query/cache-updates';

/** Route params that travel from a project to the screen that creates an order or a call for it. */
export type ProjectLink = {
  linkedProjectId?: string;
  /** The scenes' location name, or the character. */
  breakdownName?: string;
};

/** Returns the current screen's project link, to pass on to the next screen. It is empty outside a project. */
export function useProjectLink(): ProjectLink {
  const { linkedProjectId, breakdownName }: ProjectLink = use(NavigationRouteContext)?.params ?? {};
  return linkedProjectId ? { linkedProjectId, breakdownName } : {};
}

/** Attaches a new item to the current screen's project, if any. It never rejects, because the item exists. */
export function useProjectAttachment(itemType: AttachmentType): (itemId: string) => Promise<void> {
  const { linkedProjectId, breakdownName } = useProjectLink();

  return async function attachItem(itemId) {
    if (!linkedProjectId) return;
    try {
      await attachProjectItem({
        path: { projectId: linkedProjectId, itemId },
        body: { itemType, breakdownName },
      });
      void invalidateOperations('getProject');
    } catch {
      showToast("It's saved, but not yet added to your project.", {
        tone: 'danger',
        action: { label: 'Retry', onPress: () => void attachItem(itemId) },
      });
    }
  };
}
