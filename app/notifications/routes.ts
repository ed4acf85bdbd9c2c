import type { RouteDefinitions } from '@/app/navigation/route-definition';

export type NotificationsParamList = {
  Notifications: undefined;
};

export const notificationsRoutes: RouteDefinitions<NotificationsParamList> = {};
