import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { getAspectRatio, Photo } from '@/components/ui/photo';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrency } from '@/hooks/use-config';
import type { SharedCard, SharedSubject } from '@/lib/api/generated';

import { formatCardPrice, SHARED_SUBJECTS } from './shared-subjects';

type SharedCardViewProps = {
  subject: SharedSubject;
  card: SharedCard | null;
  /** The server has not resolved the card yet. */
  isQueued: boolean;
  onLongPress: () => void;
};

function CardNotice({ icon, message }: { icon: IconName; message: string }) {
  return (
    <Card className="w-60 flex-row items-center gap-2">
      <Icon name={icon} size={18} tone="muted" />
      <Text variant="secondary" tone="muted" className="flex-1">
        {message}
      </Text>
    </Card>
  );
}

export function SharedCardView({ subject, card, isQueued, onLongPress }: SharedCardViewProps) {
  const navigation = useAppNavigation();
  const currency = useCurrency();
  const [mountedAtMs] = useState(Date.now);
  const { subjectType, subjectId } = subject;
  const { noun, summary, icon } = SHARED_SUBJECTS[subjectType];

  if (isQueued) return <CardNotice icon={icon} message={summary} />;
  // A card read from the offline cache can be older than its story.
  if (!card || (card.expiresAt && Date.parse(card.expiresAt) <= mountedAtMs)) {
    return <CardNotice icon="eye-off-outline" message={`This ${noun} isn't available.`} />;
  }

  function openSubject(): void {
    if (subjectType === 'listing') navigation.push('ListingDetail', { listingId: subjectId });
    else if (subjectType === 'location') navigation.push('LocationDetail', { locationId: subjectId });
    else if (subjectType === 'casting_call')
      navigation.push('CastingCallDetail', { castingCallId: subjectId });
    else navigation.push(card?.postKind === 'reel' ? 'ReelViewer' : 'PostDetail', { postId: subjectId });
  }

  const price = card.priceMinor !== null && formatCardPrice(card.priceMinor, card.isPricePerDay, currency);
  const subtitle = [price, card.subtitle].filter(Boolean).join(' · ');
  return (
    <Pressable role="link" onPress={openSubject} onLongPress={onLongPress}>
      <Card isPadded={false} className="w-60">
        {card.image && (
          <Photo photo={card.image} aspectRatio={card.postKind ? getAspectRatio(card.image, 1) : 5 / 3}>
            {card.image.kind === 'video' && (
              <View className="absolute inset-0 items-center justify-center">
                <View className="h-11 w-11 items-center justify-center rounded-full bg-scrim/60">
                  <Icon name="play" tone="onPhoto" />
                </View>
              </View>
            )}
          </Photo>
        )}
        <View className="gap-0.5 px-3 py-2.5">
          {!card.image && (
            <Text variant="overline" tone="accent">
              {noun}
            </Text>
          )}
          <Text weight="bold" numberOfLines={2}>
            {card.title}
          </Text>
          {subtitle !== '' && (
            <Text variant="secondary" tone="muted" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </View>
      </Card>
    </Pressable>
  );
}
