import { View } from 'react-native';

import type { Tone } from '@/constants/theme';

import { Text } from './text';

type SummaryRowProps = { label: string; value: string; isTotal?: boolean; tone?: Tone };

export function SummaryRow({ label, value, isTotal = false, tone }: SummaryRowProps) {
  const weight = isTotal ? 'bold' : 'regular';
  return (
    <View accessible className="flex-row justify-between gap-4 py-1">
      <Text weight={weight} tone={isTotal ? 'default' : 'muted'} className="flex-1">
        {label}
      </Text>
      <Text weight={weight} tone={tone} isTabular className="max-w-[60%] text-right">
        {value}
      </Text>
    </View>
  );
}
