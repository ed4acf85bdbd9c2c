import { clsx } from 'clsx';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { formatCompactCount, pluralize } from '@/lib/format/counts';
import { addDays, formatDate, toLocalDate } from '@/lib/format/dates';

const MAX_BAR_HEIGHT = 96;
const MIN_BAR_HEIGHT = 3;
/** With more bars than this, their counts no longer fit above them. */
const MAX_LABELLED_BAR_COUNT = 10;

type ImpressionChartProps = { dailyCounts: number[]; startsAt: string };

export function ImpressionChart({ dailyCounts, startsAt }: ImpressionChartProps) {
  const maxCount = Math.max(...dailyCounts);
  const hasLabels = dailyCounts.length <= MAX_LABELLED_BAR_COUNT;
  const formatDay = (dayIndex: number): string => formatDate(addDays(toLocalDate(startsAt), dayIndex));
  const axisLabels = new Set([formatDay(0), formatDay(dailyCounts.length - 1)]);

  return (
    <View className="gap-2">
      <Text variant="cardTitle">Impressions per day</Text>
      <Text variant="secondary" tone="muted" className="-mt-1.5">
        {maxCount > 0
          ? `Best day: ${formatDay(dailyCounts.indexOf(maxCount))}, with ${pluralize(maxCount, 'impression')}`
          : 'No impressions so far.'}
      </Text>
      <View className={clsx('min-h-12 flex-row items-end', hasLabels ? 'gap-2' : 'gap-0.5')}>
        {dailyCounts.map((count, dayIndex) => (
          <View
            key={dayIndex}
            accessible
            role="img"
            aria-label={`${formatDay(dayIndex)}: ${pluralize(count, 'impression')}`}
            className="flex-1 items-center gap-1"
          >
            {hasLabels && count > 0 && (
              <Text variant="small" tone="muted" numberOfLines={1}>
                {formatCompactCount(count)}
              </Text>
            )}
            <View
              className={clsx('w-full max-w-16 rounded-t', count > 0 ? 'bg-primary' : 'bg-border')}
              style={{ height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * count) / Math.max(maxCount, 1)) }}
            />
          </View>
        ))}
      </View>
      <View className={clsx('flex-row', axisLabels.size > 1 ? 'justify-between' : 'justify-center')}>
        {[...axisLabels].map((label) => (
          <Text key={label} variant="caption" tone="muted">
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}
