import type { RouteDefinitions } from '@/app/navigation/route-definition';

import { BlockedUsersScreen } from './blocked-users-screen';
import { ChangePasswordScreen } from './change-password-screen';
import { DevicesScreen } from './devices-screen';
import { SettingsScreen } from './settings-screen';

export type SettingsParamList = {
  Settings: undefined;
  ChangePassword: undefined;
  Devices: undefined;
  BlockedUsers: undefined;
};

export const settingsRoutes: RouteDefinitions<SettingsParamList> = {
  Settings: { component: SettingsScreen, path: 'settings', presentation: 'browse' },
  ChangePassword: { component: ChangePasswordScreen, path: 'settings/password', presentation: 'cover' },
  Devices: { component: DevicesScreen, path: 'settings/devices', presentation: 'browse' },
  BlockedUsers: { component: BlockedUsersScreen, path: 'settings/blocked-users', presentation: 'browse' },
};
