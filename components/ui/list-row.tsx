import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { applyOpacity } from '@/constants/theme';
import { useThemeColors } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

type ListRowProps = {
  title: string;
  subtitle?: string;
  /** Inline content after the subtitle. */
  subtitleSuffix?: ReactNode;
  icon?: IconName;
  /** Replaces the icon, for example with an Avatar. */
  leading?: ReactNode;
  value?: string;
  /** Content after the value. It must not be a control when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row. */
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Replaces the default 16 pt gutter. */
  className?: string;
};

export function ListRow({
  title,
  subtitle,
  subtitleSuffix,
  icon,
  leading,
  value,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  isDestructive = false,
  isDisabled,
  className = 'px-4',
}: ListRowProps) {
  const tone = isDestructive ? 'danger' : 'default';
  const rowClassName = clsx('min-h-[52px] flex-row items-center gap-3 py-2', className);
  const content = (
    <>
      {leading ??
        (icon && (
          <View
            className={clsx(
              'h-10 w-10 items-center justify-center rounded-full',
              isDestructive ? 'bg-danger/12' : 'bg-surface-muted',
            )}
          >
            <Icon name={icon} tone={tone} />
          </View>
        ))}
      <View className="flex-1">
        <Text weight="semibold" tone={tone} numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" tone="muted">
            {subtitle}
            {subtitleSuffix}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text tone="muted" numberOfLines={1} className="max-w-[45%]">
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} tone="muted" />}
    </>
  );
  // An explicit label omits the icon glyphs, but would also omit the text of `trailing`.
  const label = trailing ? undefined : [title, subtitle, value].filter(Boolean).join(', ');
  if (!onPress) return <View className={rowClassName}>{content}</View>;
  return (
    <Pressable aria-label={label} onPress={() => onPress()} disabled={isDisabled} className={rowClassName}>
      {content}
    </Pressable>
  );
}

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled' | 'className'> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  const colors = useThemeColors();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          hitSlop={12}
          trackColor={{ false: applyOpacity(colors.textMuted, 0.4), true: colors.success }}
          thumbColor={colors.onPhoto}
        />
      }
    />
  );
}
