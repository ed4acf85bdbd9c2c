import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { hasQueryFailed } from '@/components/query-error-state';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { SummaryRow } from '@/components/ui/summary-row';
import { Text } from '@/components/ui/text';
import { useMoneyFormat } from '@/hooks/use-money-format';
import type { EstimatePromotionData } from '@/lib/api/generated';
import { estimatePromotionOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { formatCount, pluralize } from '@/lib/format/counts';

type ReachEstimateProps = { postId: string; terms: EstimatePromotionData['query'] };

export function ReachEstimate({ postId, terms }: ReachEstimateProps) {
  const formatAmount = useMoneyFormat();
  const estimateQuery = useQuery({
    ...estimatePromotionOptions({ path: { postId }, query: terms }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const estimate = estimateQuery.data;

  if (hasQueryFailed(estimateQuery)) {
    const action = { label: 'Retry', onPress: () => void estimateQuery.refetch() };
    return <Banner tone="warning" message="The estimate didn't load." action={action} />;
  }
  if (!estimate) return null;
  if (estimate.audienceCount === 0) {
    return (
      <Banner
        tone="warning"
        title="No one new to reach yet"
        message="Your followers already see this post, and no one else matches. Try more roles or another city."
      />
    );
  }
  return (
    <Card className="gap-2">
      <Text variant="overline" tone="accent">
        Estimated reach
      </Text>
      <Text variant="detailTitle" aria-live="polite" className="-mt-1">
        Up to {pluralize(estimate.maxViewerCount, 'person', 'people')}
      </Text>
      <SummaryRow label="Matches who don't follow you" value={formatCount(estimate.audienceCount)} />
      <SummaryRow label="Impressions, at most" value={formatCount(estimate.maxImpressionCount)} />
      <SummaryRow label="Spend, at most" value={formatAmount(estimate.maxSpendMinor)} />
      <Text variant="secondary" tone="muted">
        You pay {formatAmount(estimate.impressionPriceMinor)} when someone sees your post, once a day per
        person. The rest of your budget comes back to your wallet.
      </Text>
    </Card>
  );
}
