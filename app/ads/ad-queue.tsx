import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { View } from 'react-native';

import { showErrorToast } from '@/components/error-toast';
import { PaginatedList } from '@/components/paginated-list';
import { StatusPill, type StatusTone } from '@/components/ui/badge';
import { Note } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Photo } from '@/components/ui/photo';
import { SkeletonThumbnailCards } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { AdCampaign, AdStatus } from '@/lib/api/generated';
import {
  listAdCampaignsInfiniteOptions,
  setAdPausedMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { formatAudience } from '@/lib/format/audience';
import { pluralize } from '@/lib/format/counts';
import { formatDate, formatDateRange } from '@/lib/format/dates';
import { updateCachedEntity } from '@/lib/query/cache-updates';
import { cursorPagination } from '@/lib/query/pagination';

const STATUS_PILLS: Record<AdStatus, { label: string; tone: StatusTone }> = {
  scheduled: { label: 'Scheduled', tone: 'info' },
  running: { label: 'Running', tone: 'success' },
  paused: { label: 'Paused', tone: 'warning' },
  ended: { label: 'Ended', tone: 'muted' },
};

function formatSchedule({ startDate, endDate }: AdCampaign): string {
  return endDate === null ? `From ${formatDate(startDate)}` : formatDateRange({ startDate, endDate });
}

function PauseButton({ campaign }: { campaign: AdCampaign }) {
  const isPaused = campaign.status === 'paused';
  const pauseMutation = useMutation({
    ...setAdPausedMutation(),
    onSuccess: (changedCampaign) => updateCachedEntity<AdCampaign>(changedCampaign.id, changedCampaign),
    onError: showErrorToast,
  });
  return (
    <Button
      label={isPaused ? 'Resume' : 'Pause'}
      icon={isPaused ? 'play' : 'pause'}
      variant="secondary"
      size="medium"
      isLoading={pauseMutation.isPending}
      onPress={() => pauseMutation.mutate({ path: { adId: campaign.id }, body: { isPaused: !isPaused } })}
      className="flex-1"
    />
  );
}

function CampaignCard({ campaign }: { campaign: AdCampaign }) {
  const navigation = useAppNavigation();
  const results = `${pluralize(campaign.impressionCount, 'impression')} · ${pluralize(campaign.tapCount, 'tap')}`;
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Photo photo={campaign.image} aspectRatio={1} className="w-16 rounded-input" />
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-2">
            <Text variant="secondary" tone="muted" numberOfLines={1} className="flex-1">
              {campaign.advertiser}
            </Text>
            <StatusPill {...STATUS_PILLS[campaign.status]} />
          </View>
          <Text weight="bold" numberOfLines={2}>
            {campaign.headline}
          </Text>
        </View>
      </View>
      <View className="gap-1.5">
        <Note icon="stats-chart" message={results} />
        <Note icon="people" message={formatAudience(campaign)} />
        <Note icon="calendar" message={formatSchedule(campaign)} />
      </View>
      <View className="flex-row gap-2">
        <Button
          label="Edit"
          icon="create-outline"
          variant="secondary"
          size="medium"
          onPress={() => navigation.navigate('EditAd', { adId: campaign.id })}
          className="flex-1"
        />
        {campaign.status !== 'ended' && <PauseButton key={campaign.id} campaign={campaign} />}
      </View>
    </Card>
  );
}

/** The Ads tab of the Admin Queue. */
export function AdQueue() {
  const navigation = useAppNavigation();
  const campaignsQuery = useInfiniteQuery({ ...listAdCampaignsInfiniteOptions(), ...cursorPagination });
  return (
    <PaginatedList
      query={campaignsQuery}
      header={
        <Button
          label="New ad"
          icon="add"
          size="medium"
          onPress={() => navigation.navigate('CreateAd')}
          className="mx-4 my-3"
        />
      }
      renderItem={(campaign) => <CampaignCard campaign={campaign} />}
      gutter={16}
      gap={12}
      skeleton={<SkeletonThumbnailCards />}
      emptyState={
        <EmptyState
          icon="megaphone-outline"
          title="No ads yet"
          message="A running ad appears after every 8th item in the feed."
        />
      }
    />
  );
}
