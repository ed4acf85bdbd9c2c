import type { RouteDefinitions } from '@/app/navigation/route-definition';

import { PrivacyScreen, TermsScreen } from './legal-screens';

export type LegalParamList = {
  Terms: undefined;
  Privacy: undefined;
};

export const legalRoutes: RouteDefinitions<LegalParamList> = {
  Terms: { component: TermsScreen, path: 'terms', presentation: 'cover' },
  Privacy: { component: PrivacyScreen, path: 'privacy', presentation: 'cover' },
};
