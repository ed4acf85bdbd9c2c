import type { RouteDefinitions } from '@/app/navigation/route-definition';

import { ChangePasswordScreen } from './change-password-screen';
import { SettingsScreen } from './settings-screen';

export type SettingsParamList = {
  Settings: undefined;
  ChangePassword: undefined;
};

export const settingsRoutes: RouteDefinitions<SettingsParamList> = {
  Settings: { component: SettingsScreen, path: 'settings', presentation: 'browse' },
  ChangePassword: { component: ChangePasswordScreen, path: 'settings/password', presentation: 'cover' },
};
