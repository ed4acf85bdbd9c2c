import { View } from 'react-native';

import { CasePhotos } from '@/components/moderation/case-photos';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Divider, SectionHeader } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useMoneyFormat } from '@/hooks/use-money-format';
import type { Dispute, Media, Order } from '@/lib/api/generated';
import { formatDateTime } from '@/lib/format/dates';

type DisputeProps = { dispute: Dispute; order: Order };

function Statement({ heading, text, photos }: { heading: string; text: string; photos: Media[] }) {
  return (
    <View className="gap-1.5">
      <Text variant="secondary" weight="semibold" tone="muted">
        {heading}
      </Text>
      <Text selectable>{text}</Text>
      <CasePhotos photos={photos} />
    </View>
  );
}

/** The reason and the response, each with its photos. */
export function DisputeStatements({ dispute, order }: DisputeProps) {
  const buyer = `${order.buyer.displayName} (buyer)`;
  const seller = `${order.seller.displayName} (seller)`;
  const [opener, respondent] = dispute.openerId === order.buyerId ? [buyer, seller] : [seller, buyer];
  return (
    <>
      <Statement heading={opener} text={dispute.reason} photos={dispute.photos} />
      <Divider />
      {dispute.response === null ? (
        <Text variant="secondary" tone="muted">{`No response from ${respondent}`}</Text>
      ) : (
        <Statement heading={respondent} text={dispute.response} photos={dispute.responsePhotos} />
      )}
    </>
  );
}

function DisputeOutcome({ dispute, order }: DisputeProps) {
  const formatAmount = useMoneyFormat();
  if (dispute.status === 'open') {
    const message = dispute.isOverdue
      ? 'The decision is taking longer than usual. The money stays frozen until it is made.'
      : `A moderator will decide by ${formatDateTime(dispute.dueAt)}. The money is frozen until then.`;
    return <Banner tone="warning" icon="time" message={message} />;
  }
  const title =
    dispute.status === 'resolved_buyer'
      ? `${formatAmount(order.totalMinor)} refunded to ${order.buyer.displayName}`
      : `${formatAmount(order.amountMinor)} paid to ${order.seller.displayName}`;
  return <Banner icon="shield-checkmark" title={title} message={`Moderator: ${dispute.decisionNote}`} />;
}

export function DisputeCard(props: DisputeProps) {
  return (
    <Card className="gap-3">
      <SectionHeader title="Dispute" />
      <DisputeOutcome {...props} />
      <DisputeStatements {...props} />
    </Card>
  );
}
