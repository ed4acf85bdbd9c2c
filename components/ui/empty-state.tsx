import { clsx } from 'clsx';
import { View } from 'react-native';

import { Artwork, type ArtworkName } from './artwork/artwork';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

export type EmptyStateProps = {
  title: string;
  message?: string;
  /** For a whole screen. `icon` suits a section of one. */
  artwork?: ArtworkName;
  icon?: IconName;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
  className?: string;
};

export function EmptyState({ title, message, artwork, icon, action, className }: EmptyStateProps) {
  return (
    <View className={clsx('grow items-center justify-center gap-2 px-8 py-10', className)}>
      {artwork && (
        <View className="mb-2">
          <Artwork name={artwork} />
        </View>
      )}
      {icon && !artwork && (
        <View className="mb-2 h-[72px] w-[72px] items-center justify-center rounded-full bg-surface-muted">
          <Icon name={icon} size={32} tone="primary" />
        </View>
      )}
      <Text variant="cardTitle" role="heading" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" className="max-w-80 text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} size="medium" className="mt-3 min-w-44" />}
    </View>
  );
}

type ErrorStateProps = {
  title?: string;
  message: string;
  onRetry: () => void;
  isRetrying?: boolean;
  isOffline?: boolean;
  className?: string;
};

export function ErrorState({
  title,
  message,
  onRetry,
  isRetrying,
  isOffline = false,
  className,
}: ErrorStateProps) {
  return (
    <EmptyState
      artwork={isOffline ? 'offline' : 'error'}
      title={title ?? (isOffline ? "You're offline." : "That didn't load")}
      message={message}
      action={{ label: 'Retry', onPress: onRetry, isLoading: isRetrying }}
      className={className}
    />
  );
}
