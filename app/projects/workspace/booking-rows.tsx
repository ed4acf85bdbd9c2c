import { OrderCard } from '@/app/orders/order-card';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { useAppNavigation } from '@/hooks/use-app-navigation';

import { getShootDates } from '../project-labels';
import type { OwnProject } from '../project-queries';
import { createSingleRow, type WorkspaceRow } from './workspace-row';

function BookingActions({ project }: { project: OwnProject }) {
  const navigation = useAppNavigation();
  const projectId = project.id;
  return (
    <Card isPadded={false}>
      <ListRow
        icon="videocam-outline"
        title="Find gear and services"
        onPress={() => navigation.push('ProjectGear', { linkedProjectId: projectId })}
      />
      <ListRow
        icon="location-outline"
        title="Find a location"
        onPress={() =>
          navigation.push('LocationSearch', { ...getShootDates(project), linkedProjectId: projectId })
        }
      />
      <ListRow
        icon="link-outline"
        title="Add or remove my orders"
        onPress={() => navigation.push('AttachmentPicker', { projectId, itemType: 'order' })}
      />
    </Card>
  );
}

export function listBookingRows(project: OwnProject): WorkspaceRow[] {
  const rows = project.workspace.orders.map<WorkspaceRow>(({ order }) => ({
    id: order.id,
    type: 'order',
    element: <OrderCard order={order} />,
  }));
  if (rows.length === 0) {
    const message =
      'Locations, gear and services for this project show here, and you can pay for them together.';
    rows.push(
      createSingleRow(
        'empty',
        <EmptyState icon="receipt-outline" title="No bookings yet" message={message} />,
      ),
    );
  }
  return [...rows, createSingleRow('booking-actions', <BookingActions project={project} />)];
}
