import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CaseCard } from '@/components/moderation/case-card';
import { CasePhotos } from '@/components/moderation/case-photos';
import { DecisionButtons } from '@/components/moderation/decision-buttons';
import type { Decision } from '@/components/moderation/decision-sheet';
import { StatusPill, TagList } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { type CatalogItem, decideCatalogItem } from '@/lib/api/generated';

import { ItemPrice } from './price';

type ApprovalCardProps = {
  item: CatalogItem;
  /** The facts of the item's own type, shown as tags. */
  labels: string[];
  /** Further text to review, such as house rules. */
  children?: ReactNode;
};

function createDecisions({ id, itemType, version }: CatalogItem): Decision[] {
  const submitDecision = (isApproved: boolean, note: string): Promise<unknown> =>
    decideCatalogItem({ path: { itemId: id }, body: { isApproved, version, note } });
  return [
    {
      label: 'Reject',
      variant: 'danger',
      title: `Reject this ${itemType}?`,
      message: 'The owner reads your note, and can edit and resubmit.',
      isNoteRequired: true,
      successMessage: 'Rejected.',
      submit: (note) => submitDecision(false, note),
    },
    {
      label: 'Approve',
      variant: 'primary',
      title: `Approve this ${itemType}?`,
      message: 'It goes live with the Verified badge. Only moderators read your note.',
      successMessage: 'Approved and live.',
      submit: (note) => submitDecision(true, note),
    },
  ];
}

/** A pending listing or location in the Admin Queue. It shows the whole of the version that it decides on. */
export function ApprovalCard({ item, labels, children }: ApprovalCardProps) {
  const badge = <StatusPill label={item.version === 1 ? 'New' : 'Edited'} tone="info" />;
  return (
    <CaseCard user={item.owner} openedAt={item.submittedAt} badges={badge}>
      <CasePhotos photos={item.photos} />
      <View className="gap-0.5">
        <Text variant="cardTitle">{item.title}</Text>
        <ItemPrice item={item} />
      </View>
      <TagList labels={[item.city, ...labels]} />
      {item.description ? <Text>{item.description}</Text> : null}
      {children}
      <DecisionButtons decisions={createDecisions(item)} />
    </CaseCard>
  );
}
