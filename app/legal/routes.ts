import type { RouteDefinitions } from '@/app/navigation/route-definition';

import { AttributionsScreen, PrivacyScreen, TermsScreen } from './legal-screens';

export type LegalParamList = {
  Terms: undefined;
  Privacy: undefined;
  Attributions: undefined;
};

export const legalRoutes: RouteDefinitions<LegalParamList> = {
  Terms: { component: TermsScreen, path: 'terms', presentation: 'cover' },
  Privacy: { component: PrivacyScreen, path: 'privacy', presentation: 'cover' },
  Attributions: { component: AttributionsScreen, path: 'attributions', presentation: 'cover' },
};
