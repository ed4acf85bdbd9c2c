import { View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { showActionSheet } from '@/components/ui/dialogs';
import { IconButton } from '@/components/ui/icon-button';
import { Stars } from '@/components/ui/rating';
import { Text } from '@/components/ui/text';
import { UserRow } from '@/components/user-row';
import { useSafetyActions } from '@/hooks/use-safety-actions';
import type { Review } from '@/lib/api/generated';
import { formatDate, toLocalDate } from '@/lib/format/dates';

const HIDDEN_AUTHOR_NAME = 'Setfolk member';

type ReviewCardProps = {
  review: Review;
  /** Names the order, for a list that spans several items. */
  showsOrder?: boolean;
  maxLineCount?: number;
};

export function ReviewCard({ review, showsOrder = false, maxLineCount }: ReviewCardProps) {
  const { author } = review;
  const actions = useSafetyActions({ subjectType: 'review', subjectId: review.id, author });
  const orderLabel = `${review.authorRole === 'buyer' ? 'Ordered' : 'Provided'} ${review.orderTitle}`;
  return (
    <Card className="gap-2">
      {author ? (
        <UserRow
          user={author}
          subtitle={showsOrder ? orderLabel : undefined}
          avatarSize={40}
          className=""
          trailing={
            actions.length > 0 && (
              <IconButton
                icon="ellipsis-horizontal"
                variant="plain"
                accessibilityLabel={`Options for ${author.displayName}'s review`}
                onPress={() => showActionSheet({ actions })}
                className="-mr-2"
              />
            )
          }
        />
      ) : (
        <View className="flex-row items-center gap-3">
          <Avatar name={HIDDEN_AUTHOR_NAME} />
          <Text weight="bold" tone="muted">
            {HIDDEN_AUTHOR_NAME}
          </Text>
        </View>
      )}
      <View className="flex-row items-center gap-2">
        <Stars value={review.stars} />
        <Text variant="secondary" tone="muted">
          {formatDate(toLocalDate(review.createdAt))}
        </Text>
      </View>
      {review.text ? <Text numberOfLines={maxLineCount}>{review.text}</Text> : null}
    </Card>
  );
}
