import { useInfiniteQuery, useMutation } from '@tanstack/react-query';

import type { ScreenProps } from '@/app/navigation/routes';
import { formatOrderTerms, ORDER_STATUSES } from '@/app/orders/order-labels';
import { useUserPostsQuery } from '@/app/profile/profile-queries';
import { showErrorToast } from '@/components/error-toast';
import { PaginatedList, type PaginatedQuery } from '@/components/paginated-list';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { Photo, type PhotoSource } from '@/components/ui/photo';
import { Screen } from '@/components/ui/screen';
import { SkeletonRows } from '@/components/ui/skeleton';
import { attachProjectItem, type AttachmentType, detachProjectItem } from '@/lib/api/generated';
import {
  listOrdersInfiniteOptions,
  listOwnCastingCallsInfiniteOptions,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { formatDate, formatRelativeTime } from '@/lib/format/dates';
import { invalidateOperations } from '@/lib/query/cache-updates';
import { cursorPagination } from '@/lib/query/pagination';

import { formatScriptName } from './project-labels';
import type { OwnProject } from './project-queries';
import { OwnProjectView } from './project-query-view';

type PickerProps = { project: OwnProject; itemType: AttachmentType; breakdownName?: string };

type ItemDescription = { title: string; subtitle: string; photo?: PhotoSource | null };

/** With a `breakdownName`, only an item that is attached under that name counts. */
function listAttachedIds({ project: { workspace }, breakdownName }: PickerProps): string[] {
  const matchesName = (name: string | null): boolean => !breakdownName || name === breakdownName;
  return [
    ...workspace.calls.filter((link) => matchesName(link.characterName)).map((link) => link.call.id),
    ...workspace.orders.filter((link) => matchesName(link.locationName)).map((link) => link.order.id),
    ...workspace.postIds,
  ];
}

type AttachButtonProps = { picker: PickerProps; itemId: string; title: string };

function AttachButton({ picker, itemId, title }: AttachButtonProps) {
  const { project, itemType, breakdownName } = picker;
  const isAttached = listAttachedIds(picker).includes(itemId);
  const path = { projectId: project.id, itemId };
  const toggle = useMutation({
    mutationFn: () =>
      isAttached
        ? detachProjectItem({ path })
        : attachProjectItem({ path, body: { itemType, breakdownName } }),
    onSuccess: () => invalidateOperations('getProject', 'listProjectPosts', 'listOwnCredits'),
    onError: showErrorToast,
  });
  const label = isAttached ? 'Remove' : 'Add';
  return (
    <Button
      label={label}
      accessibilityLabel={`${label} ${title}`}
      variant={isAttached ? 'secondary' : 'primary'}
      size="small"
      isLoading={toggle.isPending}
      onPress={() => toggle.mutate()}
      className="min-w-[84px]"
    />
  );
}

type ItemListProps<Item> = {
  picker: PickerProps;
  query: PaginatedQuery<Item>;
  describeItem: (item: Item) => ItemDescription;
  emptyMessage: string;
};

function ItemList<Item extends { id: string }>({
  picker,
  query,
  describeItem,
  emptyMessage,
}: ItemListProps<Item>) {
  return (
    <PaginatedList
      query={query}
      extraData={picker.project}
      renderItem={(item) => {
        const { photo, ...texts } = describeItem(item);
        return (
          <ListRow
            {...texts}
            icon="megaphone-outline"
            leading={
              photo === undefined ? undefined : (
                <Photo photo={photo} variant="thumbnail" className="h-12 w-12 rounded-input" />
              )
            }
            trailing={<AttachButton key={item.id} picker={picker} itemId={item.id} title={texts.title} />}
          />
        );
      }}
      skeleton={<SkeletonRows />}
      emptyState={<EmptyState artwork="project" title="Nothing to add yet" message={emptyMessage} />}
    />
  );
}

function OrderPicker(picker: PickerProps) {
  const targetType = picker.breakdownName ? 'location' : undefined;
  const ordersQuery = useInfiniteQuery({
    ...listOrdersInfiniteOptions({ query: { role: 'buyer', targetType } }),
    ...cursorPagination,
  });
  return (
    <ItemList
      picker={picker}
      query={ordersQuery}
      describeItem={(order) => ({
        title: order.title,
        subtitle: `${formatOrderTerms(order)} · ${ORDER_STATUSES[order.status].label}`,
        photo: order.coverPhoto,
      })}
      emptyMessage="Book a location, rent gear or hire a service, and it shows here."
    />
  );
}

function CallPicker(picker: PickerProps) {
  return (
    <ItemList
      picker={picker}
      query={useInfiniteQuery({ ...listOwnCastingCallsInfiniteOptions(), ...cursorPagination })}
      describeItem={(call) => ({ title: call.title, subtitle: `Deadline ${formatDate(call.deadline)}` })}
      emptyMessage="Post a casting call, and it shows here."
    />
  );
}

function PostPicker(picker: PickerProps) {
  return (
    <ItemList
      picker={picker}
      query={useUserPostsQuery(picker.project.owner.id)}
      describeItem={(post) => ({
        title: post.caption || 'No caption',
        subtitle: formatRelativeTime(post.createdAt),
        photo: post.media[0] ?? null,
      })}
      emptyMessage="Share a post or a reel, and it shows here."
    />
  );
}

const PICKERS = {
  order: { title: 'Your orders', Picker: OrderPicker },
  casting_call: { title: 'Your calls', Picker: CallPicker },
  post: { title: 'Your posts', Picker: PostPicker },
};

export function AttachmentPickerScreen({ route }: ScreenProps<'AttachmentPicker'>) {
  const { projectId, itemType, breakdownName } = route.params;
  const { title, Picker } = PICKERS[itemType];
  return (
    <OwnProjectView projectId={projectId}>
      {(project) => (
        <Screen
          title={title}
          subtitle={`For ${breakdownName ? formatScriptName(breakdownName) : project.title}`}
        >
          <Picker project={project} itemType={itemType} breakdownName={breakdownName} />
        </Screen>
      )}
    </OwnProjectView>
  );
}
