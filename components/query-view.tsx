import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { useGoBack } from '@/components/ui/screen-header';
import { hasErrorStatus } from '@/lib/api/api-error';

import { hasQueryFailed, QueryErrorState, type QueryStatus } from './query-error-state';

type QueryViewProps<Data> = {
  query: QueryStatus & { data: Data | undefined };
  skeleton: ReactNode;
  /** The title for a 404, such as "This post isn't available". */
  notFoundTitle?: string;
  children: (data: Data) => ReactNode;
};

/** Renders a detail query's data, or its loading, not-found, error or offline state. */
export function QueryView<Data>({
  query,
  skeleton,
  notFoundTitle = "This isn't available",
  children,
}: QueryViewProps<Data>) {
  const goBack = useGoBack();

  // Checked before the data, because a cached copy must not outlive the removal of the original.
  if (hasErrorStatus(query.error, 404, 410)) {
    return (
      <EmptyState
        icon="eye-off-outline"
        title={notFoundTitle}
        message="It may have been removed, or the link may be wrong."
        action={{ label: 'Go back', onPress: goBack }}
      />
    );
  }
  if (query.data !== undefined) return children(query.data);
  if (hasQueryFailed(query)) return <QueryErrorState query={query} />;
  return skeleton;
}
