import { memo } from 'react';
import { Linking, View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Tag } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { showActionSheet } from '@/components/ui/dialogs';
import { IconButton } from '@/components/ui/icon-button';
import { Photo } from '@/components/ui/photo';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useSafetyActions } from '@/hooks/use-safety-actions';
import { type Ad, recordAdTap } from '@/lib/api/generated';

const AD_ASPECT_RATIO = 1.91;

function explainAd({ roles, city }: Ad): string {
  const criteria = [roles.length > 0 && 'the role', city !== null && `the city (${city})`].filter(Boolean);
  const reason =
    criteria.length > 0 ? `was chosen by ${criteria.join(' and ')} on your profile` : 'is shown to everyone';
  return `Ads keep Setfolk free. This one ${reason}. The advertiser isn't told who you are.`;
}

function getHostName(url: string): string {
  return url.replace(/^https:\/\/(www\.)?|[/?#].*$/gi, '');
}

export const AdCard = memo(function AdCard({ ad, offerToken }: { ad: Ad; offerToken: string }) {
  const safetyActions = useSafetyActions({ subjectType: 'ad', subjectId: ad.id });

  function openLink(): void {
    // A lost count is no concern of the viewer's.
    recordAdTap({ path: { adId: ad.id }, body: { offerToken } }).catch(() => undefined);
    Linking.openURL(ad.url).catch(() => showToast("That link didn't open.", { tone: 'danger' }));
  }

  function showMenu(): void {
    showActionSheet({ title: 'Why you see this ad', message: explainAd(ad), actions: safetyActions });
  }

  return (
    <View testID="ad-card" className="border-y border-border bg-surface">
      <View className="flex-row items-center gap-3 py-2 pl-4 pr-1">
        <Avatar name={ad.advertiser} />
        <View className="flex-1">
          <Text weight="bold" numberOfLines={1}>
            {ad.advertiser}
          </Text>
          <Text variant="secondary" tone="muted" numberOfLines={1}>
            {getHostName(ad.url)}
          </Text>
        </View>
        <View className="flex-row items-center">
          <View>
            <Tag label="Ad" />
          </View>
          <IconButton
            icon="ellipsis-horizontal"
            accessibilityLabel="About this ad"
            variant="plain"
            tone="muted"
            onPress={showMenu}
          />
        </View>
      </View>
      <Pressable role="link" aria-label={`Ad: ${ad.headline}`} onPress={openLink}>
        <Photo photo={ad.image} variant="card" aspectRatio={AD_ASPECT_RATIO} />
      </Pressable>
      <View className="gap-1 px-4 py-3">
        <Text variant="cardTitle">{ad.headline}</Text>
        {ad.description !== '' && <Text tone="muted">{ad.description}</Text>}
        <Button
          label={ad.actionLabel}
          icon="open-outline"
          variant="secondary"
          size="medium"
          onPress={openLink}
          className="mt-2"
        />
      </View>
    </View>
  );
});
