import type { RouteDefinitions } from '@/app/navigation/route-definition';

export type CastingParamList = {
  Auditions: { tab?: string } | undefined;
  CastingCallDetail: { castingCallId: string };
};

export const castingRoutes: RouteDefinitions<CastingParamList> = {};
