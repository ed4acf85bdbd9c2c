import type { ComponentProps } from 'react';

import { Screen } from '@/components/ui/screen';
import { SkeletonCards } from '@/components/ui/skeleton';
import { hasErrorStatus } from '@/lib/api/api-error';

import { QueryView } from './query-view';

type QueryScreenProps<Data> = Omit<ComponentProps<typeof QueryView<Data>>, 'skeleton'> & { title: string };

/** A QueryView whose `children` return the Screen, because its header or footer depends on the data. */
export function QueryScreen<Data>({ title, ...viewProps }: QueryScreenProps<Data>) {
  const { query, children } = viewProps;
  if (query.data !== undefined && !hasErrorStatus(query.error, 404, 410)) return children(query.data);
  return (
    <Screen title={title}>
      <QueryView {...viewProps} skeleton={<SkeletonCards count={3} />} />
    </Screen>
  );
}
