import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { showActionSheet } from '@/components/ui/dialogs';
import { IconButton } from '@/components/ui/icon-button';
import { Photo } from '@/components/ui/photo';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import type { CatalogStatus, CatalogSummary } from '@/lib/api/generated';

import { CatalogStatusPill, STATUS_LABELS } from './catalog-status';
import { ItemPrice } from './price';
import { type OwnerControls, useOwnerActions } from './use-owner-actions';

const OWNER_STATUSES: CatalogStatus[] = ['live', 'pending_review', 'rejected', 'archived'];

type OwnedItemRowProps = OwnerControls & {
  item: CatalogSummary;
  /** Shown beside the status, for example "3 in stock". */
  detail: string;
  onPress: () => void;
};

/** A row of My listings or My locations. */
export function OwnedItemRow({ item, detail, onPress, ...controls }: OwnedItemRowProps) {
  const actions = useOwnerActions(item, controls);
  return (
    <Card isPadded={false}>
      <View className="flex-row items-center">
        <Pressable onPress={onPress} className="flex-1 flex-row items-center gap-3 py-3 pl-3">
          <Photo photo={item.coverPhoto} className="h-[76px] w-[76px] rounded-input" />
          <View className="flex-1 gap-1">
            <Text weight="semibold" numberOfLines={2}>
              {item.title}
            </Text>
            <ItemPrice item={item} variant="label" />
            <View className="flex-row items-center gap-2">
              <CatalogStatusPill status={item.status} />
              <Text variant="secondary" tone="muted" numberOfLines={1} className="flex-1">
                {detail}
              </Text>
            </View>
          </View>
        </Pressable>
        <IconButton
          icon="ellipsis-horizontal"
          variant="plain"
          tone="muted"
          accessibilityLabel={`Options for ${item.title}`}
          onPress={() => showActionSheet({ title: item.title, actions })}
        />
      </View>
      {item.status === 'rejected' && (
        <Text variant="secondary" tone="danger" numberOfLines={3} className="px-3 pb-3">
          {item.rejectionNote}
        </Text>
      )}
    </Card>
  );
}

type StatusChipsProps = {
  value: CatalogStatus | undefined;
  onChange: (status: CatalogStatus | undefined) => void;
};

/** Filters the owner's items by status. */
export function StatusChips({ value, onChange }: StatusChipsProps) {
  return (
    <ChipRow className="pb-2">
      {[undefined, ...OWNER_STATUSES].map((status) => (
        <Chip
          key={status ?? 'all'}
          role="radio"
          label={status ? STATUS_LABELS[status] : 'All'}
          isSelected={status === value}
          onPress={() => onChange(status)}
        />
      ))}
    </ChipRow>
  );
}
