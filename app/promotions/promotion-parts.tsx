import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StatusPill, type StatusTone } from '@/components/ui/badge';
import { Photo } from '@/components/ui/photo';
import { ProgressBar } from '@/components/ui/progress';
import { Text } from '@/components/ui/text';
import { useMoneyFormat } from '@/hooks/use-money-format';
import type { Post, Promotion, PromotionStatus } from '@/lib/api/generated';
import { formatDateRange, formatTimeLeft, toLocalDate } from '@/lib/format/dates';

const STATUS_PILLS: Record<PromotionStatus, { label: string; tone: StatusTone }> = {
  active: { label: 'Running', tone: 'success' },
  ended: { label: 'Ended', tone: 'muted' },
  refunded: { label: 'Refunded', tone: 'info' },
};

function describePost(post: Post | null): string {
  if (!post) return 'Deleted post';
  return post.caption || (post.kind === 'reel' ? 'Your reel' : 'Your post');
}

/** A post's thumbnail and caption, with `children` under the caption. */
export function PostSummary({ post, children }: { post: Post | null; children?: ReactNode }) {
  return (
    <View className="flex-row items-center gap-3">
      <Photo
        photo={post?.media[0]}
        aspectRatio={1}
        fallbackIcon={post ? 'chatbox-ellipses-outline' : 'trash-outline'}
        className="w-16 rounded-input"
      />
      <View className="flex-1 gap-1.5">
        <Text variant="label" tone={post ? 'default' : 'muted'} numberOfLines={2}>
          {describePost(post)}
        </Text>
        {children}
      </View>
    </View>
  );
}

export function PromotionSummary({
  promotion: { post, status, startsAt, endsAt },
}: {
  promotion: Promotion;
}) {
  const dates = formatDateRange({ startDate: toLocalDate(startsAt), endDate: toLocalDate(endsAt) });
  return (
    <PostSummary post={post}>
      <View className="flex-row flex-wrap items-center gap-2">
        <StatusPill {...STATUS_PILLS[status]} />
        <Text variant="secondary" tone="muted">
          {(status === 'active' && formatTimeLeft(endsAt)) || dates}
        </Text>
      </View>
    </PostSummary>
  );
}

export function SpendProgress({ promotion, detail }: { promotion: Promotion; detail?: string }) {
  const formatAmount = useMoneyFormat();
  const { spentMinor, budgetMinor } = promotion;
  return (
    <View className="gap-2">
      <ProgressBar progress={spentMinor / budgetMinor} accessibilityLabel="Budget spent" />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="secondary" tone="muted" isTabular>
          {formatAmount(spentMinor)} of {formatAmount(budgetMinor)} spent
        </Text>
        {detail !== undefined && (
          <Text variant="secondary" weight="semibold">
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}
