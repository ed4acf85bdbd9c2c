import { clsx } from 'clsx';
import { View } from 'react-native';

import type { Tone } from '@/constants/theme';

import { TINT_CLASSES, type StatusTone } from './badge';
import { Icon, type IconName } from './icon';
import { TextAction } from './section';
import { Text } from './text';

const DEFAULT_ICONS: Partial<Record<StatusTone, IconName>> = {
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

type BannerProps = {
  message: string;
  title?: string;
  tone?: StatusTone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  className?: string;
};

export function Banner({ message, title, tone = 'info', icon, action, className }: BannerProps) {
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={clsx('flex-row gap-2.5 rounded-input p-3', TINT_CLASSES[tone], className)}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone] ?? 'information-circle'} tone={tone} />
      <View className="flex-1 gap-0.5">
        {title ? (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="label" weight="regular">
          {message}
        </Text>
        {action && <TextAction {...action} className="-mb-2 self-start" />}
      </View>
    </View>
  );
}

/** One centred line across the screen, for a lasting condition such as being offline. */
export function BannerStrip({
  message,
  icon,
  tone = 'warning',
}: Pick<BannerProps, 'message' | 'icon' | 'tone'>) {
  return (
    <View
      role="alert"
      className={clsx('flex-row items-center justify-center gap-1.5 px-4 py-2', TINT_CLASSES[tone])}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="secondary" weight="semibold" tone={tone} className="shrink">
        {message}
      </Text>
    </View>
  );
}

type NoteProps = { icon: IconName; message: string; tone?: Tone; className?: string };

/** A line of secondary text with a leading icon. */
export function Note({ icon, message, tone = 'muted', className }: NoteProps) {
  return (
    <View className={clsx('flex-row items-start gap-1.5', className)}>
      <View className="pt-0.5">
        <Icon name={icon} size={14} tone={tone} />
      </View>
      <Text variant="secondary" tone={tone} className="shrink">
        {message}
      </Text>
    </View>
  );
}
