import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { AdQueue } from '@/app/ads/ad-queue';
import { LocationQueue } from '@/app/locations/location-queue';
import { ListingQueue } from '@/app/market/listing-queue';
import type { ScreenProps } from '@/app/navigation/routes';
import { DisputeQueue } from '@/app/orders/dispute-queue';
import { TransferQueue } from '@/app/wallet/transfer-queue';
import { IconButton } from '@/components/ui/icon-button';
import { Tabs } from '@/components/ui/tabs';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { getQueueCountsOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

import { ModeratorScreen } from './moderator-screen';
import { ReportQueue } from './report-queue';
import { VerificationQueue } from './verification-queue';

/** `name` is the tab's field in the response of `getQueueCounts`. A tab without one shows no count. */
const QUEUES = [
  { name: 'reports', label: 'Reports', Queue: ReportQueue },
  { name: 'verifications', label: 'Verifications', Queue: VerificationQueue },
  { name: 'listings', label: 'Listings', Queue: ListingQueue },
  { name: 'locations', label: 'Locations', Queue: LocationQueue },
  { name: 'disputes', label: 'Disputes', Queue: DisputeQueue },
  { name: 'transfers', label: 'Transfers', Queue: TransferQueue },
  { name: 'ads', label: 'Ads', Queue: AdQueue },
] as const;

export type QueueName = (typeof QUEUES)[number]['name'];

function QueueTabs({ initialName }: { initialName: QueueName | undefined }) {
  const [selectedName, setSelectedName] = useState(initialName);
  const countsQuery = useQuery({ ...getQueueCountsOptions(), staleTime: 0 });
  const counts: Partial<Record<QueueName, number>> | undefined = countsQuery.data;
  // Stored in state, so that deciding a queue's last case does not switch tabs.
  if (selectedName === undefined && countsQuery.isFetchedAfterMount) {
    setSelectedName((QUEUES.find(({ name }) => counts?.[name]) ?? QUEUES[0]).name);
  }
  const selected = QUEUES.find(({ name }) => name === selectedName) ?? QUEUES[0];
  const options = QUEUES.map(({ name, label }) => ({ value: name, label, count: counts?.[name] }));
  return (
    <>
      <Tabs options={options} value={selected.name} onChange={setSelectedName} />
      <selected.Queue />
    </>
  );
}

export function AdminQueueScreen({ route }: ScreenProps<'AdminQueue'>) {
  const navigation = useAppNavigation();
  const auditLogButton = (
    <IconButton
      icon="time-outline"
      accessibilityLabel="Audit log"
      onPress={() => navigation.navigate('AuditLog')}
    />
  );
  return (
    <ModeratorScreen title="Admin Queue" actions={auditLogButton}>
      <QueueTabs initialName={route.params?.tab} />
    </ModeratorScreen>
  );
}
