import { View } from 'react-native';

import { formatCount, pluralize } from '@/lib/format/counts';

import { Field, type FieldProps } from './field';
import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text, type TextProps } from './text';

const STAR_VALUES = [1, 2, 3, 4, 5];

type RatingProps = Pick<TextProps, 'variant' | 'tone'> & {
  average: number | null | undefined;
  count: number;
  /** Writes "4.9 · 41 reviews" instead of "4.9 (41)". */
  isVerbose?: boolean;
  /** Appended after a separator, for example the city. */
  detail?: string;
};

export function Rating({
  average,
  count,
  isVerbose = false,
  detail,
  variant = 'secondary',
  tone = 'muted',
}: RatingProps) {
  const hasReviews = count > 0;
  const score = (average ?? 0).toFixed(1);
  const reviews = pluralize(count, 'review');
  const summary = isVerbose ? `${score} · ${reviews}` : `${score} (${formatCount(count)})`;
  const spokenSummary = hasReviews ? `Rated ${score} out of 5, ${reviews}` : 'No reviews yet';
  const emptySummary = isVerbose ? 'No reviews yet' : 'New';
  return (
    <View
      accessible
      aria-label={detail ? `${spokenSummary}, ${detail}` : spokenSummary}
      className="shrink flex-row items-center gap-1"
    >
      <Icon name={hasReviews ? 'star' : 'star-outline'} size={13} tone={hasReviews ? 'gold' : 'muted'} />
      <Text variant={variant} tone={tone} numberOfLines={isVerbose ? 2 : 1} className="shrink">
        {[hasReviews ? summary : emptySummary, detail].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

/** The stars of one review. */
export function Stars({ value, size = 14 }: { value: number; size?: number }) {
  return (
    <View accessible role="img" aria-label={`${value} out of 5 stars`} className="flex-row gap-0.5">
      {STAR_VALUES.map((star) => (
        <StarIcon key={star} isFilled={star <= value} size={size} />
      ))}
    </View>
  );
}

function StarIcon({ isFilled, size }: { isFilled: boolean; size: number }) {
  return <Icon name={isFilled ? 'star' : 'star-outline'} size={size} tone={isFilled ? 'gold' : 'muted'} />;
}

type StarInputProps = FieldProps & { value: number | null | undefined; onChange: (stars: number) => void };

export function StarInput({ value, onChange, ...fieldProps }: StarInputProps) {
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} className="flex-row">
        {STAR_VALUES.map((star) => (
          <Pressable
            key={star}
            role="radio"
            aria-label={pluralize(star, 'star')}
            aria-checked={star === value}
            onPress={() => onChange(star)}
            className="h-12 w-12 items-center justify-center"
          >
            <StarIcon isFilled={star <= (value ?? 0)} size={34} />
          </Pressable>
        ))}
      </View>
    </Field>
  );
}
