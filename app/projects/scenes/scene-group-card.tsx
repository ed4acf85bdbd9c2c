import { View } from 'react-native';

import { ORDER_STATUSES } from '@/app/orders/order-labels';
import { StatusPill } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Photo } from '@/components/ui/photo';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useMoneyFormat } from '@/hooks/use-money-format';
import type { OrderSummary } from '@/lib/api/generated';
import { formatDateRange } from '@/lib/format/dates';

import { formatSceneNumbers, formatScriptName } from '../project-labels';
import type { OwnProject } from '../project-queries';
import { LocationSuggestions } from './location-suggestions';
import { listGroupBookings, type SceneGroup } from './scene-groups';

function DaylightPill({ group: { hasDayScene, hasNightScene } }: { group: SceneGroup }) {
  if (hasDayScene && hasNightScene) return <StatusPill icon="contrast" label="Day and night" tone="muted" />;
  if (hasNightScene) return <StatusPill icon="moon" label="Night" tone="primary" />;
  return hasDayScene ? <StatusPill icon="sunny" label="Day" tone="accent" /> : null;
}

export function BookingRow({ order }: { order: OrderSummary }) {
  const navigation = useAppNavigation();
  const { startDate, endDate } = order;
  const dates = startDate && endDate && formatDateRange({ startDate, endDate });
  const total = useMoneyFormat()(order.totalMinor);
  return (
    <Pressable
      onPress={() => navigation.push('OrderDetail', { orderId: order.id })}
      className="flex-row items-center gap-3"
    >
      <Photo photo={order.coverPhoto} variant="thumbnail" className="h-14 w-14 rounded-input" />
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={2}>
          {order.title}
        </Text>
        <Text variant="secondary" tone="muted">
          {dates ? `${dates} · ${total}` : total}
        </Text>
      </View>
      <View>
        <StatusPill {...ORDER_STATUSES[order.status]} />
      </View>
    </Pressable>
  );
}

/** The scenes at one location, with their booking or, until there is one, two suggestions. */
export function SceneGroupCard({ project, group }: { project: OwnProject; group: SceneGroup }) {
  const navigation = useAppNavigation();
  const bookings = listGroupBookings(project, group);
  const sceneNumbers = formatSceneNumbers(group.scenes.map((scene) => scene.number));
  const characters = group.characterNames.map(formatScriptName).join(', ');
  return (
    <Card className="gap-2.5" testID="scene-group">
      <Pressable
        onPress={() =>
          navigation.push('SceneGroup', { projectId: project.id, locationName: group.locationName })
        }
        className="min-h-11 gap-1.5"
      >
        <View className="flex-row items-center gap-2">
          <Text weight="bold" numberOfLines={2} className="flex-1">
            {group.title}
          </Text>
          <DaylightPill group={group} />
        </View>
        <View className="flex-row items-center gap-2">
          <Text variant="secondary" tone="muted" numberOfLines={2} className="flex-1">
            {characters ? `${sceneNumbers} · ${characters}` : sceneNumbers}
          </Text>
          <Icon name="chevron-forward" size={16} tone="muted" />
        </View>
      </Pressable>
      {bookings.map((order) => (
        <BookingRow key={order.id} order={order} />
      ))}
      {bookings.length === 0 && <LocationSuggestions project={project} group={group} maxCount={2} />}
    </Card>
  );
}
