import { useQuery } from '@tanstack/react-query';

import { IconButton } from '@/components/ui/icon-button';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { getUnreadNotificationCountOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

export function NotificationsButton() {
  const navigation = useAppNavigation();
  const { data } = useQuery({ ...getUnreadNotificationCountOptions(), meta: { persist: true } });
  return (
    <IconButton
      icon="notifications-outline"
      accessibilityLabel="Notifications"
      badgeCount={data?.count}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
