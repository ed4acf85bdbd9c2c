import type { ReactElement } from 'react';

/** A row of the workspace's one list. Rows of one `type` are recycled into each other. */
export type WorkspaceRow = { id: string; type: string; element: ReactElement };

/** A row that is the only one of its type. */
export function createSingleRow(id: string, element: ReactElement): WorkspaceRow {
  return { id, type: id, element };
}
