import type { RouteDefinitions } from '@/app/navigation/route-definition';

import { NotificationPreferencesScreen } from './notification-preferences-screen';
import { NotificationsScreen } from './notifications-screen';

export type NotificationsParamList = {
  Notifications: undefined;
  NotificationPreferences: undefined;
};

export const notificationsRoutes: RouteDefinitions<NotificationsParamList> = {
  Notifications: { component: NotificationsScreen, path: 'notifications', presentation: 'browse' },
  NotificationPreferences: {
    component: NotificationPreferencesScreen,
    path: 'settings/notifications',
    presentation: 'browse',
  },
};
