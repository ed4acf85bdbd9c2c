import type { RouteDefinitions } from '@/app/navigation/route-definition';

import { OnboardingScreen } from './onboarding-screen';

export type OnboardingParamList = {
  Onboarding: undefined;
};

export const onboardingRoutes: RouteDefinitions<OnboardingParamList> = {
  Onboarding: { component: OnboardingScreen, presentation: 'cover' },
};
