import { useInfiniteQuery, useMutation } from '@tanstack/react-query';

import { showErrorToast } from '@/components/error-toast';
import { PaginatedList } from '@/components/paginated-list';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { SkeletonRows } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrentAccount } from '@/hooks/use-current-user';
import type { Notification } from '@/lib/api/generated';
import {
  listNotificationsInfiniteOptions,
  markAllNotificationsReadMutation,
  markNotificationReadMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { refetchNotifications } from '@/lib/chat/connection';
import { formatDaySeparator } from '@/lib/format/dates';
import { invalidateOperations } from '@/lib/query/cache-updates';
import { cursorPagination, flattenPages } from '@/lib/query/pagination';
import { queryClient } from '@/lib/query/query-client';

import { NotificationRow } from './notification-row';
import { openSubject } from './open-subject';

export function NotificationsScreen() {
  const navigation = useAppNavigation();
  const isActive = useCurrentAccount().status === 'active';
  const findPeople = (): void => navigation.navigate('Tabs', { screen: 'SearchTab' }, { pop: true });
  const notificationsQuery = useInfiniteQuery({
    ...listNotificationsInfiniteOptions(),
    ...cursorPagination,
    meta: { persist: true },
  });
  const markRead = useMutation({ ...markNotificationReadMutation(), onSuccess: refetchNotifications });
  const markAllRead = useMutation({
    ...markAllNotificationsReadMutation(),
    onSuccess: refetchNotifications,
    onError: showErrorToast,
  });
  const notifications = flattenPages(notificationsQuery.data);

  function openNotification(notification: Notification): void {
    if (!notification.isRead) markRead.mutate({ path: { notificationId: notification.id } });
    // The notification reports a change that the subject's cached queries do not have yet.
    void queryClient.invalidateQueries({ refetchType: 'none' });
    if (notification.kind === 'verification') void invalidateOperations('getAccount');
    // A moderation notice is about the user's profile, which a restricted account cannot open.
    if (notification.kind === 'moderation' && !isActive) navigation.popToTop();
    else openSubject(navigation, notification);
  }

  function renderNotification(notification: Notification, index: number) {
    const dayLabel = formatDaySeparator(notification.createdAt);
    const newer = notifications[index - 1];
    return (
      <>
        {(!newer || formatDaySeparator(newer.createdAt) !== dayLabel) && (
          <Text variant="overline" tone="muted" role="heading" className="px-4 pb-1 pt-3">
            {dayLabel}
          </Text>
        )}
        <NotificationRow notification={notification} onPress={() => openNotification(notification)} />
      </>
    );
  }

  return (
    <Screen
      title="Notifications"
      actions={
        <>
          {notifications.length > 0 && (
            <IconButton
              icon="checkmark-done"
              accessibilityLabel="Mark all as read"
              isDisabled={markAllRead.isPending}
              onPress={() => markAllRead.mutate({})}
            />
          )}
          <IconButton
            icon="options-outline"
            accessibilityLabel="Notification settings"
            onPress={() => navigation.navigate('NotificationPreferences')}
          />
        </>
      }
    >
      <PaginatedList
        query={notificationsQuery}
        renderItem={renderNotification}
        skeleton={<SkeletonRows />}
        emptyState={
          <EmptyState
            artwork="notifications"
            title="No notifications yet"
            message="Share your work and follow people to hear about likes, comments and auditions."
            action={isActive ? { label: 'Find people', onPress: findPeople } : undefined}
          />
        }
      />
    </Screen>
  );
}
