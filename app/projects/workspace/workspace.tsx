import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { PaginatedList } from '@/components/paginated-list';
import { SegmentedControl, type TabOption } from '@/components/ui/tabs';
import { invalidateOperations } from '@/lib/query/cache-updates';

import { ProjectLayout, useOwnerActions } from '../project-layout';
import type { OwnProject } from '../project-queries';
import { listBookingRows } from './booking-rows';
import { listBudgetRows } from './budget-rows';
import { listCastRows } from './cast-rows';
import { PaymentBar } from './payment-bar';
import { listSceneRows } from './scene-rows';

const ROW_BUILDERS = {
  scenes: listSceneRows,
  cast: listCastRows,
  bookings: listBookingRows,
  budget: listBudgetRows,
};

type Segment = keyof typeof ROW_BUILDERS;

const SEGMENTS: TabOption<Segment>[] = [
  { value: 'scenes', label: 'Scenes' },
  { value: 'cast', label: 'Cast' },
  { value: 'bookings', label: 'Bookings' },
  { value: 'budget', label: 'Budget' },
];

const SINGLE_PAGE_STATUS = {
  hasNextPage: false,
  isFetchingNextPage: false,
  isFetchNextPageError: false,
  fetchNextPage: () => Promise.resolve(),
};

type WorkspaceProps = { project: OwnProject; projectQuery: UseQueryResult };

/** The owner's view. The segments share one virtualized list, which holds a feature-length script. */
export function Workspace({ project, projectQuery }: WorkspaceProps) {
  const [segment, setSegment] = useState<Segment>('scenes');
  const menuActions = useOwnerActions(project);
  const { error, isError, isPaused, isFetching, refetch } = projectQuery;
  const data = useMemo(
    () => ({ pages: [{ items: ROW_BUILDERS[segment](project), nextCursor: null }], pageParams: [undefined] }),
    [project, segment],
  );
  const hasPayment = project.workspace.budget.toPayMinor > 0;

  return (
    <ProjectLayout
      project={project}
      menuActions={menuActions}
      footer={hasPayment && <PaymentBar project={project} />}
    >
      {({ cover, onScroll }) => (
        <PaginatedList
          query={{ ...SINGLE_PAGE_STATUS, data, error, isError, isPaused, isFetching, refetch }}
          header={
            <>
              {cover}
              <SegmentedControl
                options={SEGMENTS}
                value={segment}
                onChange={setSegment}
                className="mx-4 my-3"
              />
            </>
          }
          renderItem={(row) => row.element}
          getItemType={(row) => row.type}
          onScroll={onScroll}
          onRefresh={() => invalidateOperations('listLocationSuggestions')}
          gutter={16}
          gap={12}
          skeleton={null}
          emptyState={null}
        />
      )}
    </ProjectLayout>
  );
}
