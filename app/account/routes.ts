import type { RouteDefinitions } from '@/app/navigation/route-definition';

import { DeleteAccountScreen } from './delete-account-screen';

export type AccountParamList = {
  DeleteAccount: undefined;
};

export const accountRoutes: RouteDefinitions<AccountParamList> = {
  DeleteAccount: { component: DeleteAccountScreen, path: 'settings/delete-account', presentation: 'cover' },
};
