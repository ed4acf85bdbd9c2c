import { useMutation, useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { showErrorToast } from '@/components/error-toast';
import { QueryScreen } from '@/components/query-screen';
import { Note } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CounterTile } from '@/components/ui/counter-tile';
import { confirmAction } from '@/components/ui/dialogs';
import { ActionBar, Screen, ScrollBody } from '@/components/ui/screen';
import { SummaryRow } from '@/components/ui/summary-row';
import { showToast } from '@/components/ui/toast';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useMoneyFormat } from '@/hooks/use-money-format';
import type { Promotion, PromotionEndReason } from '@/lib/api/generated';
import { getPromotionOptions, stopPromotionMutation } from '@/lib/api/generated/@tanstack/react-query.gen';
import { formatAudience } from '@/lib/format/audience';
import { pluralize } from '@/lib/format/counts';
import { isPublicPost } from '@/lib/posts/post-rules';
import { refetchMoneyQueries } from '@/lib/query/money-queries';

import { ImpressionChart } from './impression-chart';
import { updateCachedPromotion } from './promotion-cache';
import { PromotionSummary, SpendProgress } from './promotion-parts';

const TITLE = 'Promotion';

const END_MESSAGES: Record<PromotionEndReason, string> = {
  completed: 'This promotion has finished.',
  stopped: 'You stopped this promotion.',
  post_unavailable: "This promotion ended early because its post couldn't be shown any more.",
};

function StopButton({ promotion }: { promotion: Promotion }) {
  const formatAmount = useMoneyFormat();
  const stopMutation = useMutation({
    ...stopPromotionMutation(),
    onSuccess(stoppedPromotion) {
      updateCachedPromotion(stoppedPromotion);
      void refetchMoneyQueries();
      showToast(`${formatAmount(stoppedPromotion.refundedMinor)} is back in your wallet.`);
    },
    onError: showErrorToast,
  });

  async function confirmStop(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Stop this promotion?',
      message: `The unspent budget, now ${formatAmount(promotion.budgetMinor - promotion.spentMinor)}, goes back to your wallet. Your post stays up.`,
      confirmLabel: 'Stop and refund',
      cancelLabel: 'Keep running',
      isDestructive: true,
    });
    if (isConfirmed) stopMutation.mutate({ path: { promotionId: promotion.id } });
  }

  return (
    <Button
      label="Stop promotion"
      variant="secondary"
      isLoading={stopMutation.isPending}
      onPress={() => void confirmStop()}
      className="flex-1"
    />
  );
}

function PromotionActions({ promotion }: { promotion: Promotion }) {
  const navigation = useAppNavigation();
  const { status, post } = promotion;
  if (status === 'active') {
    return (
      <ActionBar>
        <StopButton promotion={promotion} />
      </ActionBar>
    );
  }
  if (!post || !isPublicPost(post)) return null;
  return (
    <ActionBar>
      <Button
        label="Promote again"
        onPress={() => navigation.replace('Promote', { postId: post.id })}
        className="flex-1"
      />
    </ActionBar>
  );
}

function PromotionDetails({ promotion }: { promotion: Promotion }) {
  const navigation = useAppNavigation();
  const formatAmount = useMoneyFormat();
  const { post, endReason } = promotion;
  return (
    <>
      <Card
        onPress={post ? () => navigation.push('PostDetail', { postId: post.id }) : undefined}
        className="gap-3"
      >
        <PromotionSummary promotion={promotion} />
        <SpendProgress promotion={promotion} />
      </Card>
      <View className="flex-row gap-2">
        <CounterTile label="Impressions" count={promotion.impressionCount} />
        <CounterTile label="People reached" count={promotion.viewerCount} />
      </View>
      <Card>
        <ImpressionChart dailyCounts={promotion.dailyImpressionCounts} startsAt={promotion.startsAt} />
      </Card>
      <Card className="gap-2">
        <SummaryRow label="Audience" value={formatAudience(promotion)} />
        <SummaryRow label="Duration" value={pluralize(promotion.days, 'day')} />
        <SummaryRow label="Price per impression" value={formatAmount(promotion.impressionPriceMinor)} />
        {endReason && (
          <SummaryRow
            label="Back in your wallet"
            value={formatAmount(promotion.refundedMinor)}
            tone="success"
          />
        )}
      </Card>
      <Note
        icon="information-circle"
        message={
          endReason ? END_MESSAGES[endReason] : "Whatever isn't spent goes back to your wallet at the end."
        }
      />
    </>
  );
}

export function PromotionDetailScreen({ route }: ScreenProps<'PromotionDetail'>) {
  const { promotionId } = route.params;
  const promotionQuery = useQuery({ ...getPromotionOptions({ path: { promotionId } }), staleTime: 0 });
  return (
    <QueryScreen title={TITLE} query={promotionQuery}>
      {(promotion) => (
        <Screen title={TITLE} footer={<PromotionActions promotion={promotion} />}>
          <ScrollBody onRefresh={promotionQuery.refetch}>
            <PromotionDetails promotion={promotion} />
          </ScrollBody>
        </Screen>
      )}
    </QueryScreen>
  );
}
