import { clsx } from 'clsx';
import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { ScrollView, View } from 'react-native';

import { formatCompactCount } from '@/lib/format/counts';

import { Pressable } from './pressable';
import { COMPACT_FONT_SCALE, Text } from './text';

const PRECEDING_TAB_WIDTH = 96;

export type TabOption<Value> = { value: Value; label: string; count?: number };

type TabsProps<Value> = {
  options: readonly TabOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
};

/** Without a count, the visible label is the accessible name. */
function getTabName({ label, count }: TabOption<string>): string | undefined {
  return count === undefined ? undefined : `${label} ${count}`;
}

function TabLabel({ option, isSelected }: { option: TabOption<string>; isSelected: boolean }) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Text
        variant="label"
        className="shrink"
        tone={isSelected ? 'default' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {option.label}
      </Text>
      {option.count !== undefined && (
        <View className="min-w-5 items-center rounded-full bg-primary/12 px-1.5 py-0.5">
          <Text variant="caption" weight="semibold" tone="primary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {formatCompactCount(option.count)}
          </Text>
        </View>
      )}
    </View>
  );
}

/** Two to four views of one screen. Segments that do not fit with large text wrap to a second row. */
export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  className,
}: TabsProps<Value>) {
  return (
    <View role="tablist" className={clsx('flex-row flex-wrap rounded-input bg-surface-muted', className)}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-label={getTabName(option)}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={clsx('min-h-11 p-[3px]', options.length > 2 ? 'grow' : 'flex-1')}
          >
            <View
              className={clsx(
                'grow items-center justify-center rounded-[10px] border px-0.5',
                isSelected ? 'border-border bg-surface-raised' : 'border-transparent',
              )}
            >
              <TabLabel option={option} isSelected={isSelected} />
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

/** Underlined tabs that span the screen's width and scroll the selected one into view. */
export function Tabs<Value extends string>({ options, value, onChange, className }: TabsProps<Value>) {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [widths, setWidths] = useState<Record<string, number>>({});
  const selectedIndex = options.findIndex((option) => option.value === value);
  const selectedOffset = options
    .slice(0, selectedIndex)
    .reduce((offset, option) => offset + (widths[option.value] ?? 0), 0);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(selectedOffset - PRECEDING_TAB_WIDTH, 0) });
  }, [selectedOffset]);

  return (
    <View role="tablist" className={clsx('border-b border-border', className)}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-1"
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="tab"
              aria-label={getTabName(option)}
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              onLayout={({ nativeEvent: { layout } }) =>
                setWidths((previous) => ({ ...previous, [option.value]: layout.width }))
              }
              className="min-h-11 min-w-11 items-center justify-center px-3"
            >
              <TabLabel option={option} isSelected={isSelected} />
              {isSelected && (
                <View className="absolute bottom-0 left-3 right-3 h-[3px] rounded-full bg-primary" />
              )}
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}
